const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const ESM_PACKAGES = ["supercluster", "kdbush", "geolib"];

module.exports = {
  // The first test of a run waits for Babel to transform React Native.
  testTimeout: 120_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src"],
    testMatch: ["**/*.test.js"],
    setupFiles: [
      "./src/testing/hermesLimits.js",
      "./src/testing/nativeMocks.js",
    ],
    setupFilesAfterEnv: [
      "./src/testing/screenTeardown.js",
      "./src/testing/lifecycle.js",
    ],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ESM_PACKAGES.join("|")}|`),
    ),
  })),
};
