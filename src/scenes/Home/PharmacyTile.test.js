import { screen } from "@testing-library/react-native";

import { buildSourceResponse } from "~/testing/factories/common";
import { buildPharmacy } from "~/testing/factories/pharmacies";
import { setDevicePosition } from "~/testing/maps";
import { renderWithProviders } from "~/testing/render";
import { stubApiResponse, stubNetworkFailure } from "~/testing/server";

import PharmacyTile from "./PharmacyTile";

test("shows the nearest pharmacy that is open", async () => {
  setDevicePosition({ lat: -33.45, lng: -70.6 });
  const rows = [
    buildPharmacy({
      id: "1",
      lat: -33.45,
      opensAt: "2026-07-14T18:00:00-04:00",
    }),
    buildPharmacy({ id: "2", lat: -33.49 }),
    buildPharmacy({ id: "3", lat: -33.46, name: "Farmacia Central" }),
  ];
  stubApiResponse("/pharmacies", buildSourceResponse(rows));

  renderWithProviders(<PharmacyTile />);

  expect(await screen.findByText("Farmacia Central")).toBeOnTheScreen();
});

test("explains a failed request", async () => {
  stubNetworkFailure("/pharmacies");

  renderWithProviders(<PharmacyTile />);

  expect(await screen.findByText(/No hay conexión/)).toBeOnTheScreen();
});
