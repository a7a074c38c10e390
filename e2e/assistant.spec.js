const { disconnectApi, launchApp } = require("./support/app");
const { askQuestion } = require("./support/assistant");
const {
  buildUniqueText,
  getPostCard,
  openCommunity,
} = require("./support/community");
const { expect, test } = require("./support/fixtures");
const { createMember } = require("./support/members");
const { API_URL, callControl } = require("./support/stack");

test.describe("while Line 4 is delayed", () => {
  test.beforeEach(() => callControl("PUT", "subway/L4", { state: "delayed" }));
  test.afterEach(() => callControl("DELETE", "subway"));

  test("acceptance check 5: a mention gets the line states within 15 s", async ({
    page,
  }) => {
    const text = buildUniqueText("@altiro ¿cómo está el metro?");
    await openCommunity(page, { member: await createMember() });
    await page.getByTestId("compose-fab").click();
    await page.getByTestId("compose-text").fill(text);

    await page.getByTestId("compose-submit").click();

    await expect(
      getPostCard(page, text).getByTestId("assistant-reply"),
    ).toContainText(
      /La Línea 4 va con retraso.*L5 y L6 operan con normalidad.*Solo informativo/s,
      { timeout: 15_000 },
    );
  });
});

test("acceptance check 8: offline, Home shows cached tiles and Ask is disabled", async ({
  page,
  context,
}) => {
  await launchApp(page);
  await page.waitForFunction(() =>
    localStorage.getItem("altiro.queryCache")?.includes('"dailySummary"'),
  );
  await disconnectApi(page);

  await page.reload();
  await expect(page.getByTestId("home-screen")).toBeVisible();
  await context.setOffline(true);

  await expect(page.getByTestId("offline-banner")).toContainText(
    /Actualizado.*\d\d:\d\d/,
  );
  await expect(page.getByTestId("home-weather")).toContainText("°");
  await expect(page.getByTestId("home-earthquake")).toContainText("km");
  await expect(page.getByTestId("home-indicators")).toContainText("$");
  await expect(page.getByTestId("ask-input")).not.toBeEditable();
  await expect(page.getByTestId("ask-send")).toBeDisabled();
  await expect(page.getByTestId("ask-offline-safety")).toBeVisible();
});

test("a guest converts UF at the value that the API serves", async ({
  page,
  request,
}) => {
  const { data } = await (await request.get(`${API_URL}/indicators`)).json();
  const { value } = data.find(({ code }) => code === "uf");
  await launchApp(page);

  await askQuestion(page, "100 uf");

  await expect(page.getByTestId("ask-answer")).toContainText(
    `100 UF son $${Math.round(value * 100).toLocaleString("es-CL")}`,
  );
});

test("a suggestion's answer links to its screen", async ({ page }) => {
  await launchApp(page);
  await page.getByTestId("ask-suggestion-earthquake").click();

  await page.getByTestId("ask-screen-earthquake").click();

  await expect(page.getByTestId("earthquakes-screen")).toBeVisible();
});

test("an answer scrolls into view from the end of Home", async ({ page }) => {
  await launchApp(page);
  await page.getByTestId("home-news-all").scrollIntoViewIfNeeded();

  await askQuestion(page, "llueve mañana?");

  await expect(page.getByTestId("ask-answer")).toBeInViewport();
});

test("the daily summary links five stories", async ({ page }) => {
  await launchApp(page);

  await page.getByTestId("home-daily-summary").click();

  await expect(
    page.getByTestId("daily-summary-screen").getByTestId("headline"),
  ).toHaveCount(5);
});
