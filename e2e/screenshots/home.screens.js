const { disconnectApi, launchApp, POSITIONS } = require("../support/app");
const { expect, test } = require("../support/earthquakes");

const { captureScreen } = require("./capture");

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

test("home after a strong earthquake", async ({ page, publishEarthquake }) => {
  await publishEarthquake(2_000_002, {
    magnitude: 7.1,
    place: "35 km al O de Coquimbo",
    lat: -29.95,
    lng: -71.7,
    ageMinutes: 6,
  });
  await launchApp(page, { position: POSITIONS.coquimbo });
  await captureScreen(page, "home-pinned-earthquake");

  await disconnectApi(page);
  await page.reload();
  await expect(page.getByTestId("offline-banner")).toBeVisible();
  await captureScreen(page, "home-pinned-earthquake-offline");
});
