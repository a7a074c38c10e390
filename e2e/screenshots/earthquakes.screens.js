const { disconnectApi, launchApp, POSITIONS } = require("../support/app");
const { expect, test } = require("../support/earthquakes");

const { captureScreen } = require("./capture");

test("earthquakes", async ({ page, publishEarthquake }) => {
  await publishEarthquake(2_000_001, { ageMinutes: 1 });
  await launchApp(page, { position: POSITIONS.nunoa });
  await expect(page.getByTestId("home-pharmacy")).toBeVisible();
  await page.getByTestId("tab-earthquakes").click();
  await captureScreen(page, "earthquakes");

  await page.getByTestId("earthquakes-expand-map").click();
  await captureScreen(page, "earthquakes-map");

  await page.getByTestId("earthquake-row").click();
  await captureScreen(page, "earthquake-detail", { isFullHeight: true });

  await page.getByTestId("earthquake-safety").click();
  await captureScreen(page, "safety");
  await captureScreen(page, "safety-full", { isFullHeight: true });
});

test("earthquakes, other states", async ({ page, failSource }) => {
  await launchApp(page, { city: "Punta Arenas", path: "/earthquakes/csn-0" });
  await expect(page.getByTestId("earthquake-not-found")).toBeVisible();
  await captureScreen(page, "earthquake-not-found");

  await page.goto("/earthquakes");
  await page.getByTestId("earthquakes-filter-nearby").click();
  await captureScreen(page, "earthquakes-empty");

  await failSource("earthquakes", ["csn", "usgs"]);
  await page.reload();
  await expect(page.getByTestId("source-warning")).toBeVisible();
  await captureScreen(page, "earthquakes-unavailable");

  await disconnectApi(page);
  await page.getByTestId("earthquake-row").first().click();
  await expect(page.getByTestId("offline-banner").last()).toBeVisible();
  await captureScreen(page, "earthquake-detail-offline");
});
