import AsyncStorage from "@react-native-async-storage/async-storage";

import { getAdapters } from "~/adapters";
import { STORAGE_KEYS } from "~/storage/keys";
import { markInboxRead, useInboxStore } from "~/stores/inbox";
import { useNotificationSettingsStore } from "~/stores/notificationSettings";
import { buildInboxEntry } from "~/testing/factories/notifications";
import { installFakeNotifications, stubInbox } from "~/testing/notifications";

import collectInBackground from "./collectInBackground";

jest.mock("expo-constants", () => ({
  expoConfig: { hostUri: "metro.test:8081" },
}));

async function collectTitles(entries) {
  const notifications = installFakeNotifications();
  await stubInbox(entries);
  await collectInBackground(getAdapters());
  return notifications.showNotification.mock.calls.map(([{ title }]) => title);
}

afterEach(() => jest.restoreAllMocks());

test("shows missed alerts from oldest to newest", async () => {
  const titles = await collectTitles([
    buildInboxEntry({ eventKey: "b", title: "Newer" }),
    buildInboxEntry({ eventKey: "a", title: "Older" }),
  ]);

  expect(titles).toEqual(["Older", "Newer"]);
});

test("skips an expired alert", async () => {
  const entry = buildInboxEntry({ expiresAt: "2020-01-01T00:00:00Z" });

  expect(await collectTitles([entry])).toEqual([]);
});

test("skips an alert that the user read in the inbox", async () => {
  const entry = buildInboxEntry();
  markInboxRead(entry.createdAt);

  expect(await collectTitles([entry])).toEqual([]);
});

test("skips an alert that an earlier process showed", async () => {
  jest.spyOn(useInboxStore.persist, "hasHydrated").mockReturnValue(false);
  await AsyncStorage.setItem(
    STORAGE_KEYS.inbox,
    JSON.stringify({ state: { shownEventKeys: ["a"] }, version: 1 }),
  );

  expect(await collectTitles([buildInboxEntry({ eventKey: "a" })])).toEqual([]);
});

test("leaves the display to the system when a relay delivers", async () => {
  useNotificationSettingsStore.setState({ hasRelayDelivery: true });

  expect(await collectTitles([buildInboxEntry()])).toEqual([]);
});
