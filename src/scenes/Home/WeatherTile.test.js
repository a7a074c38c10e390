import { screen, userEvent } from "@testing-library/react-native";

import { getAdapters } from "~/adapters";
import { buildSourceResponse } from "~/testing/factories/common";
import { buildSnapshot } from "~/testing/factories/weather";
import { getCurrentRoute, renderWithProviders } from "~/testing/render";

import WeatherTile from "./WeatherTile";

function renderTile(snapshot, { source, ...options } = {}) {
  const response = buildSourceResponse(snapshot, source);
  renderWithProviders(<WeatherTile response={response} />, options);
}

test("shows the new tomorrow on cached data after midnight", () => {
  renderTile(buildSnapshot(), { now: "2026-07-15T00:30:00-04:00" });

  expect(screen.getByText("Mañana 2° / 42°")).toBeOnTheScreen();
});

test("gives the age of the last value when the source is unavailable", () => {
  renderTile(buildSnapshot(), { source: { isAvailable: false } });

  expect(
    screen.getByText("Fuente no disponible · hace 18 min"),
  ).toBeOnTheScreen();
});

test("says that there is no data before the first forecast", () => {
  renderTile(null);

  expect(screen.getByText(/Todavía no recibimos datos/)).toBeOnTheScreen();
});

test("links to Open-Meteo next to the data", async () => {
  renderTile(buildSnapshot());

  await userEvent.press(screen.getByText("Weather data by Open-Meteo.com"));

  expect(getAdapters().system.openUrl).toHaveBeenCalledWith(
    "https://open-meteo.com/",
  );
});

test("opens Weather", async () => {
  renderTile(buildSnapshot(), { routeNames: ["Weather"] });

  await userEvent.press(screen.getByTestId("home-weather"));

  expect(getCurrentRoute().name).toBe("Weather");
});
