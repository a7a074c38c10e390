const { readdirSync } = require("node:fs");
const path = require("node:path");

const { expect, test } = require("@playwright/test");

const {
  findClippedText,
  findFaultyControls,
  findRawText,
} = require("./defects");

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");
const TRANSLATION_SUBJECTS = [
  "errors",
  ...readdirSync(path.resolve(__dirname, "../../src/i18n/locales/es")).map(
    (fileName) => path.parse(fileName).name,
  ),
];
const ANIMATION_DURATION_MS = 300;
const MAX_HEIGHT = 6000;

/** Returns the viewport height at which the current screen no longer scrolls. */
function measureFullHeight(page) {
  return page.evaluate(() => {
    const hiddenHeights = [...document.querySelectorAll("div")]
      .filter((element) => getComputedStyle(element).overflowY === "auto")
      .filter((element) => !element.closest("[aria-hidden=true]"))
      .map((element) => element.scrollHeight - element.clientHeight);
    return window.innerHeight + Math.max(0, ...hiddenHeights);
  });
}

async function findDefects(page) {
  return new Set([
    ...(await page.evaluate(findRawText, TRANSLATION_SUBJECTS)),
    ...(await page.evaluate(findClippedText)),
    ...(await page.evaluate(findFaultyControls)),
  ]);
}

/**
 * Saves `screenshots/<variant>/<name>.png`, and fails the test at its end if the screen has a
 * defect of `defects.js` that `allowedDefects`, a regular expression, does not match.
 * `isFullHeight` shows the whole of a scrolling screen.
 */
async function captureScreen(
  page,
  name,
  { isFullHeight = false, isLoading = false, allowedDefects } = {},
) {
  if (!isLoading) {
    // By role, which skips the screens below the current one.
    await expect(
      page.getByRole("progressbar").and(page.getByTestId("skeleton")),
    ).toHaveCount(0);
  }
  const viewport = page.viewportSize();
  if (isFullHeight) {
    const height = Math.min(await measureFullHeight(page), MAX_HEIGHT);
    await page.setViewportSize({ ...viewport, height });
  }
  await page.mouse.move(0, 0);
  // Animations that JavaScript drives, such as a field's label, have no event to wait for.
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`),
    animations: "disabled",
  });

  const defects = [...(await findDefects(page))].filter(
    (defect) => !allowedDefects?.test(defect),
  );
  expect.soft(defects, `defects of ${name}`).toEqual([]);
  await page.setViewportSize(viewport);
}

module.exports = { captureScreen };
