import { useEffect } from "react";

import { getAdapters } from "~/adapters";
import useCommune from "~/hooks/useCommune";
import useSocketEvent from "~/hooks/useSocketEvent";
import { queryClient } from "~/network/queryClient";
import { claimEventKey } from "~/stores/inbox";

import { showAlertOnce, showMissedAlerts } from "./display";
import { INBOX_PATH, useInbox } from "./inbox";
import { ALERT_KINDS } from "./kinds";
import openAlert from "./openAlert";

function refreshAffectedQueries({ kind }) {
  for (const path of [INBOX_PATH, ...ALERT_KINDS[kind].queryPaths]) {
    queryClient.invalidateQueries({ queryKey: [path] });
  }
}

function handleRealtimeAlert(alert) {
  refreshAffectedQueries(alert);
  showAlertOnce(alert);
}

function handleRemoteAlert(alert) {
  refreshAffectedQueries(alert);
  return claimEventKey(alert.eventKey);
}

function handleTap(alert) {
  refreshAffectedQueries(alert);
  openAlert(alert);
}

function handleConnect() {
  queryClient.invalidateQueries({ queryKey: [INBOX_PATH] });
  // After a failure, the next connection or the background task collects them.
  showMissedAlerts().catch(() => {});
}

/** Shows the alerts that reach the running app, routes taps, and loads the inbox for the bell. */
export default function useIncomingAlerts() {
  const commune = useCommune();

  useInbox({ enabled: commune !== null });
  useSocketEvent("notification:new", handleRealtimeAlert);
  useSocketEvent("connect", handleConnect);
  useEffect(
    () => getAdapters().notifications.handleForeground(handleRemoteAlert),
    [],
  );
  useEffect(() => getAdapters().notifications.subscribeToTaps(handleTap), []);
}
