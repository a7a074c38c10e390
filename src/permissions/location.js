import * as Location from "expo-location";

/** Resolves with `granted`, `denied`, or `blocked` when only the system settings can grant it. */
export async function getLocationPermission({ shouldPrompt }) {
  const { granted, canAskAgain } = shouldPrompt
    ? await Location.requestForegroundPermissionsAsync()
    : await Location.getForegroundPermissionsAsync();
  if (granted) {
    return "granted";
  }
  return canAskAgain ? "denied" : "blocked";
}
