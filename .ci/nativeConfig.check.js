// Checks the Android manifest and the iOS plist that `expo prebuild` would generate.
const assert = require("node:assert/strict");
const { test } = require("node:test");

const { runExpo } = require("./expo");

function introspectConfig(androidKey, iosKey) {
  const environment = {
    GOOGLE_MAPS_ANDROID_API_KEY: androidKey,
    GOOGLE_MAPS_IOS_API_KEY: iosKey,
  };
  return JSON.parse(
    runExpo(["config", "--type", "introspect", "--json"], environment),
  );
}

const config = introspectConfig("android-key", "ios-key");
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist } = config._internal.modResults.ios;
const usageKeys = Object.keys(infoPlist)
  .filter((key) => key.endsWith("UsageDescription"))
  .sort();

test("Android requests only the permissions that the app uses", () => {
  const permissions = manifest["uses-permission"]
    .filter(({ $: attributes }) => attributes["tools:node"] !== "remove")
    .map(({ $: attributes }) =>
      attributes["android:name"].replace("android.permission.", ""),
    );

  assert.deepEqual(permissions.sort(), [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "CAMERA",
    "INTERNET",
    "VIBRATE",
  ]);
});

test("iOS explains only the permissions that the app uses", () => {
  assert.deepEqual(usageKeys, [
    "NSCameraUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});

for (const language of ["es", "en"]) {
  test(`every iOS permission has an explanation in ${language}`, () => {
    assert.deepEqual(
      Object.keys(config.locales[language].ios).sort(),
      usageKeys,
    );
  });
}

test("the Maps keys come from the environment", () => {
  const androidEntry = manifest.application[0]["meta-data"].find(
    ({ $: attributes }) =>
      attributes["android:name"] === "com.google.android.geo.API_KEY",
  );

  assert.deepEqual(
    [androidEntry.$["android:value"], infoPlist.GMSApiKey],
    ["android-key", "ios-key"],
  );
});

test("a build without Maps keys tells the app so", () => {
  assert.deepEqual(introspectConfig("", "").extra.hasMapsKey, {
    android: false,
    ios: false,
  });
});

test("iOS registers the altiro link scheme", () => {
  assert.ok(
    infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes("altiro"),
  );
});

test("Android registers the altiro link scheme", () => {
  const schemes = manifest.application[0].activity[0]["intent-filter"]
    .flatMap((filter) => filter.data ?? [])
    .map(({ $: attributes }) => attributes["android:scheme"]);

  assert.ok(schemes.includes("altiro"));
});
