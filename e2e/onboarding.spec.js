const {
  POSITIONS,
  grantLocation,
  launchApp,
  pickCity,
} = require("./support/app");
const { expect, test } = require("./support/fixtures");

test("acceptance check 1: with location denied, Valparaíso has weather and no subway", async ({
  page,
}) => {
  await page.goto("/");
  await page.getByTestId("onboarding-continue").click();
  await page.getByTestId("onboarding-allow-location").click();
  await expect(page.getByTestId("location-failure")).toBeVisible();

  await pickCity(page, "valparaiso");
  await page.getByTestId("onboarding-guest").click();

  await expect(page.getByTestId("home-city")).toContainText("Valparaíso");
  await expect(page.getByTestId("home-weather")).toContainText(/\d+°/);
  await page.getByTestId("tab-transport").click();
  await expect(page.getByTestId("transport-fuel")).toContainText("Valparaíso");
  await expect(page.getByTestId("transport-subway")).toHaveCount(0);
});

test("the city follows the device's location", async ({ page }) => {
  await launchApp(page, { position: POSITIONS.nunoa });

  await grantLocation(page, POSITIONS.coquimbo);
  await page.reload();

  await expect(page.getByTestId("home-city")).toContainText("Coquimbo");
});

test("a city that the user picked stays when the device is elsewhere", async ({
  page,
}) => {
  await launchApp(page, { city: "Temuco" });

  await grantLocation(page, POSITIONS.coquimbo);
  const detection = page.waitForResponse("**/communes/nearest*");
  await page.reload();
  await (await detection).finished();

  await expect(page.getByTestId("home-city")).toContainText("Temuco");
});

test("the last step goes back to correct the city", async ({ page }) => {
  await page.goto("/");
  await page.getByTestId("onboarding-continue").click();
  await page.getByTestId("onboarding-pick-city").click();
  await pickCity(page, "Arica");

  await page.getByTestId("onboarding-back").click();

  await expect(page.getByTestId("onboarding-pick-city")).toBeVisible();
});

test("a visitor abroad is asked to pick a city", async ({ page }) => {
  await grantLocation(page, POSITIONS.madrid);
  await page.goto("/");
  await page.getByTestId("onboarding-continue").click();

  await page.getByTestId("onboarding-allow-location").click();

  await expect(page.getByTestId("location-failure")).toContainText(
    "fuera de Chile",
  );
});

test.describe("on an English device", () => {
  test.use({ locale: "en-US" });

  test("acceptance check 12: switching to Spanish in Account changes every label", async ({
    page,
  }) => {
    await launchApp(page);
    await expect(page.getByTestId("tab-home")).toContainText("Home");
    await page.getByTestId("header-account").click();

    await page.getByTestId("language-es").click();

    await expect(
      page.getByRole("heading", { name: "Cuenta", exact: true }),
    ).toBeVisible();
    await page.getByTestId("header-back").click();
    await expect(page.getByRole("tab")).toContainText([
      "Inicio",
      "Sismos",
      "Transporte",
      "Farmacias",
      "Comunidad",
    ]);
    await expect(page.getByTestId("home-indicators")).toContainText(
      "Indicadores",
    );
    await expect(page.getByTestId("home-disclaimer")).toContainText(
      "App no oficial",
    );
  });
});
