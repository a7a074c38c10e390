// Renders the app's icons from src/assets/mark.svg. Run it after changing the mark.
const { readFileSync } = require("node:fs");
const path = require("node:path");

const { chromium } = require("@playwright/test");

const { findChromium } = require("../e2e/support/chromium");

const ASSETS_DIRECTORY = path.resolve(__dirname, "../src/assets");

// `scale` is the share of the image that the mark takes. Android crops an adaptive icon to 61%.
const ICONS = [
  {
    name: "icon",
    size: 1024,
    scale: 0.68,
    color: "#1864ab",
    background: "white",
  },
  { name: "adaptive-icon", size: 1024, scale: 0.5, color: "#1864ab" },
  { name: "splash-icon", size: 512, scale: 0.7, color: "white" },
  { name: "notification-icon", size: 96, scale: 0.95, color: "white" },
];

async function generateIcons() {
  const mark = readFileSync(path.join(ASSETS_DIRECTORY, "mark.svg"), "utf8");
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, scale, color, background = "none" } of ICONS) {
    const page = await browser.newPage({
      viewport: { width: size, height: size },
    });
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <div style="display: grid; width: ${size * scale}px; color: ${color}">${mark}</div>
      </body>`);
    await page.screenshot({
      path: path.join(ASSETS_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

generateIcons();
