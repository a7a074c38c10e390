import { STORAGE_KEYS } from "~/storage/keys";
import { createPersistedStore } from "~/storage/persistedStore";

export const useNotificationSettingsStore = createPersistedStore(
  STORAGE_KEYS.notificationSettings,
  {
    prefs: {
      quake: true,
      dailyWeather: true,
      extremeWeather: true,
      traffic: false,
      followed: true,
      minMagnitude: 5,
      // null covers all of Chile.
      maxDistanceKm: null,
    },
    // `{ platform, token }`, or null without permission or in a build without push support.
    pushToken: null,
    hasRelayDelivery: false,
    hasSyncFailed: false,
    hasUnsentChanges: false,
    hasDismissedInvite: false,
    // After its data is deleted, the device stays unregistered until a preference changes.
    isDeviceDeleted: false,
  },
);

export function updateNotificationPrefs(changes) {
  useNotificationSettingsStore.setState(({ prefs }) => ({
    prefs: { ...prefs, ...changes },
    hasUnsentChanges: true,
    isDeviceDeleted: false,
  }));
}

export function setPushToken(pushToken) {
  const previous = useNotificationSettingsStore.getState().pushToken;
  if (pushToken?.token !== previous?.token) {
    useNotificationSettingsStore.setState({ pushToken });
  }
}

export function dismissNotificationInvite() {
  useNotificationSettingsStore.setState({ hasDismissedInvite: true });
}
