const baseConfig = require("../../playwright.config");
const { PREVIEW_URL } = require("../support/stack");

const VARIANTS = [
  ...["light", "dark"].flatMap((colorScheme) =>
    ["es", "en"].flatMap((language) =>
      [390, 320].map((width) => ({ colorScheme, language, width })),
    ),
  ),
  { colorScheme: "light", language: "es", width: 390, fontScale: 2 },
  { colorScheme: "dark", language: "en", width: 320, fontScale: 2 },
];

function buildProject({ colorScheme, language, width, fontScale = 1 }) {
  const suffix = fontScale > 1 ? "-large" : "";
  const localStorage = [{ name: "fontScale", value: String(fontScale) }];

  return {
    name: `${colorScheme}-${language}-${width}${suffix}`,
    use: {
      colorScheme,
      locale: language === "es" ? "es-CL" : "en-US",
      viewport: { width, height: width === 390 ? 844 : 640 },
      storageState: {
        cookies: [],
        origins: [{ origin: PREVIEW_URL, localStorage }],
      },
    },
  };
}

module.exports = {
  ...baseConfig,
  testDir: ".",
  testMatch: "*.screens.js",
  projects: VARIANTS.map(buildProject),
};
