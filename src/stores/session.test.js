import AsyncStorage from "@react-native-async-storage/async-storage";

import { getAdapters } from "~/adapters";
import { SECURE_KEYS, STORAGE_KEYS } from "~/storage/keys";
import { buildUser } from "~/testing/factories/accounts";

import {
  endSession,
  getCurrentUser,
  getSessionToken,
  restoreSession,
  startSession,
  updateCurrentUser,
  useSessionStore,
} from "./session";

const user = buildUser();

test("a restart restores the token from the secure store", async () => {
  await startSession({ token: "secret", user });
  useSessionStore.setState({ token: null });

  await restoreSession();

  expect(getSessionToken()).toBe("secret");
});

test("the token stays out of AsyncStorage", async () => {
  await startSession({ token: "secret", user });

  const storedState = await AsyncStorage.getItem(STORAGE_KEYS.session);

  expect(storedState).toContain(user.id);
  expect(storedState).not.toContain("secret");
});

test("a token left by a previous installation is ignored", async () => {
  await getAdapters().secureStore.setItem(SECURE_KEYS.sessionToken, "secret");

  await restoreSession();

  expect(getSessionToken()).toBeNull();
});

test("a stored user without a token is a guest", async () => {
  useSessionStore.setState({ user });

  await restoreSession();

  expect(getCurrentUser()).toBeNull();
});

test("ending the session removes the token from the secure store", async () => {
  await startSession({ token: "secret", user });

  await endSession();

  const { secureStore } = getAdapters();
  expect(await secureStore.getItem(SECURE_KEYS.sessionToken)).toBeNull();
});

test("a late response about another member is ignored", async () => {
  await startSession({ token: "secret", user });

  updateCurrentUser(buildUser({ id: "previous-member" }));

  expect(getCurrentUser()).toBe(user);
});
