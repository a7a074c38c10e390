import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const persistedStores = [];

/**
 * Creates a zustand store that is saved under `key`. To change the shape of its state, pass a
 * higher `version` and a `migrate` function in `options`.
 */
export function createPersistedStore(key, initialState, options) {
  const store = create(
    persist(() => initialState, {
      name: key,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      ...options,
    }),
  );
  persistedStores.push(store);
  return store;
}

export function restorePersistedStores() {
  return Promise.all(persistedStores.map((store) => store.persist.rehydrate()));
}
