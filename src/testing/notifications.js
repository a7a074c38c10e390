import { act } from "@testing-library/react-native";

import { getAdapters } from "~/adapters";
import { useNotificationPermissionStore } from "~/permissions/notifications";
import { getDeviceId } from "~/storage/deviceId";

import { stubApiResponse } from "./server";

/**
 * Installs a notifications adapter and returns it. A test sets `permission`, `promptAnswer` and
 * `launchTap`, and plays the system's part with `tap`, `issueToken` and `receiveRemote`.
 */
export function installFakeNotifications({ permission = "granted" } = {}) {
  const listeners = {};
  const buildSubscriber = (name) => (listener) => {
    listeners[name] = listener;
    return () => delete listeners[name];
  };

  const adapter = {
    permission,
    promptAnswer: "granted",
    launchTap: null,
    createChannel: jest.fn(async () => {}),
    dismissAll: jest.fn(async () => {}),
    scheduleBackgroundTask: jest.fn(async () => {}),
    showNotification: jest.fn(async () => {}),
    handleForeground: buildSubscriber("remote"),
    subscribeToPushToken: buildSubscriber("token"),
    subscribeToTaps(listener) {
      if (adapter.launchTap) {
        listener(adapter.launchTap);
      }
      return buildSubscriber("tap")(listener);
    },
    getPermission: async () => ({
      granted: adapter.permission === "granted",
      canAskAgain: adapter.permission !== "blocked",
    }),
    requestPermission() {
      adapter.permission = adapter.promptAnswer;
      return adapter.getPermission();
    },
    tap: (data) => act(() => listeners.tap(data)),
    issueToken: (pushToken) => act(() => listeners.token(pushToken)),
    receiveRemote: (data) => listeners.remote(data),
  };
  Object.assign(getAdapters(), { notifications: adapter });
  useNotificationPermissionStore.setState({ permission });
  return adapter;
}

export async function getDevicePath() {
  return `/devices/${await getDeviceId()}`;
}

export async function stubInbox(results) {
  stubApiResponse(`${await getDevicePath()}/notifications`, {
    results,
    next: null,
  });
}
