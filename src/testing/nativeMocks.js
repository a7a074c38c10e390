require("react-native-gesture-handler/jestSetup");

jest.mock("react-native-worklets", () =>
  require("react-native-worklets/src/mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-crypto", () => ({
  randomUUID: require("node:crypto").randomUUID,
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "es" }],
}));

// @react-navigation/stack triggers this deprecation warning on import, in every test file.
const printWarning = console.warn;
console.warn = (...values) => {
  if (!String(values[0]).startsWith("InteractionManager has been deprecated")) {
    printWarning(...values);
  }
};
