import { getAdapters } from "~/adapters";
import { SECURE_KEYS, STORAGE_KEYS } from "~/storage/keys";
import { createPersistedStore } from "~/storage/persistedStore";

export const useSessionStore = createPersistedStore(
  STORAGE_KEYS.session,
  {
    token: null,
    // It outlives an expired session, so that the same member gets their drafts back.
    user: null,
    // The id of the member whose responses are in the query cache; null for a guest.
    cacheOwnerId: null,
    // What a guest tried to do before they were sent to SignIn.
    pendingAction: null,
  },
  // The token is kept in the secure store only.
  { partialize: ({ user, cacheOwnerId }) => ({ user, cacheOwnerId }) },
);

function selectCurrentUser({ token, user }) {
  return token ? user : null;
}

/** Returns the signed-in member, or null for a guest. */
export function useCurrentUser() {
  return useSessionStore(selectCurrentUser);
}

export function getCurrentUser() {
  return selectCurrentUser(useSessionStore.getState());
}

export function useSessionToken() {
  return useSessionStore((state) => state.token);
}

export function getSessionToken() {
  return useSessionStore.getState().token;
}

export async function restoreSession() {
  // iOS keeps the keychain after an uninstall: a token without a stored user is ignored.
  if (useSessionStore.getState().user) {
    const { secureStore } = getAdapters();
    const token = await secureStore.getItem(SECURE_KEYS.sessionToken);
    useSessionStore.setState({ token });
  }
}

export async function startSession({ token, user }) {
  await getAdapters().secureStore.setItem(SECURE_KEYS.sessionToken, token);
  useSessionStore.setState({ token, user });
}

export function updateCurrentUser(user) {
  // The response can arrive after its session has ended.
  if (user.id === getCurrentUser()?.id) {
    useSessionStore.setState({ user });
  }
}

/** Drops the token but remembers whose it was. */
export function expireSession() {
  useSessionStore.setState({ token: null });
  return getAdapters().secureStore.removeItem(SECURE_KEYS.sessionToken);
}

export function endSession() {
  useSessionStore.setState({ token: null, user: null });
  return expireSession();
}

export function setPendingAction(pendingAction) {
  useSessionStore.setState({ pendingAction });
}
