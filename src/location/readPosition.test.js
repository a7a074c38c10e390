import * as Location from "expo-location";

import { readPosition } from "./readPosition";

jest.mock("expo-location", () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
}));

beforeEach(() => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

afterEach(() => jest.useRealTimers());

test("returns the device's position", async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: -33.4, longitude: -70.6 },
  });

  expect(await readPosition({ shouldPrompt: false })).toEqual({
    position: { lat: -33.4, lng: -70.6 },
  });
});

test.each([
  [true, "denied"],
  [false, "blocked"],
])("a refusal with canAskAgain=%s is %s", async (canAskAgain, failure) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain,
  });

  expect(await readPosition({ shouldPrompt: false })).toEqual({ failure });
});

test("reports that location services are off", async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await readPosition({ shouldPrompt: false })).toEqual({
    failure: "servicesOff",
  });
});

test("gives up on a fix that never arrives", async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const outcome = readPosition({ shouldPrompt: false });

  await jest.advanceTimersByTimeAsync(8000);

  expect(await outcome).toEqual({ failure: "unavailable" });
});

test("uses an older fix when no new one is available", async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error("No provider"));
  Location.getLastKnownPositionAsync
    .mockResolvedValueOnce(null)
    .mockResolvedValueOnce({ coords: { latitude: -53.1, longitude: -70.9 } });

  expect(await readPosition({ shouldPrompt: false })).toEqual({
    position: { lat: -53.1, lng: -70.9 },
  });
});

test.each([true, false])(
  "Android's accuracy dialog follows shouldPrompt=%s",
  async (shouldPrompt) => {
    Location.getCurrentPositionAsync.mockResolvedValue(null);

    await readPosition({ shouldPrompt });

    expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: shouldPrompt }),
    );
  },
);
