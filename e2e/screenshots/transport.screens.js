const { disconnectApi, launchApp, POSITIONS } = require("../support/app");
const { expect, moveAppClock, test } = require("../support/transport");

const { captureScreen } = require("./capture");

async function openTransport(page, options) {
  await launchApp(page, { ...options, path: "/transport" });
  await expect(page.getByTestId("transport-fuel")).toBeVisible();
}

test("transport", async ({ page }) => {
  await openTransport(page, { position: POSITIONS.nunoa });
  await captureScreen(page, "transport");
  await captureScreen(page, "transport-full", { isFullHeight: true });

  await moveAppClock(page, "2026-07-14T23:30:00-04:00");
  await expect(page.getByTestId("transport-fuel")).toBeVisible();
  await captureScreen(page, "transport-night");
});

test("disruptions and a saved vehicle", async ({ page, transport }) => {
  await transport.setSubwayLine("L4", {
    state: "delayed",
    message: "Mayor tiempo de espera por un tren con falla.",
  });
  await transport.setSubwayLine("L1", {
    state: "partial",
    message: "Servicio disponible entre San Pablo y Escuela Militar.",
    closedStations: ["Manquehue", "Hernando de Magallanes", "Los Dominicos"],
  });
  await transport.declareEpisode("2026-07-15", "preemergencia");
  await launchApp(page);
  await page.getByTestId("home-subway").scrollIntoViewIfNeeded();
  await captureScreen(page, "home-subway-disrupted");

  await page.getByTestId("home-subway").click();
  await page.getByTestId("vehicle-edit").click();
  await page.getByTestId("vehicle-digit-1").click();
  await page.getByTestId("vehicle-group-catalytic").click();
  await captureScreen(page, "transport-vehicle");

  await page.getByTestId("vehicle-save").click();
  await captureScreen(page, "transport-disrupted", { isFullHeight: true });

  await page.getByTestId("tab-home").click();
  await page.getByTestId("home-restriction").scrollIntoViewIfNeeded();
  await captureScreen(page, "home-restriction");

  await page.getByTestId("home-restriction").click();
  await captureScreen(page, "transport-restriction");
});

test("outside Santiago", async ({ page }) => {
  await openTransport(page, { city: "Camarones" });
  await captureScreen(page, "transport-region");
});

test("unavailable sources", async ({ page, failSource }) => {
  await failSource("subway", ["metro"], "403");
  await failSource("restrictions", ["aire_rm"]);
  await failSource("fuel", ["cne"]);
  await failSource("traffic", ["red_movilidad"]);
  await openTransport(page);
  await captureScreen(page, "transport-unavailable", { isFullHeight: true });
});

test("offline", async ({ page }) => {
  await launchApp(page);
  await expect(page.getByTestId("home-subway")).toBeVisible();
  await disconnectApi(page);
  await page.getByTestId("tab-transport").click();
  await expect(page.getByTestId("transport-traffic-failure")).toBeVisible();
  await captureScreen(page, "transport-offline", { isFullHeight: true });
});
