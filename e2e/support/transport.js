const { test: baseTest, expect } = require("./fixtures");
const { callControl } = require("./stack");

const test = baseTest.extend({
  /** Changes what the transport stand-ins report, until the test ends. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  transport: async ({}, runTest) => {
    const resetRoutes = new Set();
    await runTest({
      setSubwayLine(line, condition) {
        resetRoutes.add("subway");
        return callControl("PUT", `subway/${line}`, condition);
      },
      addIncident(incident) {
        resetRoutes.add("traffic-incidents");
        return callControl("POST", "traffic-incidents", incident);
      },
      declareEpisode(date, level) {
        resetRoutes.add(`pollution-episodes/${date}`);
        return callControl("PUT", `pollution-episodes/${date}`, { level });
      },
    });
    for (const route of resetRoutes) {
      await callControl("DELETE", route);
    }
  },
});

/** Sets the app's clock to `time` and reloads, which keeps the cached responses. */
async function moveAppClock(page, time) {
  await page.route("**/dev/preview-config", (route) =>
    route.fulfill({
      json: { now: time, usesSampleData: true },
      headers: { "Access-Control-Allow-Origin": "*" },
    }),
  );
  await page.reload();
}

module.exports = { expect, moveAppClock, test };
