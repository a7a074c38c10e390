import { getDistance } from "geolib";

/** Returns the great-circle distance between two objects with `lat` and `lng`. */
export function getDistanceMeters(origin, destination) {
  return getDistance(
    { latitude: origin.lat, longitude: origin.lng },
    { latitude: destination.lat, longitude: destination.lng },
  );
}

/** Rounds to 2 decimals, about 1 km, for a position that leaves the phone. */
export function roundPosition({ lat, lng }) {
  return { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
}
