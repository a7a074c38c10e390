import { create } from "zustand";

import { getAdapters } from "~/adapters";

/**
 * `permission` is null until the first check; then `granted`, `denied`, or `blocked` when only the
 * system settings can grant it.
 */
export const useNotificationPermissionStore = create(() => ({
  permission: null,
}));

function storePermission({ granted, canAskAgain }) {
  const refusal = canAskAgain ? "denied" : "blocked";
  const permission = granted ? "granted" : refusal;
  useNotificationPermissionStore.setState({ permission });
  return permission;
}

export async function checkNotificationPermission() {
  return storePermission(await getAdapters().notifications.getPermission());
}

export async function requestNotificationPermission() {
  return storePermission(await getAdapters().notifications.requestPermission());
}
