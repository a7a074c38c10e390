import { act, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import InboxButton from "~/navigation/InboxButton";
import { useNotificationPermissionStore } from "~/permissions/notifications";
import { useNotificationSettingsStore } from "~/stores/notificationSettings";
import { buildInboxEntry } from "~/testing/factories/notifications";
import { installFakeNotifications, stubInbox } from "~/testing/notifications";
import { getCurrentRoute, renderWithProviders } from "~/testing/render";
import { emitServerEvent } from "~/testing/socket";

import useNotificationListeners from "./useNotificationListeners";

let notifications;

function Subject() {
  useNotificationListeners();
  return <InboxButton />;
}

async function renderListeners() {
  renderWithProviders(<Subject />, {
    routeNames: ["Main", "EarthquakeDetail", "Inbox"],
  });
  await act(async () => {});
}

async function emitAlert(alert) {
  emitServerEvent("notification:new", alert);
  await act(async () => {});
}

beforeEach(async () => {
  // The navigator's transition timers would otherwise fire after a test ends.
  jest.useFakeTimers();
  notifications = installFakeNotifications();
  await stubInbox([]);
});

afterEach(() => jest.useRealTimers());

test("shows a realtime alert on the channel of its kind", async () => {
  await renderListeners();

  await emitAlert(buildInboxEntry({ kind: "traffic", title: "Línea 4" }));

  expect(notifications.showNotification).toHaveBeenCalledWith(
    expect.objectContaining({ channelId: "traffic", title: "Línea 4" }),
  );
});

test("shows an event key once", async () => {
  await renderListeners();
  await emitAlert(buildInboxEntry());

  await emitAlert(buildInboxEntry());

  expect(notifications.showNotification).toHaveBeenCalledTimes(1);
});

test("suppresses the relay's copy of an alert that the socket delivered", async () => {
  await renderListeners();
  await emitAlert(buildInboxEntry());

  const isShown = await act(async () =>
    notifications.receiveRemote(buildInboxEntry()),
  );

  expect(isShown).toBe(false);
});

test("counts a new alert on the bell without the permission", async () => {
  notifications.permission = "blocked";
  await renderListeners();
  await stubInbox([buildInboxEntry()]);

  await emitAlert(buildInboxEntry());

  expect(await screen.findByLabelText("Avisos, 1 nuevo")).toBeOnTheScreen();
  expect(notifications.showNotification).not.toHaveBeenCalled();
});

test("shows the alerts that it missed when the socket reconnects", async () => {
  await renderListeners();
  await stubInbox([buildInboxEntry()]);

  emitServerEvent("connect");

  await waitFor(() =>
    expect(notifications.showNotification).toHaveBeenCalled(),
  );
});

test("counts on the bell an alert sent before the socket connected", async () => {
  await renderListeners();
  await stubInbox([buildInboxEntry()]);

  emitServerEvent("connect");

  expect(await screen.findByLabelText("Avisos, 1 nuevo")).toBeOnTheScreen();
});

test("opens the screen of a tapped notification", async () => {
  await renderListeners();

  notifications.tap(buildInboxEntry({ path: "earthquakes/csn-7" }));

  expect(getCurrentRoute()).toMatchObject({
    name: "EarthquakeDetail",
    params: { id: "csn-7" },
  });
});

test("opens the screen of the notification that launched the app", async () => {
  notifications.launchTap = buildInboxEntry();

  await renderListeners();

  expect(getCurrentRoute().name).toBe("EarthquakeDetail");
});

test("opens the inbox for a path that this version does not know", async () => {
  await renderListeners();

  notifications.tap(buildInboxEntry({ path: "volcanoes/1" }));

  expect(getCurrentRoute().name).toBe("Inbox");
});

test("creates one channel for each kind", async () => {
  await renderListeners();

  const ids = notifications.createChannel.mock.calls.map(([{ id }]) => id);
  expect(ids).toEqual([
    "quake",
    "dailyWeather",
    "extremeWeather",
    "traffic",
    "followed",
  ]);
});

test("stores the push token that the system issues", async () => {
  await renderListeners();

  notifications.issueToken({ platform: "android", token: "abc" });

  expect(useNotificationSettingsStore.getState().pushToken.token).toBe("abc");
});

test("rechecks the permission when the app returns", async () => {
  notifications.permission = "blocked";
  AppState.addEventListener.mockClear();
  await renderListeners();
  notifications.permission = "granted";

  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) {
      listener("active");
    }
  });

  expect(useNotificationPermissionStore.getState().permission).toBe("granted");
});
