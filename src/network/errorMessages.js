import i18n from "~/i18n";
import { formatDateTime, formatTime } from "~/lib/dateFormat";
import { usePreferencesStore } from "~/stores/preferences";
import { showToast } from "~/stores/toast";

/**
 * Translates `errors.<code>`. A rate limit's message can use `{{resetTime}}`, which has a date
 * after today, or `{{resetClockTime}}`, which never has one.
 */
export function describeError({ code, retryAfterSeconds = 0 }) {
  const now = Date.now();
  const resetAt = now + retryAfterSeconds * 1000;
  const timeZone = usePreferencesStore.getState().commune?.timeZone;
  return i18n.t([`errors.${code}`, "errors.unknown"], {
    resetTime: formatDateTime(resetAt, {
      now,
      language: i18n.language,
      timeZone,
    }),
    resetClockTime: formatTime(resetAt, timeZone),
  });
}

export function showErrorToast(error) {
  showToast(describeError(error));
}
