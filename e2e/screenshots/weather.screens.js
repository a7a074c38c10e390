const { disconnectApi, launchApp } = require("../support/app");
const { API_URL } = require("../support/stack");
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

test("news", async ({ page, failSource }) => {
  await launchApp(page);
  await page.getByTestId("home-news-all").click();
  await captureScreen(page, "news");

  await failSource("news", ["biobio"]);
  await page.goto("/explore/news");
  const screen = page.getByTestId("news-screen");
  await screen.getByTestId("headline").first().click();
  await captureScreen(page, "article");

  await page.getByTestId("header-back").last().click();
  await page.context().setOffline(true);
  await screen.getByTestId("headline").first().click();
  await expect(page.getByTestId("article-failure")).toBeVisible();
  await captureScreen(page, "article-failure");
});

test("news while loading and failed", async ({ page }) => {
  await launchApp(page);
  await page.route(`${API_URL}/news`, () => {});
  await page.getByTestId("home-news-all").click();
  await captureScreen(page, "news-loading", { isLoading: true });

  await disconnectApi(page);
  await page.getByTestId("explore-tab-movies").click();
  await captureScreen(page, "movies-failure");
});

test("movies", async ({ page }) => {
  await launchApp(page);
  await page.getByTestId("home-movies").click();
  await captureScreen(page, "movies");
  await captureScreen(page, "movies-full", { isFullHeight: true });

  await page.getByTestId("movies-city").click();
  await captureScreen(page, "movies-cities");
});

test("movies in a city without a cinema", async ({ page }) => {
  await launchApp(page, { city: "Valparaíso", path: "/explore/movies" });
  await expect(page.getByTestId("movies-no-cinema")).toBeVisible();
  await captureScreen(page, "movies-no-cinema");
});
