const { expect } = require("@playwright/test");

const { API_URL } = require("../support/stack");

const { captureScreen } = require("./capture");

/** Opens `screenPath`, and captures it while its request to `apiPath` is pending, then failed. */
async function captureFirstLoad(page, name, screenPath, apiPath) {
  const url = `${API_URL}${apiPath}`;
  await page.route(url, () => {});
  await page.goto(screenPath);
  await expect(
    page.getByRole("progressbar").and(page.getByTestId("skeleton")),
  ).toBeVisible();
  await captureScreen(page, `${name}-loading`, { isLoading: true });

  await page.route(url, (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await expect(page.getByTestId("load-failure")).toBeVisible();
  await captureScreen(page, `${name}-failed`);
  await page.unroute(url);
}

module.exports = { captureFirstLoad };
