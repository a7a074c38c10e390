export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const formatters = new Map();

/** Returns a cached formatter: creating one is slow on Hermes. */
export function getDateFormatter(locale, options) {
  const key = JSON.stringify([locale, options]);
  if (!formatters.has(key)) {
    formatters.set(key, new Intl.DateTimeFormat(locale, options));
  }
  return formatters.get(key);
}

/** Returns the calendar date of `instant` in `timeZone`, as `YYYY-MM-DD`. */
export function getLocalDate(instant, timeZone) {
  const options = {
    timeZone,
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
  };
  const [month, day, year] = getDateFormatter("en-US", options)
    .format(new Date(instant))
    .split("/");
  return `${year}-${month}-${day}`;
}

/** Returns the days from `startDate` to `endDate`, both `YYYY-MM-DD`. */
export function countDays(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}
