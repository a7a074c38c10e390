const { test: baseTest, expect } = require("@playwright/test");

const { callControl, refreshSource } = require("./stack");

const test = baseTest.extend({
  /** Fails the test on an uncaught exception in the app. */
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    await runTest(page);
    expect(errors).toEqual([]);
  },

  /** `failSource(name, providerKeys, fault)` makes providers fail until the test ends. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  failSource: async ({}, runTest) => {
    const failures = [];
    await runTest(async (sourceName, providerKeys, fault = "500") => {
      failures.push({ sourceName, providerKeys });
      for (const key of providerKeys) {
        await callControl("PUT", `faults/${key}`, { fault });
      }
      await refreshSource(sourceName);
    });
    for (const { sourceName, providerKeys } of failures) {
      for (const key of providerKeys) {
        await callControl("DELETE", `faults/${key}`);
      }
      await refreshSource(sourceName);
    }
  },
});

module.exports = { expect, test };
