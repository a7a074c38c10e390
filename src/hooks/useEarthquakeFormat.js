import { useTranslation } from "react-i18next";

import { getDistanceMeters } from "~/lib/geo";

import useCommune from "./useCommune";
import useNumberFormat from "./useNumberFormat";
import usePosition from "./usePosition";

/** Returns an earthquake's formatters. Distances start at `origin`: the device, or else the city. */
export default function useEarthquakeFormat() {
  const { t } = useTranslation();
  const { formatNumber } = useNumberFormat();
  const commune = useCommune();
  const position = usePosition();
  const origin = position ?? commune;

  const formatMagnitude = ({ magnitude }) => formatNumber(magnitude, 1);

  return {
    origin,
    formatMagnitude,
    formatTitle: (earthquake) =>
      t("earthquakes.eventTitle", { magnitude: formatMagnitude(earthquake) }),
    formatDepth: ({ depthKm }) =>
      t("earthquakes.depth", { depth: formatNumber(depthKm) }),
    formatDistance: (earthquake) =>
      t(position ? "earthquakes.fromYou" : "earthquakes.fromCity", {
        distance: formatNumber(getDistanceMeters(origin, earthquake) / 1000),
        city: commune.name,
      }),
  };
}
