import { getDistanceMeters } from "./geo";
import { HOUR_MS } from "./time";

export const NEARBY_RADIUS_KM = 300;
const PIN_DURATION_MS = 12 * HOUR_MS;

export function getMagnitudeTone(magnitude) {
  if (magnitude >= 6) {
    return "critical";
  }
  if (magnitude >= 5) {
    return "high";
  }
  return magnitude >= 4 ? "warning" : "normal";
}

export function isNearby(earthquake, origin) {
  return getDistanceMeters(origin, earthquake) <= NEARBY_RADIUS_KM * 1000;
}

/** Returns the strongest of `strongEarthquakes` that is near `origin` and under 12 hours old. */
export function findPinnedEarthquake(strongEarthquakes, { origin, now }) {
  return strongEarthquakes
    .filter(
      (earthquake) =>
        now - Date.parse(earthquake.time) < PIN_DURATION_MS &&
        isNearby(earthquake, origin),
    )
    .sort((a, b) => b.magnitude - a.magnitude)[0];
}
