const { expect } = require("@playwright/test");

const { API_URL } = require("./stack");

const POSITIONS = {
  nunoa: { latitude: -33.4542, longitude: -70.6005 },
  puenteAlto: { latitude: -33.6117, longitude: -70.5758 },
  coquimbo: { latitude: -29.9533, longitude: -71.3395 },
  puntaArenas: { latitude: -53.1627, longitude: -70.9081 },
  madrid: { latitude: 40.4168, longitude: -3.7038 },
};

async function grantLocation(page, position) {
  await page.context().grantPermissions(["geolocation"]);
  await page.context().setGeolocation(position);
}

/** Picks a city in the open city picker. */
async function pickCity(page, name) {
  await page.getByTestId("city-search").fill(name);
  await page.getByTestId("city-row").first().click();
}

/**
 * Installs the app as a guest and opens Home, or `path`. With `position` the user allows
 * location; without it they pick `city`.
 */
async function launchApp(page, { city = "Ñuñoa", position, path } = {}) {
  if (position) {
    await grantLocation(page, position);
  }
  await page.goto("/");
  await page.getByTestId("onboarding-continue").click();
  if (position) {
    await page.getByTestId("onboarding-allow-location").click();
  } else {
    await page.getByTestId("onboarding-pick-city").click();
    await pickCity(page, city);
  }
  await page.getByTestId("onboarding-guest").click();
  await expect(page.getByTestId("home-screen")).toBeVisible();
  if (path) {
    await page.goto(path);
  }
}

/** Cuts the connection to the API while the preview itself can still reload. */
function disconnectApi(page) {
  return page.context().route(`${API_URL}/**`, (route) => route.abort());
}

function reconnectApi(page) {
  return page.context().unroute(`${API_URL}/**`);
}

/** Returns the links, shares and settings requests that the app has handed to the system. */
function getSystemCalls(page) {
  return page.evaluate(() => window.systemCalls);
}

module.exports = {
  POSITIONS,
  disconnectApi,
  getSystemCalls,
  grantLocation,
  launchApp,
  pickCity,
  reconnectApi,
};
