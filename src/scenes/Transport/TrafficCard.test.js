import { screen, userEvent } from "@testing-library/react-native";

import { buildTrafficAlert } from "~/testing/factories/transport";
import { renderTransport } from "~/testing/transport";

test.each([
  ["2026-07-14T09:22:00-04:00", true, "hace 8 min"],
  ["2026-07-14T00:00:00-04:00", false, "hoy"],
  ["2026-07-09T00:00:00-04:00", false, "hace 5 días"],
])("shows the source and age at %s", async (createdAt, hasTime, expected) => {
  const alert = buildTrafficAlert({ createdAt, hasTime });

  await renderTransport("/traffic-alerts", [alert]);

  expect(
    screen.getByText(`Transporte Informa · ${expected}`),
  ).toBeOnTheScreen();
});

test("does not present an empty list as clear roads", async () => {
  await renderTransport("/traffic-alerts", []);

  expect(screen.getByText(/Igual puede haber taco/)).toBeOnTheScreen();
});

test("names the one provider that is unavailable", async () => {
  const providers = [
    { name: "Transporte Informa", isAvailable: true },
    { name: "MOP Vialidad", isAvailable: false },
  ];

  await renderTransport("/traffic-alerts", [], { source: { providers } });

  expect(screen.getByText(/no disponible: MOP Vialidad\./)).toBeOnTheScreen();
});

test("expands a long list", async () => {
  const alerts = [..."abcdef"].map((id) => buildTrafficAlert({ id }));
  await renderTransport("/traffic-alerts", alerts);

  await userEvent.press(screen.getByText("Ver 2 más"));

  expect(screen.getAllByTestId("traffic-alert")).toHaveLength(6);
});
