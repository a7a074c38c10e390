import { getDateFormatter, getLocalDate } from "./time";

const LOCALES = { es: "es-CL", en: "en-US" };

const DATE_STYLES = {
  short: { day: "numeric", month: "short" },
  long: { weekday: "long", day: "numeric", month: "long" },
  weekday: { weekday: "long" },
  month: { month: "long" },
  monthAndYear: { month: "short", year: "numeric" },
};

/** Returns `HH:MM` on the 24-hour clock. */
export function formatTime(instant, timeZone) {
  const options = {
    timeZone,
    hour: "2-digit",
    minute: "2-digit",
    hourCycle: "h23",
  };
  const time = getDateFormatter("en-GB", options).format(new Date(instant));
  // For `h23`, Hermes on Android requests ICU's `kk` pattern, which counts from 01 to 24.
  return time.replace(/^24/, "00");
}

/** Formats a `YYYY-MM-DD` date, which belongs to no time zone. */
export function formatDate(date, language, style = "short") {
  const options = { ...DATE_STYLES[style], timeZone: "UTC" };
  return getDateFormatter(LOCALES[language], options).format(new Date(date));
}

/** Returns the time of `instant`, preceded by its date when that is not today. */
export function formatDateTime(instant, { now, language, timeZone }) {
  const date = getLocalDate(instant, timeZone);
  const time = formatTime(instant, timeZone);
  return date === getLocalDate(now, timeZone)
    ? time
    : `${formatDate(date, language)}, ${time}`;
}
