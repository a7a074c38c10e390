const { test: baseTest, expect } = require("./fixtures");
const { callControl } = require("./stack");

const test = baseTest.extend({
  /** `publishEarthquake(id, values)` adds or revises an event on CSN's page until the test ends. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  publishEarthquake: async ({}, runTest) => {
    const ids = new Set();
    await runTest((id, values) => {
      ids.add(id);
      return callControl("PUT", `earthquakes/${id}`, values);
    });
    for (const id of ids) {
      await callControl("DELETE", `earthquakes/${id}`);
    }
  },
});

const STRONG_EARTHQUAKE = {
  magnitude: 6.4,
  place: "42 km al O de Valparaíso",
  lat: -33.05,
  lng: -72.07,
  depthKm: 27,
  ageMinutes: 95,
};

module.exports = { STRONG_EARTHQUAKE, expect, test };
