import { screen } from "@testing-library/react-native";

import { buildSourceResponse } from "~/testing/factories/common";
import {
  buildAlert,
  buildDay,
  buildHour,
  buildSnapshot,
} from "~/testing/factories/weather";
import { renderWithProviders } from "~/testing/render";
import { stubApiResponse } from "~/testing/server";

import Weather from ".";

function renderWeather(snapshot, { source, ...options } = {}) {
  stubApiResponse("/weather", buildSourceResponse(snapshot, source));
  renderWithProviders(<Weather />, options);
}

test("shows the current temperature", async () => {
  renderWeather(buildSnapshot());

  expect(await screen.findByTestId("weather-temperature")).toHaveTextContent(
    "10°",
  );
});

test("shows sunrise in the city's time", async () => {
  renderWeather(buildSnapshot());

  expect(await screen.findByText("Amanece 07:44")).toBeOnTheScreen();
});

test("reads a day as one sentence to a screen reader", async () => {
  renderWeather(buildSnapshot(), { language: "en" });

  const label = "Tomorrow, Low 1° · High 41°, Partly cloudy, 70% rain";
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test("describes an alert with its amount and hours", async () => {
  renderWeather(buildSnapshot({ alerts: [buildAlert()] }));

  const text = "Se esperan 34 mm entre las 06:00 y las 21:00";
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test("shows no zero in place of a null value", async () => {
  const nulls = { weatherCode: null, rainProb: null };
  const hour = buildHour(0, { ...nulls, tempC: null, windKmh: null });
  const day = buildDay(0, {
    ...nulls,
    minC: null,
    maxC: null,
    rainMm: null,
    gustKmh: null,
    uvIndex: null,
    sunrise: null,
    sunset: null,
  });

  renderWeather(buildSnapshot({ hours: [hour], days: [day] }));

  await screen.findByTestId("weather-days");
  expect(screen.queryByText(/^0|NaN|null/)).not.toBeOnTheScreen();
});

test("warns when the source is unavailable", async () => {
  renderWeather(buildSnapshot(), { source: { isAvailable: false } });

  expect(await screen.findByTestId("source-warning")).toBeOnTheScreen();
});

test("offers a retry when the city has no forecast yet", async () => {
  renderWeather(null);

  expect(
    await screen.findByRole("button", { name: "Reintentar" }),
  ).toBeEnabled();
});
