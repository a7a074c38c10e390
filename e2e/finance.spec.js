const { launchApp } = require("./support/app");
const { expect, test } = require("./support/fixtures");

test("acceptance check 10: Finance keeps the last values when the source fails", async ({
  page,
  failSource,
}) => {
  await launchApp(page, { path: "/explore/finance" });
  const lastValue = await page.getByTestId("indicator-uf-value").textContent();
  await failSource("indicators", ["mindicador", "findic"]);

  await page.goto("/");
  await page.getByTestId("home-indicators").click();

  await expect(page.getByTestId("source-warning")).toContainText(
    "Fuente no disponible",
  );
  await expect(page.getByTestId("indicator-uf-value")).toHaveText(lastValue);
});

test("Finance names findic while it replaces mindicador", async ({
  page,
  failSource,
}) => {
  await failSource("indicators", ["mindicador"], "html");

  await launchApp(page, { path: "/explore/finance" });

  await expect(
    page.getByTestId("finance-screen").getByTestId("source-footer"),
  ).toContainText("findic.cl");
});
