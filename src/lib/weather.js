import { addDays, getLocalDate, HOUR_MS } from "./time";

const HOUR_COUNT = 24;
const DAY_COUNT = 5;

// `codes` is an inclusive range of WMO codes.
const CONDITIONS = [
  { name: "clear", codes: [0, 0], sky: "clear" },
  { name: "mostlyClear", codes: [1, 1], sky: "clear" },
  { name: "partlyCloudy", codes: [2, 2], sky: "partlyCloudy" },
  { name: "cloudy", codes: [3, 3], sky: "overcast" },
  { name: "fog", codes: [45, 49], sky: "overcast" },
  { name: "drizzle", codes: [50, 59], sky: "rain" },
  { name: "rain", codes: [60, 69], sky: "rain" },
  { name: "snow", codes: [70, 79], sky: "snow" },
  { name: "showers", codes: [80, 84], sky: "rain" },
  { name: "snow", codes: [85, 86], sky: "snow" },
  { name: "storm", codes: [95, 99], sky: "storm" },
];
const UNKNOWN_CONDITION = { name: "unknown", sky: "overcast" };

// The WHO's categories, by their lowest index.
const UV_LEVELS = [
  { minimum: 11, name: "extreme", tone: "critical" },
  { minimum: 8, name: "veryHigh", tone: "critical" },
  { minimum: 6, name: "high", tone: "high" },
  { minimum: 3, name: "moderate", tone: "warning" },
  { minimum: 0, name: "low", tone: "normal" },
];

/** Returns `{ name, sky }` for a WMO code, which can be null or unlisted. */
export function getCondition(weatherCode) {
  const condition = CONDITIONS.find(
    ({ codes: [first, last] }) => weatherCode >= first && weatherCode <= last,
  );
  return weatherCode === null || !condition ? UNKNOWN_CONDITION : condition;
}

export function getUvLevel(uvIndex) {
  return UV_LEVELS.find(({ minimum }) => Math.round(uvIndex) >= minimum);
}

export function formatTemperature(celsius) {
  return typeof celsius === "number" ? `${Math.round(celsius)}°` : "–";
}

/**
 * Reads a snapshot as of `now`. The server's own "current" and "tomorrow" values are not used,
 * because a cached snapshot outlives them.
 */
export function selectForecast(snapshot, { now, timeZone }) {
  const findDay = (date) => snapshot.days.find((day) => day.date === date);
  const today = getLocalDate(now, timeZone);

  function isNightAt(time) {
    const day = findDay(getLocalDate(time, timeZone));
    return Boolean(
      day?.sunrise &&
      day.sunset &&
      (time < Date.parse(day.sunrise) || time >= Date.parse(day.sunset)),
    );
  }

  const hours = snapshot.hours
    .filter((hour) => Date.parse(hour.time) + HOUR_MS > now)
    .slice(0, HOUR_COUNT)
    .map((hour) => ({
      ...hour,
      isCurrent: Date.parse(hour.time) <= now,
      isNight: isNightAt(Math.max(Date.parse(hour.time), now)),
    }));
  const current = hours.find((hour) => hour.isCurrent);

  return {
    current,
    condition: getCondition(current?.weatherCode),
    isNight: isNightAt(now),
    today: findDay(today),
    tomorrow: findDay(addDays(today, 1)),
    hours,
    days: snapshot.days.filter((day) => day.date >= today).slice(0, DAY_COUNT),
    alerts: snapshot.alerts.filter((alert) => Date.parse(alert.to) > now),
  };
}
