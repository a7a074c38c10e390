const {
  disconnectApi,
  getSystemCalls,
  grantLocation,
  launchApp,
  POSITIONS,
} = require("./support/app");
const { expect, test } = require("./support/fixtures");

function getList(page) {
  return page.getByTestId("pharmacies-list");
}

test("Home's nearest open pharmacy leads to its directions", async ({
  page,
}) => {
  await launchApp(page, { position: POSITIONS.nunoa });
  const tile = page.getByTestId("home-pharmacy");
  await expect(tile).toContainText(/\d+\sm.*Abierta/);
  const distance = await tile.getByTestId("pharmacy-distance").textContent();

  await tile.click();
  await getList(page).getByText(distance, { exact: true }).click();

  const [call] = await getSystemCalls(page);
  expect(call.argument).toMatch(/destination=-33\.4\d+%2C-70\.\d+$/);
});

test("without a location, the commune is listed with no distance", async ({
  page,
}) => {
  await launchApp(page, { city: "Ñuñoa", path: "/pharmacies" });

  await expect(getList(page).getByTestId("pharmacy-card")).toHaveText([
    /Ñuñoa.*Abierta/,
    /Ñuñoa.*Abierta/,
    /Ñuñoa.*Abre a las 18:00/,
  ]);
  await expect(page.getByTestId("pharmacy-distance")).toHaveCount(0);
});

test("allowing the location adds distances", async ({ page }) => {
  await launchApp(page, { city: "Ñuñoa", path: "/pharmacies" });
  await expect(page.getByTestId("pharmacies-scope")).toBeVisible();
  await grantLocation(page, POSITIONS.nunoa);

  await page.getByTestId("pharmacies-use-location").click();

  await expect(
    getList(page).getByTestId("pharmacy-distance").first(),
  ).toBeVisible();
});

test("a commune without a pharmacy lists its neighbours", async ({ page }) => {
  await launchApp(page, { city: "Santiago", path: "/pharmacies" });

  await expect(page.getByTestId("pharmacies-scope")).toContainText(
    "Santiago no tiene farmacias de turno",
  );
  await expect(
    getList(page).getByTestId("pharmacy-card").first(),
  ).toContainText("Abierta");
});

test("tapping a cluster zooms in until it splits", async ({ page }) => {
  await launchApp(page, { position: POSITIONS.nunoa, path: "/pharmacies" });
  await expect(
    getList(page).getByTestId("pharmacy-distance").first(),
  ).toBeVisible();
  await page.getByTestId("pharmacies-view-map").click();
  await page.getByTestId("map").hover();
  await page.mouse.wheel(0, 3000);
  const cluster = page.getByTestId("pharmacy-cluster");
  await expect(cluster).toHaveCount(1);

  await cluster.click();

  await expect(cluster.nth(2)).toBeAttached();
});

test("the list stays when MINSAL refuses the server", async ({
  page,
  failSource,
}) => {
  await failSource("pharmacies", ["minsal"], "403");

  await launchApp(page, { path: "/pharmacies" });

  await expect(getList(page).getByTestId("source-warning")).toBeVisible();
  await expect(getList(page).getByTestId("pharmacy-card")).toHaveCount(3);
});

test("the list that Home loaded opens offline", async ({ page }) => {
  await launchApp(page);
  await expect(page.getByTestId("home-pharmacy")).toBeVisible();
  await disconnectApi(page);

  await page.getByTestId("tab-pharmacies").click();

  await expect(
    page.getByTestId("pharmacies-screen").getByTestId("offline-banner"),
  ).toBeVisible();
  await expect(getList(page).getByTestId("pharmacy-card")).toHaveCount(3);
});
