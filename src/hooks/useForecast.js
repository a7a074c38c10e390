import { selectForecast } from "~/lib/weather";
import { useTheme } from "~/theme";
import { skyGradients } from "~/theme/weatherColors";

import useCommune from "./useCommune";
import useNow from "./useNow";

const NIGHT_SKIES = {
  clear: "clearNight",
  partlyCloudy: "clearNight",
  storm: "storm",
};

/** Returns `snapshot` as of the current time, with the `gradient` of its sky; null without one. */
export default function useForecast(snapshot) {
  const { dark } = useTheme();
  const { timeZone } = useCommune();
  const now = useNow();

  if (!snapshot) {
    return null;
  }

  const forecast = selectForecast(snapshot, { now, timeZone });
  const daySky = forecast.condition.sky;
  const sky = forecast.isNight
    ? (NIGHT_SKIES[daySky] ?? "cloudyNight")
    : daySky;
  return { ...forecast, gradient: skyGradients[dark ? "dark" : "light"][sky] };
}
