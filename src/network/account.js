import { clearDrafts } from "~/stores/drafts";
import {
  endSession,
  getSessionToken,
  startSession,
  updateCurrentUser,
  useSessionStore,
} from "~/stores/session";

import { requestApi } from "./client";
import { syncCacheOwner } from "./memberCache";
import { queryClient } from "./queryClient";

export const ACCOUNT_DELETION_KEY = ["deleteAccount"];

export function formatAuthorization(token) {
  return `Bearer ${token}`;
}

export async function signIn({ token, user }) {
  const previousUser = useSessionStore.getState().user;
  if (previousUser && previousUser.id !== user.id) {
    clearDrafts();
  }
  await startSession({ token, user });
  await syncCacheOwner();
}

function removeMemberData() {
  const tokenRemoval = endSession();
  clearDrafts();
  syncCacheOwner();
  return tokenRemoval;
}

export function signOut() {
  const headers = { Authorization: formatAuthorization(getSessionToken()) };
  // Signing out also works offline: the only copy of the token is destroyed either way.
  requestApi("POST", "/auth/logout", { headers }).catch(() => {});
  return removeMemberData();
}

export async function deleteAccount() {
  await requestApi("DELETE", "/me");
  await removeMemberData();
}

export async function updateAccount(changes) {
  const user = await requestApi("PATCH", "/me", { body: changes });
  // A read that is still in flight holds the previous values.
  await queryClient.cancelQueries({ queryKey: ["/me"] });
  updateCurrentUser(user);
}
