const {
  disconnectApi,
  grantLocation,
  launchApp,
  pickCity,
  POSITIONS,
} = require("../support/app");
const { expect, test } = require("../support/fixtures");

const { captureScreen } = require("./capture");

test("onboarding", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByTestId("onboarding-continue")).toBeVisible();
  await captureScreen(page, "onboarding-welcome");

  await page.getByTestId("onboarding-continue").click();
  await captureScreen(page, "onboarding-location");

  await page.getByTestId("onboarding-allow-location").click();
  await expect(page.getByTestId("location-failure")).toBeVisible();
  await captureScreen(page, "onboarding-city-denied");

  await page.getByTestId("city-search").fill("xyz");
  await captureScreen(page, "onboarding-city-empty");

  await pickCity(page, "Pedro Aguirre Cerda");
  await captureScreen(page, "onboarding-entry");
});

test("onboarding abroad", async ({ page }) => {
  await grantLocation(page, POSITIONS.madrid);
  await page.goto("/");
  await page.getByTestId("onboarding-continue").click();
  await page.getByTestId("onboarding-allow-location").click();
  await expect(page.getByTestId("location-failure")).toBeVisible();
  await captureScreen(page, "onboarding-city-abroad");
});

test("onboarding without a connection", async ({ page }) => {
  await disconnectApi(page);
  await page.goto("/");
  await page.getByTestId("onboarding-continue").click();
  await page.getByTestId("onboarding-pick-city").click();
  await captureScreen(page, "onboarding-city-failed");
});

test("city picker", async ({ page }) => {
  await launchApp(page, { city: "San Pedro de Atacama" });
  await captureScreen(page, "home-long-city-name");

  await page.getByTestId("home-city").click();
  await captureScreen(page, "city-picker");
});
