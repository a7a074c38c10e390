import useNotificationListeners from "~/notifications/useNotificationListeners";

import useClock from "./useClock";
import useConnectionMonitor from "./useConnectionMonitor";
import useLocationOnOpen from "./useLocationOnOpen";
import useRealtimeConnection from "./useRealtimeConnection";
import useSessionSync from "./useSessionSync";

/** Holds the app-wide subscriptions. It renders nothing, so their updates redraw no screen. */
export default function Listeners() {
  useClock();
  useConnectionMonitor();
  useLocationOnOpen();
  useSessionSync();
  useRealtimeConnection();
  useNotificationListeners();

  return null;
}
