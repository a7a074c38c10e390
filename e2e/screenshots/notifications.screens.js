const { disconnectApi, launchApp } = require("../support/app");
const { expect } = require("../support/fixtures");
const {
  setNotificationPermission,
  test,
  waitForDeviceSave,
} = require("../support/notifications");
const { API_URL, callControl } = require("../support/stack");

const { captureScreen } = require("./capture");
const { captureFirstLoad } = require("./firstLoad");

test("notification settings", async ({ page }) => {
  await launchApp(page, { path: "/account/notifications" });
  await expect(page.getByTestId("notification-allow")).toBeVisible();
  await captureScreen(page, "notification-settings-denied");

  await page.getByTestId("notification-allow").click();
  await captureScreen(page, "notification-settings", {
    isFullHeight: true,
  });

  await disconnectApi(page);
  await page.getByTestId("notification-toggle-quake").click();
  await expect(page.getByTestId("notification-unsent")).toBeVisible();
  await captureScreen(page, "notification-settings-offline");
});

test("notification permission blocked", async ({ page }) => {
  await setNotificationPermission(page, "blocked");
  await launchApp(page, { path: "/account/notifications" });
  await expect(page.getByTestId("notification-open-settings")).toBeVisible();
  await captureScreen(page, "notification-settings-blocked");
});

test("inbox", async ({ page, addEarthquake }) => {
  await waitForDeviceSave(page, () => launchApp(page));
  await page.getByTestId("header-inbox").click();
  await captureScreen(page, "inbox-empty");

  await page.getByTestId("inbox-settings").click();
  await page.getByTestId("notification-allow").click();
  await waitForDeviceSave(page, () =>
    page.getByTestId("notification-toggle-traffic").click(),
  );
  await page.goto("/");
  await callControl("POST", "traffic-incidents", {
    place: "Ñuñoa",
    text: `Semáforo apagado en Irarrázaval, altura ${Date.now() % 4000}`,
  });
  await addEarthquake({
    magnitude: 5.1,
    lat: -21.2,
    lng: -69.9,
    place: "60 km al S de Pica",
  });
  await addEarthquake({ magnitude: 5.4 });
  await expect(page.getByTestId("header-inbox-badge")).toHaveText("3");
  await callControl("DELETE", "traffic-incidents");
  await captureScreen(page, "notification-received");

  await page.reload();
  await captureScreen(page, "inbox-bell");
  await page.getByTestId("header-inbox").click();
  await captureScreen(page, "inbox");
});

test("first load of the inbox", async ({ page }) => {
  const apiPath = "/devices/*/notifications*";
  // The bell's request would fill the inbox's cache.
  await page.route(`${API_URL}${apiPath}`, () => {});
  await launchApp(page);
  await captureFirstLoad(page, "inbox", "/inbox", apiPath);
});

test("invitation", async ({ page }) => {
  await launchApp(page);
  await page.getByTestId("notification-invite-accept").scrollIntoViewIfNeeded();
  await captureScreen(page, "notification-invite");
});

test("device data", async ({ page }) => {
  await launchApp(page, { path: "/account" });
  await page.getByTestId("account-delete-device").click();
  await captureScreen(page, "device-data-confirmation");
});
