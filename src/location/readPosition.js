import * as Location from "expo-location";

import { MINUTE_MS } from "~/lib/time";
import { getLocationPermission } from "~/permissions/location";

const FIX_TIMEOUT_MS = 8000;
const RECENT_FIX = { maxAge: 2 * MINUTE_MS, requiredAccuracy: 500 };
const OLDER_FIX = { maxAge: 60 * MINUTE_MS };

/** Resolves with null after FIX_TIMEOUT_MS: `getCurrentPositionAsync` has no timeout. */
function requestFix({ shouldPrompt }) {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      // Closing Android's accuracy dialog resumes the app, which reads the position again.
      mayShowUserSettingsDialog: shouldPrompt,
    })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

async function readFix({ shouldPrompt }) {
  const permission = await getLocationPermission({ shouldPrompt });
  if (permission !== "granted") {
    return { failure: permission };
  }
  if (!(await Location.hasServicesEnabledAsync())) {
    return { failure: "servicesOff" };
  }

  const fix =
    (await Location.getLastKnownPositionAsync(RECENT_FIX)) ??
    (await requestFix({ shouldPrompt })) ??
    (await Location.getLastKnownPositionAsync(OLDER_FIX));
  return fix
    ? { position: { lat: fix.coords.latitude, lng: fix.coords.longitude } }
    : { failure: "unavailable" };
}

/** Resolves with `{ position }`, or `{ failure }`: denied, blocked, servicesOff or unavailable. */
export function readPosition({ shouldPrompt }) {
  return readFix({ shouldPrompt }).catch(() => ({ failure: "unavailable" }));
}
