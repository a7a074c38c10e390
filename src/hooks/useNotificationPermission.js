import { useNotificationPermissionStore } from "~/permissions/notifications";

/** Returns `granted`, `denied`, `blocked` or null. It is rechecked when the app returns. */
export default function useNotificationPermission() {
  return useNotificationPermissionStore((state) => state.permission);
}
