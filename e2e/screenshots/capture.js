const path = require("node:path");

const { expect, test } = require("@playwright/test");

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");
const ANIMATION_DURATION_MS = 300;

/**
 * Saves `screenshots/<variant>/<name>.png`. `height` enlarges the viewport for this picture, to
 * show the whole of a scrolling screen.
 */
async function captureScreen(page, name, { height, isLoading = false } = {}) {
  const viewport = page.viewportSize();
  await page.setViewportSize({
    ...viewport,
    height: height ?? viewport.height,
  });
  if (!isLoading) {
    // By role, which skips the screens below the current one.
    await expect(
      page.getByRole("progressbar").and(page.getByTestId("skeleton")),
    ).toHaveCount(0);
  }
  await page.mouse.move(0, 0);
  // Animations that JavaScript drives, such as a field's label, have no event to wait for.
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`),
    animations: "disabled",
  });
  await page.setViewportSize(viewport);
}

module.exports = { captureScreen };
