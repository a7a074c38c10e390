import { screen, userEvent } from "@testing-library/react-native";

import { buildSourceResponse } from "~/testing/factories/common";
import { buildSubwayLine } from "~/testing/factories/transport";
import { getCurrentRoute, renderWithProviders } from "~/testing/render";

import SubwayTile from "./SubwayTile";

function renderTile(reportedStates, options) {
  const lines = reportedStates.map((reportedState, index) =>
    buildSubwayLine({ line: `L${index + 1}`, reportedState }),
  );
  const response = buildSourceResponse(lines, options?.source);
  renderWithProviders(<SubwayTile response={response} />, options);
}

test.each([
  [["normal", "normal"], "Todo normal"],
  [["normal", "delayed"], "L2 con retraso"],
  [["delayed", "closed"], "L2 interrumpida"],
  [["normal", "unknown"], "L2 sin confirmar"],
])("summarises %j", (reportedStates, expected) => {
  renderTile(reportedStates);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("shows the opening time at night", () => {
  renderTile(["normal"], { now: "2026-07-14T23:30:00-04:00" });

  expect(screen.getByText("Abre mañana a las 06:00")).toBeOnTheScreen();
});

test("keeps the last state in words when the source is unavailable", () => {
  renderTile(["delayed"], { source: { isAvailable: false } });

  expect(screen.getByText("Fuente no disponible")).toBeOnTheScreen();
  expect(screen.getByText("L1 con retraso")).toBeOnTheScreen();
});

test("says that the source has never delivered data", () => {
  renderWithProviders(<SubwayTile response={buildSourceResponse(null)} />);

  expect(screen.getByText(/Todavía no recibimos datos/)).toBeOnTheScreen();
});

test("opens Transport", async () => {
  renderTile(["normal"], { routeNames: ["Transport"] });

  await userEvent.press(screen.getByRole("button"));

  expect(getCurrentRoute().name).toBe("Transport");
});
