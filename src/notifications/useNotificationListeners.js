import useDeviceSync from "./useDeviceSync";
import useIncomingAlerts from "./useIncomingAlerts";
import useSystemNotifications from "./useSystemNotifications";

export default function useNotificationListeners() {
  useSystemNotifications();
  useDeviceSync();
  useIncomingAlerts();
}
