import { screen, userEvent } from "@testing-library/react-native";

import { saveVehicle } from "~/stores/vehicle";
import { buildCommune, buildSourceResponse } from "~/testing/factories/common";
import { buildRestrictionDay } from "~/testing/factories/transport";
import { getCurrentRoute, renderWithProviders } from "~/testing/render";
import { buildQueryOptions } from "~/network/queries";
import { queryClient } from "~/network/queryClient";

import RestrictionAlert from "./RestrictionAlert";

const DAYS = [
  buildRestrictionDay({ digits: [0, 1] }),
  buildRestrictionDay({ date: "2026-07-15", digits: [2, 3] }),
];

function renderAlert(vehicle, options) {
  saveVehicle(vehicle);
  queryClient.setQueryData(
    buildQueryOptions("/restrictions").queryKey,
    buildSourceResponse(DAYS),
  );
  renderWithProviders(<RestrictionAlert />, options);
}

test.each([
  [{ digit: 1, group: "catalytic" }, "Hoy te toca restricción"],
  [{ digit: 2, group: "catalytic" }, "Mañana te toca restricción"],
  [
    { digit: 9, group: "nonCatalytic" },
    "Hoy te toca restricción dentro de Vespucio",
  ],
])("warns the owner of %j", (vehicle, expected) => {
  renderAlert(vehicle);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ["without a saved vehicle", null, {}],
  ["for another digit", { digit: 9, group: "catalytic" }, {}],
  [
    "after the day's hours",
    { digit: 1, group: "catalytic" },
    { now: "2026-07-14T21:00:00-04:00" },
  ],
  [
    "outside Greater Santiago",
    { digit: 1, group: "catalytic" },
    { commune: buildCommune({ isGreaterSantiago: false }) },
  ],
])("shows nothing %s", (_description, vehicle, options) => {
  renderAlert(vehicle, options);

  expect(screen.queryByTestId("home-restriction")).toBeNull();
});

test("opens the restriction section of Transport", async () => {
  renderAlert({ digit: 1, group: "catalytic" }, { routeNames: ["Transport"] });

  await userEvent.press(screen.getByTestId("home-restriction"));

  expect(getCurrentRoute()).toMatchObject({
    name: "Transport",
    params: { section: "restriction" },
  });
});
