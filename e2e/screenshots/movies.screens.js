const { launchApp } = require("../support/app");
const { expect, test } = require("../support/fixtures");

const { captureScreen } = require("./capture");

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
