import { useTranslation } from "react-i18next";

import { formatDate, formatDateTime, formatTime } from "~/lib/dateFormat";
import { capitalizeText } from "~/lib/text";
import {
  countDays,
  DAY_MS,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
} from "~/lib/time";

import useCommune from "./useCommune";
import useNow from "./useNow";

const DAY_KEYS = {
  "-1": "common.yesterday",
  0: "common.today",
  1: "common.tomorrow",
};

/** Returns the date formatters for the user's language and city. They follow the clock. */
export default function useDateFormat() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const timeZone = useCommune()?.timeZone;
  const now = useNow();
  const today = getLocalDate(now, timeZone);

  /** Returns "Today", "Yesterday", "Tomorrow", or `date` in `style`. */
  function formatDay(date, style = "long") {
    const dayKey = DAY_KEYS[countDays(today, date)];
    return dayKey
      ? t(dayKey)
      : capitalizeText(formatDate(date, language, style));
  }

  function formatAge(instant) {
    const ageMs = now - new Date(instant).getTime();
    if (ageMs < MINUTE_MS) {
      return t("common.age.now");
    }
    if (ageMs < HOUR_MS) {
      return t("common.age.minutes", { count: Math.floor(ageMs / MINUTE_MS) });
    }
    if (ageMs < DAY_MS) {
      return t("common.age.hours", { count: Math.floor(ageMs / HOUR_MS) });
    }
    return t("common.age.days", { count: Math.floor(ageMs / DAY_MS) });
  }

  return {
    today,
    formatAge,
    formatDay,
    getLocalDate: (instant) => getLocalDate(instant, timeZone),
    formatDate: (date, style) => formatDate(date, language, style),
    formatTime: (instant) => formatTime(instant, timeZone),
    formatDateTime: (instant) =>
      formatDateTime(instant, { now, language, timeZone }),
  };
}
