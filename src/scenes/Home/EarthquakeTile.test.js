import { screen } from "@testing-library/react-native";

import {
  buildEarthquake,
  buildEarthquakesResponse,
} from "~/testing/factories/earthquakes";
import { renderWithProviders } from "~/testing/render";

import EarthquakeTile from "./EarthquakeTile";

function renderTile(earthquakes, source) {
  renderWithProviders(
    <EarthquakeTile response={buildEarthquakesResponse(earthquakes, source)} />,
  );
}

test("names USGS while it supplies the latest event", () => {
  renderTile([buildEarthquake({ agency: "usgs" })]);

  expect(screen.getByText("USGS · hace 12 min")).toBeOnTheScreen();
});

test("keeps the event's age while the source is unavailable", () => {
  renderTile([buildEarthquake()], { isAvailable: false });

  expect(screen.getByText(/hace 12 min/)).toBeOnTheScreen();
});

test("says so before the source's first success", () => {
  renderTile(null);

  expect(screen.getByText("Fuente no disponible")).toBeOnTheScreen();
});
