const { test: baseTest, expect } = require("./fixtures");
const { callControl } = require("./stack");

const test = baseTest.extend({
  /** `forceAlert(communeCode, type, dayOffset)` changes the forecast until the test ends. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  forceAlert: async ({}, runTest) => {
    const routes = new Set();
    await runTest((communeCode, type, dayOffset = 0) => {
      const route = `weather/${communeCode}/alert`;
      routes.add(route);
      return callControl("PUT", route, { type, dayOffset });
    });
    for (const route of routes) {
      await callControl("DELETE", route);
    }
  },
});

/** Moves the open app's clock forward, as if the user returned to it `hourCount` hours later. */
function advanceClock(page, hourCount) {
  return page.evaluate((offsetMs) => {
    const readTime = Date.now;
    globalThis.Date = new Proxy(Date, {
      get: (target, name) =>
        name === "now" ? () => readTime() + offsetMs : target[name],
    });
    document.dispatchEvent(new Event("visibilitychange"));
  }, hourCount * 3_600_000);
}

module.exports = { advanceClock, expect, test };
