const { disconnectApi, launchApp, pickCity } = require("../support/app");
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

test("account", async ({ page }) => {
  await launchApp(page);
  await page.getByTestId("header-account").click();
  await captureScreen(page, "account-guest");

  await page.getByTestId("account-city").click();
  await captureScreen(page, "city-picker");
});

test("home", async ({ page }) => {
  await launchApp(page);
  await captureScreen(page, "home");
  await captureScreen(page, "home-full", { isFullHeight: true });

  await disconnectApi(page);
  await page.getByTestId("header-account").click();
  await page.getByTestId("header-back").click();
  await expect(page.getByTestId("offline-banner")).toBeVisible();
  await captureScreen(page, "home-offline");
});
