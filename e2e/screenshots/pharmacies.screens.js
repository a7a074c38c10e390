const { disconnectApi, launchApp, POSITIONS } = require("../support/app");
const { expect, test } = require("../support/fixtures");

const { captureScreen } = require("./capture");

test("pharmacies", async ({ page }) => {
  await launchApp(page, { position: POSITIONS.nunoa });
  await page.getByTestId("home-pharmacy").scrollIntoViewIfNeeded();
  await captureScreen(page, "home-pharmacy");

  await page.getByTestId("tab-pharmacies").click();
  await captureScreen(page, "pharmacies");

  await page.getByTestId("pharmacies-view-map").click();
  await captureScreen(page, "pharmacies-map");
});

test("pharmacies without a location", async ({ page }) => {
  await launchApp(page, { city: "Valparaíso" });
  await expect(page.getByTestId("home-pharmacy")).toBeVisible();
  await page.getByTestId("tab-pharmacies").click();
  await captureScreen(page, "pharmacies-commune");

  await page.getByTestId("pharmacies-use-location").click();
  await expect(page.getByTestId("location-failure")).toBeVisible();
  await captureScreen(page, "pharmacies-location-denied");
});

test("pharmacies of the nearest communes", async ({ page, failSource }) => {
  await launchApp(page, { city: "Santiago" });
  await expect(page.getByTestId("home-pharmacy")).toBeVisible();
  await page.getByTestId("tab-pharmacies").click();
  await captureScreen(page, "pharmacies-neighbours");

  await failSource("pharmacies", ["minsal"], "403");
  await page.reload();
  await expect(page.getByTestId("source-warning")).toBeVisible();
  await captureScreen(page, "pharmacies-unavailable");

  await disconnectApi(page);
  await page.reload();
  await expect(page.getByTestId("offline-banner")).toBeVisible();
  await captureScreen(page, "pharmacies-offline");
});
