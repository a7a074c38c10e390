import AsyncStorage from "@react-native-async-storage/async-storage";
import { renderAsync } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import * as SecureStore from "expo-secure-store";
import { Linking } from "react-native";

import { NOW } from "./factories/common";

// Loads the app with its real adapters. Only the libraries behind them are mocked.
import "../../index";

// A test that imported these itself would load them before their mocks are registered.
export * as Notifications from "expo-notifications";
export * as SplashScreen from "expo-splash-screen";
export * as TaskManager from "expo-task-manager";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock("expo-constants", () => ({
  expoConfig: { hostUri: "metro.test:8081" },
}));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: "success", Failed: "failed" },
  registerTaskAsync: jest.fn(),
}));
jest.mock("expo-font", () => ({ loadAsync: async () => {} }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-splash-screen", () => ({
  hide: jest.fn(),
  preventAutoHideAsync: jest.fn(),
}));
jest.mock("expo-secure-store", () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock("expo-location", () => ({
  getForegroundPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  addPushTokenListener: () => ({ remove() {} }),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: () => Promise.reject(new Error("No credentials")),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock("react-native-maps", () => ({}));
jest.mock("react-native-webview", () => ({}));
jest.mock("socket.io-client", () => {
  const { io } = jest.requireActual("socket.io-client");
  return {
    io: (url, options) => io(url, { ...options, autoConnect: false }),
  };
});

const [RootComponent] = registerRootComponent.mock.lastCall;

beforeEach(() => jest.useFakeTimers({ now: Date.parse(NOW) }));
afterEach(() => jest.useRealTimers());

/** Fills the phone's storage. Values of `asyncStorage` are saved as JSON. */
export async function writeStorage({ asyncStorage = {}, secureStore = {} }) {
  SecureStore.getItemAsync.mockImplementation(async (key) => secureStore[key]);
  for (const [key, value] of Object.entries(asyncStorage)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
}

/** Renders the component that index.js registers, as a cold start from `url` or from the icon. */
export function launchApp({ url = null } = {}) {
  Linking.getInitialURL.mockResolvedValue(url);
  return renderAsync(<RootComponent />);
}
