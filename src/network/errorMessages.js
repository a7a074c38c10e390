import i18n from "~/i18n";
import { formatDateTime } from "~/lib/dateFormat";
import { usePreferencesStore } from "~/stores/preferences";
import { showToast } from "~/stores/toast";

/** Translates `errors.<code>`. A rate limit's message can use `{{resetTime}}`. */
export function describeError({ code, retryAfterSeconds = 0 }) {
  const now = Date.now();
  const resetTime = formatDateTime(now + retryAfterSeconds * 1000, {
    now,
    language: i18n.language,
    timeZone: usePreferencesStore.getState().commune?.timeZone,
  });
  return i18n.t([`errors.${code}`, "errors.unknown"], { resetTime });
}

export function showErrorToast(error) {
  showToast(describeError(error));
}
