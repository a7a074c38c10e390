import { isRunningInExpoGo } from "expo";
import * as Notifications from "expo-notifications";

import notifications from "./notifications";

jest.mock("expo", () => ({ isRunningInExpoGo: jest.fn(() => false) }));
jest.mock("expo-background-task", () => ({}));
jest.mock("expo-task-manager", () => ({}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: "default", HIGH: "high" },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const DATA = { eventKey: "earthquake:1", kind: "quake", path: "earthquakes/1" };

function buildNotification(trigger) {
  return { request: { trigger, content: { data: DATA } } };
}

beforeEach(() => jest.clearAllMocks());

test("reports the tap that launched the app, and clears it", () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: buildNotification(null),
  });

  notifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(DATA);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  ["hides a repeated remote", { type: "push" }, false],
  ["always displays a local", null, true],
])("%s notification in the foreground", async (_name, trigger, expected) => {
  notifications.handleForeground(() => false);
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;

  const behavior = await handler.handleNotification(buildNotification(trigger));

  expect(behavior.shouldShowBanner).toBe(expected);
});

test("reports the push token with its platform", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({
    type: "ios",
    data: "abc",
  });

  const pushToken = await new Promise(notifications.subscribeToPushToken);

  expect(pushToken).toEqual({ platform: "ios", token: "abc" });
});

test("requests no push token in Expo Go, where the call throws", () => {
  isRunningInExpoGo.mockReturnValueOnce(true);

  notifications.subscribeToPushToken(jest.fn());

  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test.each([
  [true, "high"],
  [false, "default"],
])("a channel with isUrgent=%s has %s importance", (isUrgent, importance) => {
  notifications.createChannel({ id: "quake", name: "Sismos", isUrgent });

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    "quake",
    { name: "Sismos", importance },
  );
});

test("shows a notification at once, on its channel and under its id", () => {
  notifications.showNotification({ id: "alert-1", channelId: "quake" });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      identifier: "alert-1",
      trigger: { channelId: "quake" },
    }),
  );
});
