const BANNER_DURATION_MS = 8000;
const BANNER_STYLE = `
  position: fixed; top: 8px; left: 8px; right: 8px; z-index: 10000; display: grid; gap: 2px;
  padding: 12px 16px; border: 0; border-radius: 20px; text-align: left; cursor: pointer;
  font: 14px/20px system-ui, sans-serif; color: #f4f6f8; background: #2b3038;
  box-shadow: 0 6px 24px rgba(0, 0, 0, 0.35);`;

const tapListeners = new Set();
let banner = null;

// Set `localStorage.notificationPermission` to "blocked" to preview a refusal.
async function getPermission() {
  const permission = localStorage.notificationPermission;
  return {
    granted: permission === "granted",
    canAskAgain: permission !== "blocked",
  };
}

function requestPermission() {
  localStorage.notificationPermission ??= "granted";
  return getPermission();
}

async function dismissAll() {
  banner?.remove();
}

function createTextElement(tagName, textContent) {
  return Object.assign(document.createElement(tagName), { textContent });
}

/** Draws a banner in place of the system's notification. */
async function showNotification({ title, body, data }) {
  const element = document.createElement("div");
  element.role = "button";
  element.dataset.testid = "system-notification";
  element.style.cssText = BANNER_STYLE;
  element.append(
    createTextElement("strong", title),
    createTextElement("span", body),
  );
  element.onclick = () => {
    element.remove();
    tapListeners.forEach((listener) => listener(data));
  };
  setTimeout(() => element.remove(), BANNER_DURATION_MS);
  banner?.remove();
  banner = element;
  document.body.append(element);
}

function subscribeToTaps(listener) {
  tapListeners.add(listener);
  return () => tapListeners.delete(listener);
}

// A browser tab has no channels, push token, remote notifications or background task.
export default {
  createChannel: async () => {},
  handleForeground: () => () => {},
  scheduleBackgroundTask: async () => {},
  subscribeToPushToken: () => () => {},
  dismissAll,
  getPermission,
  requestPermission,
  showNotification,
  subscribeToTaps,
};
