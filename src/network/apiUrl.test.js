import Constants from "expo-constants";

import { getDefaultApiUrl } from "./apiUrl";

jest.mock("expo-constants", () => ({ expoConfig: {} }));

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  delete Constants.expoConfig.hostUri;
});

test("a release build uses its configured URL", () => {
  process.env.EXPO_PUBLIC_API_URL = "https://api.example.cl";

  expect(getDefaultApiUrl()).toBe("https://api.example.cl");
});

test("a development build uses the computer that runs Metro", () => {
  Constants.expoConfig.hostUri = "laptop.test:8081";

  expect(getDefaultApiUrl()).toBe("http://laptop.test:8000");
});

test("a release build without a URL names the missing variable", () => {
  expect(getDefaultApiUrl).toThrow(/EXPO_PUBLIC_API_URL/);
});
