import { showToast } from "~/stores/toast";

// The end-to-end tests read this list.
window.systemCalls = [];

async function recordCall(name, argument = "") {
  window.systemCalls.push({ name, argument });
  showToast(`${name} ${argument}`);
}

export default {
  openUrl: (url) => recordCall("openUrl", url),
  openSettings: () => recordCall("openSettings"),
  shareText: (message) => recordCall("shareText", message),
};
