const { launchApp } = require("./support/app");
const { expect, test } = require("./support/fixtures");

test("the movies tile opens the nearest cinema", async ({ page }) => {
  await launchApp(page, { city: "Ñuñoa" });

  await page.getByTestId("home-movies").click();

  await expect(page.getByTestId("movies-cinema")).toContainText("Portal Ñuñoa");
  await expect(page.getByTestId("showtime").first()).toHaveText(/^\d\d:\d\d$/);
});

test("a city without a cinema offers the nearest one", async ({ page }) => {
  await launchApp(page, { city: "Valparaíso", path: "/explore/movies" });

  await page.getByText("Ver cartelera de Viña del Mar").click();

  await expect(page.getByTestId("movies-cinema")).toContainText(
    "Espacio Urbano",
  );
});

test("another city can be selected", async ({ page }) => {
  await launchApp(page, { path: "/explore/movies" });
  await page.getByTestId("movies-city").click();

  await page.getByTestId("movies-option").filter({ hasText: "Osorno" }).click();

  await expect(page.getByTestId("movies-cinema")).toContainText(
    "Portal Osorno",
  );
});

test("a failing provider leaves the last listings with a warning", async ({
  page,
  failSource,
}) => {
  await failSource("movies", ["cinemark"], "html");

  await launchApp(page, { path: "/explore/movies" });

  await expect(page.getByTestId("source-warning")).toBeVisible();
  await expect(page.getByTestId("movie-card").first()).toBeVisible();
});
