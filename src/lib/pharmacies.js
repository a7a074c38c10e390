import { getDistanceMeters } from "./geo";
import { HOUR_MS } from "./time";

const STATUS_RANKS = { open: 0, closingSoon: 0, unconfirmed: 1, later: 2 };

/** Returns open, closingSoon, unconfirmed, later or ended. `isOpen` goes stale in the cache. */
function getStatus({ schedule, opensAt, closesAt }, now) {
  if (schedule === "permanent") {
    return "open";
  }
  const remainingMs = Date.parse(closesAt) - now;
  if (remainingMs <= 0) {
    return "ended";
  }
  if (schedule === "unconfirmed") {
    return "unconfirmed";
  }
  if (now < Date.parse(opensAt)) {
    return "later";
  }
  return remainingMs <= HOUR_MS ? "closingSoon" : "open";
}

export function hasCoordinates({ lat }) {
  return lat !== null;
}

function compareDistances(a, b) {
  return (
    (a.distanceMeters ?? Number.MAX_SAFE_INTEGER) -
    (b.distanceMeters ?? Number.MAX_SAFE_INTEGER)
  );
}

/**
 * Returns the pharmacies to list at `now`, with `status`, `isOpen` and `distanceMeters`: open ones
 * first, then by distance. Without `position`, other communes appear only while the user's has
 * none open, and the server's order stays.
 */
export function arrangePharmacies(rows, { position, communeCode, now }) {
  const pharmacies = rows
    .map((row) => {
      const status = getStatus(row, now);
      const distanceMeters =
        position && hasCoordinates(row)
          ? getDistanceMeters(position, row)
          : null;
      const isOpen = STATUS_RANKS[status] === STATUS_RANKS.open;
      return { ...row, status, isOpen, distanceMeters };
    })
    .filter(({ status }) => status !== "ended")
    .sort(
      (a, b) =>
        STATUS_RANKS[a.status] - STATUS_RANKS[b.status] ||
        compareDistances(a, b),
    );
  const localPharmacies = pharmacies.filter(
    ({ commune }) => commune === communeCode,
  );
  return !position && localPharmacies.some(({ isOpen }) => isOpen)
    ? localPharmacies
    : pharmacies;
}
