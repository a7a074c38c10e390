const { randomUUID } = require("node:crypto");

const { disconnectApi, launchApp } = require("./support/app");
const { API_URL, callControl } = require("./support/stack");
const { advanceClock, expect, test } = require("./support/weather");

const TALCA = "07101";
const CURICO = "07301";

test("the least populous commune has a forecast from the start", async ({
  page,
}) => {
  await launchApp(page, { city: "Antártica" });

  await page.getByTestId("home-weather").click();

  await expect(page.getByTestId("weather-temperature")).toHaveText(/^-?\d+°$/);
});

test("an alert on Home opens Weather with its amount and hours", async ({
  page,
  forceAlert,
}) => {
  await forceAlert(TALCA, "wind", 1);
  await launchApp(page, { city: "Talca" });

  await page.getByTestId("weather-alert-wind").click();

  await expect(
    page.getByTestId("weather-screen").getByTestId("weather-alert-wind"),
  ).toContainText("Rachas de hasta 86 km/h entre las 06:00 y las 21:00");
});

test("a cached alert for tomorrow reads today after midnight, offline", async ({
  page,
  forceAlert,
}) => {
  await forceAlert(TALCA, "wind", 1);
  await launchApp(page, { city: "Talca" });
  await expect(page.getByText("Viento fuerte mañana")).toBeVisible();
  await disconnectApi(page);

  await advanceClock(page, 18);

  await expect(page.getByText("Viento fuerte hoy")).toBeVisible();
});

test("a failing provider leaves the last forecast with a warning", async ({
  page,
  failSource,
}) => {
  await failSource("weather", ["open_meteo"], "truncated");

  await launchApp(page);

  await expect(page.getByTestId("home-weather")).toContainText(
    /Fuente no disponible.*\d°/,
  );
});

test("an extreme forecast is pushed to a device in that commune", async ({
  request,
  forceAlert,
}) => {
  const deviceId = randomUUID();
  const prefs = {
    quake: false,
    dailyWeather: false,
    extremeWeather: true,
    traffic: false,
    followed: false,
    minMagnitude: 5,
  };
  await request.put(`${API_URL}/devices/${deviceId}`, {
    headers: { "X-Device-Id": deviceId },
    data: { commune: CURICO, locale: "es", prefs },
    failOnStatusCode: true,
  });

  await forceAlert(CURICO, "heat");

  await expect
    .poll(() => callControl("GET", `pushes?deviceId=${deviceId}`))
    .toMatchObject([{ title: "Calor extremo hoy en Curicó", path: "weather" }]);
});
