import { screen } from "@testing-library/react-native";

import { buildSourceResponse } from "~/testing/factories/common";
import { buildAlert, buildSnapshot } from "~/testing/factories/weather";
import { renderWithProviders } from "~/testing/render";

import WeatherAlerts from "./WeatherAlerts";

function renderAlerts(alerts, options) {
  const response = buildSourceResponse(buildSnapshot({ alerts }));
  renderWithProviders(<WeatherAlerts response={response} />, options);
}

test.each([
  ["2026-07-14T23:59:00-04:00", "Lluvia intensa mañana"],
  ["2026-07-15T00:01:00-04:00", "Lluvia intensa hoy"],
])("at %s a cached alert reads %s", (now, expectedTitle) => {
  renderAlerts([buildAlert()], { now });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test("shows one notice for a type that lasts two days", () => {
  renderAlerts([buildAlert({ date: "2026-07-14" }), buildAlert()]);

  expect(screen.getAllByTestId("weather-alert-rain")).toHaveLength(1);
});

test("names no hours for an alert that covers the day", () => {
  const period = {
    from: "2026-07-15T00:00:00-04:00",
    to: "2026-07-16T00:00:00-04:00",
  };

  renderAlerts([buildAlert(period)]);

  expect(screen.getByText("Se esperan 34 mm durante el día")).toBeOnTheScreen();
});
