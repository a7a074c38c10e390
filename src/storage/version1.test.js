import { screen } from "@testing-library/react-native";

import { useDraftsStore } from "~/stores/drafts";
import { useInboxStore } from "~/stores/inbox";
import { useNotificationSettingsStore } from "~/stores/notificationSettings";
import { usePreferencesStore } from "~/stores/preferences";
import { useSessionStore } from "~/stores/session";
import { useVehicleStore } from "~/stores/vehicle";
import { STORAGE, STORED_STATES } from "~/testing/factories/storageVersion1";
import { launchApp, writeStorage } from "~/testing/productionEntry";
import { getApiRequests, stubNetworkFailure } from "~/testing/server";

beforeEach(() => writeStorage(STORAGE));

test.each([
  ["drafts", useDraftsStore],
  ["inbox", useInboxStore],
  ["notificationSettings", useNotificationSettingsStore],
  ["preferences", usePreferencesStore],
  ["session", useSessionStore],
  ["vehicle", useVehicleStore],
])("restores every value of the %s store", async (name, store) => {
  await launchApp();

  await screen.findByTestId("home-screen");

  expect(store.getState()).toMatchObject(STORED_STATES[name]);
});

test("sends the stored device id and session token", async () => {
  await launchApp();

  await screen.findByTestId("load-failure");

  expect(getApiRequests("/home")[0].headers).toMatchObject({
    authorization: "Bearer stored-token",
    "x-device-id": STORAGE.secureStore["altiro.deviceId"],
  });
});

test("shows a cached response while offline", async () => {
  stubNetworkFailure("/earthquakes");

  await launchApp({ url: "altiro://earthquakes" });

  expect(await screen.findByText(/Guanaqueros/)).toBeOnTheScreen();
});
