const { disconnectApi, launchApp } = require("../support/app");
const { askQuestion } = require("../support/assistant");
const { expect, test } = require("../support/fixtures");
const { API_URL } = require("../support/stack");

const { captureScreen } = require("./capture");
const { captureFirstLoad } = require("./firstLoad");

const ASK_URL = `${API_URL}/assistant/ask`;

test("assistant answers", async ({ page }) => {
  await launchApp(page);
  await captureScreen(page, "assistant");

  for (const [name, question] of Object.entries({
    answer: "¿Llueve mañana? ¿Y cómo está el Metro?",
    emergency: "¿Viene un tsunami?",
    unsupported: "¿A cuánto está el euro?",
  })) {
    await askQuestion(page, question);
    await expect(page.getByTestId("ask-answer")).toContainText(question);
    await captureScreen(page, `assistant-${name}`);
  }
});

test("assistant without an answer", async ({ page }) => {
  await launchApp(page);
  await page.getByTestId("ask-input").fill("¿Llueve mañana? ".repeat(20));
  await captureScreen(page, "assistant-too-long");

  const pendingRoute = new Promise((resolve) => page.route(ASK_URL, resolve));
  await askQuestion(page, "¿Llueve mañana?");
  await expect(page.getByTestId("ask-pending")).toBeVisible();
  await captureScreen(page, "assistant-pending");

  await (await pendingRoute).abort();
  await disconnectApi(page);
  await page.getByTestId("ask-offline-safety").waitFor();
  await captureScreen(page, "assistant-failed");

  await page.reload();
  await page.getByTestId("ask-offline-safety").waitFor();
  await captureScreen(page, "assistant-offline");
});

test("assistant past the daily limit", async ({ page }) => {
  await launchApp(page);
  await page.route(ASK_URL, (route) =>
    route.fulfill({
      status: 429,
      headers: {
        "Retry-After": "52200",
        "Access-Control-Expose-Headers": "Retry-After",
      },
      json: { code: "question_limit" },
    }),
  );
  await askQuestion(page, "¿Llueve mañana?");
  await expect(page.getByTestId("toast")).toBeVisible();
  await captureScreen(page, "assistant-limit");
});

test("first load of the daily summary", async ({ page }) => {
  // Home's response would fill the summary's cache.
  await page.route(`${API_URL}/home?*`, () => {});
  await launchApp(page);
  await captureFirstLoad(
    page,
    "daily-summary",
    "/daily-summary",
    "/daily-summary*",
  );
});

test("daily summary", async ({ page }) => {
  await launchApp(page);
  await page.getByTestId("home-daily-summary").scrollIntoViewIfNeeded();
  await captureScreen(page, "daily-summary-tile");

  await page.getByTestId("home-daily-summary").click();
  await expect(page.getByTestId("daily-summary-share")).toBeVisible();
  await captureScreen(page, "daily-summary", { isFullHeight: true });
});
