import Icon from "~/components/Icon";
import { getCondition } from "~/lib/weather";

const SUN = { day: "weather-sunny", night: "weather-night", isSunny: true };
const RAIN = { day: "weather-pouring" };
const ICONS = {
  clear: SUN,
  mostlyClear: SUN,
  partlyCloudy: {
    day: "weather-partly-cloudy",
    night: "weather-night-partly-cloudy",
  },
  cloudy: { day: "weather-cloudy" },
  fog: { day: "weather-fog" },
  drizzle: { day: "weather-rainy" },
  rain: RAIN,
  showers: RAIN,
  snow: { day: "weather-snowy" },
  storm: { day: "weather-lightning" },
  unknown: { day: "minus" },
};

export default function ConditionIcon({ weatherCode, isNight = false }) {
  const { day, night = day, isSunny } = ICONS[getCondition(weatherCode).name];

  return (
    <Icon
      name={isNight ? night : day}
      size={24}
      color={isSunny && !isNight ? "sun" : "primary"}
    />
  );
}
