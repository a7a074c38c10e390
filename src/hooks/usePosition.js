import { getDistanceMeters } from "~/lib/geo";
import { useLocationStore } from "~/stores/location";

import useCommune from "./useCommune";

const NEIGHBOURING_CITY_METERS = 30_000;

/** Returns the device's `{ lat, lng }`, or null when it is unknown or away from the user's city. */
export default function usePosition() {
  const commune = useCommune();
  const { position, detectedCommuneCode } = useLocationStore();

  if (!position || !commune) {
    return null;
  }
  const isNearCommune =
    detectedCommuneCode === commune.code ||
    getDistanceMeters(position, commune) <= NEIGHBOURING_CITY_METERS;
  return isNearCommune ? position : null;
}
