const { getSystemCalls, launchApp } = require("./support/app");
const { expect, test } = require("./support/fixtures");

test("the story that three outlets carry comes first, as one group", async ({
  page,
}) => {
  await launchApp(page);

  await page.getByTestId("home-news-all").click();

  const headlines = page
    .getByTestId("news-story")
    .first()
    .getByTestId("headline");
  await expect(headlines).toHaveText([
    /Valparaíso/,
    /Valparaíso/,
    /Valparaíso/,
  ]);
});

test("a headline on Home opens its article, which can be shared", async ({
  page,
}) => {
  await launchApp(page);
  const headline = page
    .getByTestId("home-news")
    .getByTestId("headline")
    .first();
  const [title] = (await headline.innerText()).split("\n");
  await headline.click();
  await expect(page.getByTestId("web-view")).toContainText("www.");

  await page.getByTestId("article-share").click();

  expect(await getSystemCalls(page)).toEqual([
    {
      name: "shareText",
      argument: expect.stringContaining(`${title}\nhttps:`),
    },
  ]);
});

test("an article that failed offline loads on retry", async ({ page }) => {
  await launchApp(page);
  const headline = page
    .getByTestId("home-news")
    .getByTestId("headline")
    .first();
  await expect(headline).toBeVisible();
  await page.context().setOffline(true);
  await headline.click();
  await expect(page.getByTestId("article-failure")).toBeVisible();
  await page.context().setOffline(false);

  await page.getByTestId("article-retry").click();

  await expect(page.getByTestId("article-progress")).toBeHidden();
  await expect(page.getByTestId("web-view")).toBeVisible();
});

test("one failing outlet is named and leaves the others", async ({
  page,
  failSource,
}) => {
  await failSource("news", ["biobio"], "html");

  await launchApp(page, { path: "/explore/news" });

  await expect(page.getByTestId("provider-warning")).toContainText(
    "BioBioChile",
  );
  await expect(page.getByTestId("news-story").first()).toBeVisible();
});
