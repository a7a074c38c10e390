const { randomInt } = require("node:crypto");

const { test: baseTest } = require("./fixtures");
const { callControl } = require("./stack");

/** Sets what the preview's notifications adapter reports: `granted` or `blocked`. */
function setNotificationPermission(page, permission) {
  return page.addInitScript((value) => {
    localStorage.notificationPermission = value;
  }, permission);
}

/** Runs `action`, then waits until the server has stored the device that it changed. */
async function waitForDeviceSave(page, action) {
  const responsePromise = page.waitForResponse(
    (response) =>
      response.request().method() === "PUT" &&
      response.url().includes("/devices/") &&
      response.ok(),
  );
  await action();
  return (await responsePromise).json();
}

/** Returns what the fake gateway has sent to the app in `page` for `eventKey`. */
async function readPushes(page, eventKey) {
  const deviceId = await page.evaluate(
    () => localStorage["secure:altiro.deviceId"],
  );
  const pushes = await callControl("GET", `pushes?deviceId=${deviceId}`);
  return pushes.filter((push) => push.eventKey === eventKey);
}

const test = baseTest.extend({
  /** `addEarthquake(fields)` lists an event on CSN's page until the test ends. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  addEarthquake: async ({}, runTest) => {
    const routes = [];
    await runTest(async (fields) => {
      const route = `earthquakes/${randomInt(2_000_000, 9_000_000)}`;
      routes.push(route);
      const publish = (changes) => callControl("PUT", route, changes);
      const { id } = await publish(fields);
      return { id, eventKey: `earthquake:${id}`, publish };
    });
    for (const route of routes) {
      await callControl("DELETE", route);
    }
  },
});

module.exports = {
  readPushes,
  setNotificationPermission,
  test,
  waitForDeviceSave,
};
