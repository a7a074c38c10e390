import { act, screen } from "@testing-library/react-native";

import { useClockStore } from "~/stores/clock";
import { buildSubwayLine } from "~/testing/factories/transport";
import { renderTransport } from "~/testing/transport";

test("lists a disrupted line first", async () => {
  await renderTransport("/subway", [
    buildSubwayLine(),
    buildSubwayLine({ line: "L4A", reportedState: "delayed" }),
  ]);

  expect(screen.getAllByTestId(/^subway-line-/)[0]).toHaveTextContent(
    /Línea 4A.*Con retraso/,
  );
});

test("shows the message and the affected stations", async () => {
  const line = buildSubwayLine({
    reportedState: "partial",
    message: "Solo hasta Manquehue",
    affectedStations: [{ name: "Los Dominicos", state: "closed" }],
  });

  await renderTransport("/subway", [line]);

  expect(screen.getByText("Solo hasta Manquehue")).toBeOnTheScreen();
  expect(screen.getByText("Estación cerrada: Los Dominicos")).toBeOnTheScreen();
});

test.each([
  ["2026-07-14T23:00:00-04:00", /Cerrado.*Abre mañana a las 06:00/],
  ["2026-07-15T05:59:00-04:00", /Cerrado.*Abre hoy a las 06:00/],
  ["2026-07-15T06:00:00-04:00", /Línea 1.*Normal/],
  ["2026-07-16T12:00:00-04:00", /Línea 1.*Sin confirmar/],
])("follows the clock to %s on cached data", async (now, expected) => {
  await renderTransport("/subway", [buildSubwayLine()]);

  act(() => useClockStore.setState({ now: Date.parse(now) }));

  expect(screen.getByTestId("transport-subway")).toHaveTextContent(expected);
});

test("reopens a line that was cached during the night", async () => {
  const line = buildSubwayLine({ state: "closed", reportedState: "normal" });

  await renderTransport("/subway", [line]);

  expect(screen.getByTestId("subway-line-L1")).toHaveTextContent(/Normal/);
});
