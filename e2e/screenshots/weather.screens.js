const { launchApp } = require("../support/app");
const { advanceClock, expect, test } = require("../support/weather");

const { captureScreen } = require("./capture");

test("weather", async ({ page, forceAlert }) => {
  await forceAlert("13120", "rain", 1);
  await launchApp(page);
  await captureScreen(page, "weather-home", { isFullHeight: true });

  await page.getByTestId("home-weather").click();
  await captureScreen(page, "weather");
  await captureScreen(page, "weather-full", { isFullHeight: true });
});

test("weather in a storm", async ({ page, forceAlert }) => {
  await forceAlert("10101", "storm");
  await launchApp(page, { city: "Puerto Montt", path: "/weather" });
  await expect(page.getByTestId("weather-days")).toBeVisible();
  await captureScreen(page, "weather-storm");
});

test("weather at night", async ({ page }) => {
  await launchApp(page, { city: "Arica" });
  await page.getByTestId("home-weather").click();
  await advanceClock(page, 13);
  await captureScreen(page, "weather-night");
});

test("weather with an unavailable source", async ({ page, failSource }) => {
  await failSource("weather", ["open_meteo"]);
  await launchApp(page, { city: "Punta Arenas" });
  await captureScreen(page, "weather-home-unavailable");

  await page.getByTestId("home-weather").click();
  await captureScreen(page, "weather-unavailable");
});
