const { disconnectApi, launchApp, reconnectApi } = require("./support/app");
const { expect, test } = require("./support/fixtures");
const { API_URL } = require("./support/stack");

async function launchAndCacheHome(page) {
  await launchApp(page);
  await page.waitForFunction(() =>
    localStorage.getItem("altiro.queryCache")?.includes('"indicators"'),
  );
}

test("Home draws from the cache before any response", async ({ page }) => {
  await launchAndCacheHome(page);
  await page.route(`${API_URL}/home*`, () => {});

  await page.reload();

  // Well inside the request timeout.
  await expect(page.getByTestId("home-indicators")).toContainText("UF", {
    timeout: 8000,
  });
});

test("a screen that was never opened works offline from Home's response", async ({
  page,
}) => {
  await launchAndCacheHome(page);
  await disconnectApi(page);
  await page.reload();

  await page.getByTestId("home-indicators").click();

  await expect(page.getByTestId("indicator-uf-value")).toContainText("$");
});

test("the offline banner leaves when the connection returns", async ({
  page,
}) => {
  await launchAndCacheHome(page);
  await disconnectApi(page);
  await page.reload();
  await expect(page.getByTestId("offline-banner")).toBeVisible();

  await reconnectApi(page);

  await expect(page.getByTestId("offline-banner")).toHaveCount(0);
});
