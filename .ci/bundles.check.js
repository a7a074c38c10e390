// Exports the iOS and Android bundles and checks what they hold.
const assert = require("node:assert/strict");
const { readFileSync, statSync } = require("node:fs");
const path = require("node:path");
const { test } = require("node:test");

const { runExpo } = require("./expo");

const MAX_BUNDLE_BYTES = 5_000_000;
const EXPORT_DIRECTORY = path.resolve(__dirname, "../dist");
// The Hermes compiler has no build for Linux on Arm.
const hasBytecode = !(process.platform === "linux" && process.arch === "arm64");

runExpo(
  [
    "export",
    "--source-maps=external",
    ...(hasBytecode ? [] : ["--no-bytecode"]),
  ],
  {
    EXPO_PUBLIC_API_URL: "https://api.altiro.example",
  },
);

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

const { fileMetadata } = readJson(path.join(EXPORT_DIRECTORY, "metadata.json"));

for (const platform of ["ios", "android"]) {
  const bundlePath = path.join(EXPORT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = readJson(`${bundlePath}.map`);
  const ownSources = sources.filter(
    (source) => !source.includes("node_modules"),
  );

  test(`the ${platform} bundle holds the native adapters`, () => {
    assert.ok(
      ownSources.some((source) =>
        source.endsWith("src/adapters/native/index.js"),
      ),
    );
  });

  test(`the ${platform} bundle holds nothing from dev/ or from the tests`, () => {
    assert.deepEqual(
      ownSources.filter((source) =>
        /^\/?(dev|e2e|src\/testing)\//.test(source),
      ),
      [],
    );
  });

  // Each copy has its own context, so half of the app would get Paper's default theme.
  test(`the ${platform} bundle holds one copy of Paper's theme`, () => {
    const copies = sources.filter((source) =>
      /react-native-paper\/.*core\/theming\./.test(source),
    );

    assert.equal(copies.length, 1, `found ${copies}`);
  });

  test(
    `the ${platform} bytecode is at most 5 MB`,
    { skip: !hasBytecode },
    (context) => {
      const { size } = statSync(bundlePath);

      context.diagnostic(`${size} bytes`);
      assert.ok(
        size <= MAX_BUNDLE_BYTES,
        `size=${size} exceeds ${MAX_BUNDLE_BYTES} bytes`,
      );
    },
  );
}
