import { getAdapters } from "~/adapters";
import { requestApi } from "~/network/client";
import { queryClient } from "~/network/queryClient";
import { getDeviceId } from "~/storage/deviceId";
import { useNotificationSettingsStore } from "~/stores/notificationSettings";

import { INBOX_PATH } from "./inbox";
import { ALERT_KINDS } from "./kinds";

const { getState, setState } = useNotificationSettingsStore;

let lastRequest = Promise.resolve();

/** Sends one request at a time, so that an older state never overwrites a newer one. */
function requestDevice(method, body) {
  async function sendRequest() {
    const params = { path: { id: await getDeviceId() } };
    return requestApi(method, "/devices/{id}", { params, body });
  }

  lastRequest = lastRequest.then(sendRequest, sendRequest);
  return lastRequest;
}

/** Registers or updates this device. Resolves with whether the server accepted `body`. */
export async function saveDevice(body) {
  try {
    const { hasRelayDelivery } = await requestDevice("PUT", body);
    setState({
      hasRelayDelivery,
      hasSyncFailed: false,
      hasUnsentChanges: getState().prefs !== body.prefs,
    });
    return true;
  } catch {
    setState({ hasSyncFailed: true });
    return false;
  }
}

/** Deletes what the server holds about this device, and switches every kind of alert off. */
export async function deleteDeviceData() {
  await requestDevice("DELETE");

  const disabledKinds = Object.fromEntries(
    Object.keys(ALERT_KINDS).map((kind) => [kind, false]),
  );
  setState({
    prefs: {
      ...useNotificationSettingsStore.getInitialState().prefs,
      ...disabledKinds,
    },
    hasRelayDelivery: false,
    hasUnsentChanges: false,
    hasDismissedInvite: true,
    isDeviceDeleted: true,
  });
  await Promise.all([
    queryClient.resetQueries({ queryKey: [INBOX_PATH] }),
    getAdapters().notifications.dismissAll(),
  ]);
}
