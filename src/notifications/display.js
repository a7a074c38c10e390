import { getAdapters } from "~/adapters";
import { checkNotificationPermission } from "~/permissions/notifications";
import { claimEventKey, isEntryUnread, useInboxStore } from "~/stores/inbox";
import { useNotificationSettingsStore } from "~/stores/notificationSettings";

import { fetchInboxPage } from "./inbox";

/** Raises a system notification for `alert`, unless its event key was already shown. */
export async function showAlertOnce({ id, eventKey, kind, title, body, path }) {
  if (
    claimEventKey(eventKey) &&
    (await checkNotificationPermission()) === "granted"
  ) {
    await getAdapters().notifications.showNotification({
      id,
      title,
      body,
      channelId: kind,
      data: { eventKey, kind, path },
    });
  }
}

/** Shows the alerts that arrived while the socket was closed and that are still current. */
export async function showMissedAlerts() {
  const { hasRelayDelivery, isDeviceDeleted } =
    useNotificationSettingsStore.getState();
  // With a relay, the system has displayed them without running the app.
  if (hasRelayDelivery || isDeviceDeleted) {
    return;
  }

  const { results } = await fetchInboxPage();
  const missedEntries = results.filter(
    (entry) =>
      Date.parse(entry.expiresAt) > Date.now() &&
      isEntryUnread(entry, useInboxStore.getState()),
  );
  for (const entry of missedEntries.reverse()) {
    await showAlertOnce(entry);
  }
}
