// Which directory of the app may import what.

const DEV_TOOLING = {
  group: ["**/dev/**"],
  message: "Stand-ins arrive through <App adapters>.",
};
const TEST_HELPERS = {
  regex: "^~/testing/",
  message: "Only tests import test helpers.",
};
const PARENT_PATHS = {
  regex: "^\\.\\.",
  message: "Import another directory through ~/.",
};
const SCENE_FILES = {
  regex: "^~/scenes/[^/]+/",
  message: "A scene's files are private. Move a shared one to containers/.",
};
const SCENES = {
  regex: "^~/scenes/",
  message: "Only navigators and other scenes render a scene.",
};
const NATIVE_MODULES = {
  group: [
    "~/adapters/native",
    "expo-background-task",
    "expo-camera",
    "expo-file-system",
    "expo-linking",
    "expo-notifications",
    "expo-secure-store",
    "expo-task-manager",
    "react-native-maps",
    "react-native-webview",
  ],
  message: "It runs only on a phone. Use getAdapters().",
};
const APP_STATE = {
  regex: "^~/(adapters|containers|layout|navigation|storage|stores)\\b",
  message: "A component is driven by props. Otherwise it is a container.",
};
const USER_INTERFACE = {
  regex: "^~/(components|containers|layout)/",
  message: "This directory is below the user interface.",
};
const IMPURE_MODULES = {
  regex: "^(?!\\./|geolib$)",
  message: "lib/ holds pure functions.",
};

const EVERYWHERE = [DEV_TOOLING, TEST_HELPERS, PARENT_PATHS, SCENE_FILES];
const SHARED_CODE = [...EVERYWHERE, NATIVE_MODULES, SCENES];

function restrictImports(files, patterns) {
  return { files, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

// For each file, the last matching entry replaces the earlier ones.
module.exports = [
  restrictImports(["index.js"], EVERYWHERE),
  restrictImports(["src/**"], SHARED_CODE),
  restrictImports(
    ["src/{navigation,scenes}/**"],
    [...EVERYWHERE, NATIVE_MODULES],
  ),
  restrictImports(["src/components/**"], [...SHARED_CODE, APP_STATE]),
  restrictImports(
    [
      "src/{hooks,i18n,location,network,notifications,permissions,photos,storage,stores,theme}/**",
    ],
    [...SHARED_CODE, USER_INTERFACE],
  ),
  restrictImports(["src/adapters/native/**"], [...EVERYWHERE, SCENES]),
  restrictImports(["src/lib/**"], [IMPURE_MODULES]),
  restrictImports(["src/**/*.test.js", "src/testing/**"], [DEV_TOOLING]),
];
