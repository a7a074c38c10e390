import { addDays, HOUR_MS } from "~/lib/time";

const FIRST_HOUR_MS = Date.parse("2026-07-14T09:00:00-04:00");

export function buildHour(index, overrides) {
  return {
    time: new Date(FIRST_HOUR_MS + index * HOUR_MS).toISOString(),
    tempC: 10 + index,
    weatherCode: 2,
    rainProb: 0,
    windKmh: 12,
    ...overrides,
  };
}

export function buildDay(index, overrides) {
  const date = addDays("2026-07-14", index);
  return {
    date,
    weatherCode: 2,
    minC: index,
    maxC: 40 + index,
    rainProb: 70,
    rainMm: 0,
    gustKmh: 25,
    uvIndex: 2,
    sunrise: `${date}T07:44:00-04:00`,
    sunset: `${date}T17:52:00-04:00`,
    ...overrides,
  };
}

export function buildAlert(overrides) {
  return {
    type: "rain",
    severity: "moderate",
    date: "2026-07-15",
    value: 34,
    from: "2026-07-15T06:00:00-04:00",
    to: "2026-07-15T21:00:00-04:00",
    ...overrides,
  };
}

/** The temperature is 10° at 09:00 on 14 July and rises by one degree an hour. */
export function buildSnapshot(overrides) {
  return {
    city: "13120",
    hours: Array.from({ length: 26 }, (_, index) => buildHour(index)),
    days: Array.from({ length: 6 }, (_, index) => buildDay(index)),
    alerts: [],
    ...overrides,
  };
}
