const { launchApp } = require("../support/app");
const { expect, test } = require("../support/fixtures");

const { captureScreen } = require("./capture");

test("finance", async ({ page }) => {
  await launchApp(page, { path: "/explore/finance" });
  await page.getByTestId("converter-amount").fill("3,5");
  await captureScreen(page, "finance", { isFullHeight: true });

  await page.getByTestId("converter-amount").fill("1.2.3");
  await captureScreen(page, "finance-invalid-amount");
});

test("finance while its source is unavailable", async ({
  page,
  failSource,
}) => {
  await failSource("indicators", ["mindicador", "findic"]);
  await launchApp(page, { path: "/explore/finance" });
  await expect(page.getByTestId("source-warning")).toBeVisible();
  await captureScreen(page, "finance-unavailable");

  await page.goto("/sources");
  await expect(page.getByTestId("sources-screen")).toBeVisible();
  await captureScreen(page, "sources", { isFullHeight: true });
});
