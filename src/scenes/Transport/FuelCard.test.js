import { screen, userEvent } from "@testing-library/react-native";

import { getAdapters } from "~/adapters";
import { useLocationStore } from "~/stores/location";
import {
  buildFuelPrice,
  buildFuelStation,
} from "~/testing/factories/transport";
import { renderTransport } from "~/testing/transport";

function renderPrices(...rows) {
  return renderTransport("/fuel-prices", rows);
}

test("labels the commune's and Chile's prices as an estimate", async () => {
  await renderPrices(buildFuelPrice());

  expect(screen.getByText("Estimado por litro")).toBeOnTheScreen();
  expect(
    screen.getByLabelText("Gasolina 93. Ñuñoa: $1.254. Chile: $1.281"),
  ).toBeOnTheScreen();
});

test("says that a commune without stations shows its region", async () => {
  await renderPrices(buildFuelPrice({ scope: "region" }));

  expect(screen.getByTestId("fuel-region-notice")).toHaveTextContent(
    /Ñuñoa no tiene bencineras.*Metropolitana/,
  );
});

test("marks the one fuel whose price is regional", async () => {
  await renderPrices(
    buildFuelPrice(),
    buildFuelPrice({ fuelType: "kerosene", scope: "region" }),
  );

  expect(screen.getByText("Parafina*")).toBeOnTheScreen();
});

test("shows no local price where the region has none", async () => {
  await renderPrices(buildFuelPrice({ scope: null, pricePerLitreClp: null }));

  expect(screen.getByText("Sin dato")).toBeOnTheScreen();
});

test("lists the cheapest stations of the selected fuel", async () => {
  const cheapestStations = [buildFuelStation({ pricePerLitreClp: 987 })];
  await renderPrices(
    buildFuelPrice(),
    buildFuelPrice({ fuelType: "diesel", cheapestStations }),
  );

  await userEvent.press(screen.getByRole("radio", { name: "Diésel" }));

  expect(screen.getByTestId("fuel-station")).toHaveTextContent(/\$987/);
});

test("shows the distance from the device to a station", async () => {
  useLocationStore.setState({ position: { lat: -33.45, lng: -70.6 } });

  await renderPrices(buildFuelPrice());

  expect(screen.getByTestId("fuel-station")).toHaveTextContent(/1,1\skm/);
});

test.each([
  [{}, "-33.46%2C-70.6"],
  [{ lat: null, lng: null }, "Av.%20Grecia%20100"],
])("opens directions to a station %j", async (overrides, expected) => {
  const cheapestStations = [buildFuelStation(overrides)];
  await renderPrices(buildFuelPrice({ cheapestStations }));

  await userEvent.press(screen.getByTestId("fuel-station"));

  expect(getAdapters().system.openUrl).toHaveBeenCalledWith(
    expect.stringContaining(expected),
  );
});
