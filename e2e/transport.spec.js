const { randomUUID } = require("node:crypto");

const { launchApp, POSITIONS } = require("./support/app");
const { API_URL, callControl } = require("./support/stack");
const { expect, moveAppClock, test } = require("./support/transport");

test.use({ locale: "es-CL" });

test("acceptance check 7: Santiago shows subway, restriction and traffic", async ({
  page,
}) => {
  await launchApp(page, { position: POSITIONS.nunoa });

  await page.getByTestId("tab-transport").click();

  await expect(page.getByTestId(/^subway-line-/)).toHaveCount(7);
  await expect(page.getByTestId("subway-line-L1")).toContainText("Normal");
  const today = page.getByTestId("restriction-2026-07-14");
  await expect(today.getByLabel("Con sello verde: 0, 1")).toBeVisible();
  await expect(today.getByLabel("Sin sello verde: 0, 1, 2, 3")).toBeVisible();
  await expect(page.getByTestId("transport-traffic")).toContainText(
    "Semáforo apagado",
  );
  await expect(page.getByTestId("fuel-station")).toHaveCount(3);
});

test("a subway disruption reaches Home and Transport", async ({
  page,
  transport,
}) => {
  await transport.setSubwayLine("L1", {
    state: "partial",
    closedStations: ["Baquedano"],
  });
  await launchApp(page);
  await expect(page.getByTestId("home-subway")).toContainText("L1 parcial");

  await page.getByTestId("home-subway").click();

  await expect(page.getByTestId("subway-line-L1")).toContainText(
    "Estación cerrada: Baquedano",
  );
});

test("the subway closes at night by the phone's clock", async ({ page }) => {
  await launchApp(page, { path: "/transport" });

  await moveAppClock(page, "2026-07-15T23:30:00-04:00");

  // The next day is a public holiday.
  await expect(page.getByTestId("transport-subway")).toContainText(
    "Abre mañana a las 07:30",
  );
});

test("the saved vehicle survives a restart", async ({ page }) => {
  await launchApp(page, { path: "/transport" });
  await page.getByTestId("vehicle-edit").click();
  await page.getByTestId("vehicle-digit-2").click();
  await page.getByTestId("vehicle-group-catalytic").click();
  await page.getByTestId("vehicle-save").click();

  await page.reload();

  await expect(page.getByTestId("transport-restriction")).toContainText(
    /Hoy.*No te toca.*Mañana.*Te toca/,
  );
});

test("Home warns an old car's owner and leads to the digits", async ({
  page,
}) => {
  await launchApp(page, { path: "/transport" });
  await page.getByTestId("vehicle-edit").click();
  await page.getByTestId("vehicle-digit-1").click();
  await page.getByTestId("vehicle-group-catalytic").click();
  await page.getByTestId("vehicle-save").click();
  await page.goto("/");

  await page.getByText("Hoy te toca restricción").click();

  await expect(page.getByTestId("vehicle-edit")).toBeInViewport();
});

test("a declared episode shows on its day", async ({ page, transport }) => {
  await transport.declareEpisode("2026-07-15", "preemergencia");

  await launchApp(page, { path: "/transport" });

  await expect(page.getByTestId("restriction-2026-07-15")).toContainText(
    "Preemergencia ambiental",
  );
});

test("Metro's refusal keeps the last state with a warning", async ({
  page,
  failSource,
}) => {
  await failSource("subway", ["metro"], "403");

  await launchApp(page, { path: "/transport" });

  await expect(page.getByTestId("transport-subway")).toContainText(
    /Fuente no disponible.*Línea 1/,
  );
});

test("a new incident is pushed to a device in Santiago", async ({
  request,
  transport,
}) => {
  const deviceId = randomUUID();
  const text = `Choque ${randomUUID()}`;
  const prefs = {
    quake: false,
    dailyWeather: false,
    extremeWeather: false,
    traffic: true,
    followed: false,
    minMagnitude: 5,
  };
  await request.put(`${API_URL}/devices/${deviceId}`, {
    headers: { "X-Device-Id": deviceId },
    data: { commune: "13120", locale: "es", prefs },
    failOnStatusCode: true,
  });

  await transport.addIncident({ place: "Av. Matta", text });

  await expect
    .poll(() => callControl("GET", `pushes?deviceId=${deviceId}`))
    .toMatchObject([{ title: "Tránsito: Av. Matta", body: text }]);
});
