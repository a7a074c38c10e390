const { launchApp } = require("../support/app");
const { expect, test } = require("../support/fixtures");

const { captureScreen } = require("./capture");

// As in a browser, the header has one line for the page's title.
const ARTICLE_OPTIONS = { allowedDefects: /^truncated text/ };

test("news", async ({ page }) => {
  await launchApp(page);
  await page.getByTestId("home-news-all").click();
  await captureScreen(page, "news");

  const screen = page.getByTestId("news-screen");
  await screen.getByTestId("headline").first().click();
  await captureScreen(page, "article", ARTICLE_OPTIONS);

  await page.getByTestId("header-back").last().click();
  await page.context().setOffline(true);
  await screen.getByTestId("headline").first().click();
  await expect(page.getByTestId("article-failure")).toBeVisible();
  await captureScreen(page, "article-failure", ARTICLE_OPTIONS);
});

test("news without one outlet", async ({ page, failSource }) => {
  await failSource("news", ["biobio"]);
  await launchApp(page, { path: "/explore/news" });
  await expect(page.getByTestId("provider-warning")).toBeVisible();
  await captureScreen(page, "news-outlet-unavailable");
});
