const baseConfig = require("../../playwright.config");

const VARIANTS = ["light", "dark"].flatMap((colorScheme) =>
  ["es", "en"].flatMap((language) =>
    [390, 320].map((width) => ({ colorScheme, language, width })),
  ),
);

module.exports = {
  ...baseConfig,
  testDir: ".",
  testMatch: "*.screens.js",
  projects: VARIANTS.map(({ colorScheme, language, width }) => ({
    name: `${colorScheme}-${language}-${width}`,
    use: {
      colorScheme,
      locale: language === "es" ? "es-CL" : "en-US",
      viewport: { width, height: width === 390 ? 844 : 640 },
    },
  })),
};
