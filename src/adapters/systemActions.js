import i18n from "~/i18n";
import { showToast } from "~/stores/toast";

import { getAdapters } from ".";

function reportFailure() {
  showToast(i18n.t("errors.no_app"));
}

export function openUrl(url) {
  return getAdapters().system.openUrl(url).catch(reportFailure);
}

export function openSettings() {
  return getAdapters().system.openSettings().catch(reportFailure);
}

export function shareText(message) {
  return getAdapters().system.shareText(message).catch(reportFailure);
}
