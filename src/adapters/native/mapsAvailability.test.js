import { Platform } from "react-native";

jest.mock("react-native-maps", () => ({}));
jest.mock("~/theme", () => ({}));

function loadAdapter({ hasMapsKey, isExpoGo }) {
  jest.resetModules();
  jest.doMock("expo", () => ({ isRunningInExpoGo: () => isExpoGo }));
  jest.doMock("expo-constants", () => ({
    expoConfig: { extra: { hasMapsKey } },
  }));
  return require("./maps").default;
}

test("is unavailable in a build without this platform's key", () => {
  const hasMapsKey = { ios: true, android: true, [Platform.OS]: false };

  expect(loadAdapter({ hasMapsKey, isExpoGo: false }).isAvailable).toBe(false);
});

test("is available with this platform's key", () => {
  const hasMapsKey = { [Platform.OS]: true };

  expect(loadAdapter({ hasMapsKey, isExpoGo: false }).isAvailable).toBe(true);
});

test("needs no key in Expo Go", () => {
  expect(loadAdapter({ isExpoGo: true }).isAvailable).toBe(true);
});
