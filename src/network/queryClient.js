import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";

import { DAY_MS } from "~/lib/time";
import { STORAGE_KEYS } from "~/storage/keys";

const CACHE_LIFETIME_MS = 14 * DAY_MS;

export const queryClient = new QueryClient({
  defaultOptions: {
    // Requests fail instead of pausing while offline, so that screens can say why.
    queries: {
      networkMode: "always",
      refetchOnReconnect: "always",
      retry: false,
      staleTime: 30_000,
      gcTime: CACHE_LIFETIME_MS,
    },
    mutations: { networkMode: "always" },
  },
});

// The default keeps successful queries only, which drops the last value after a failed refetch.
function shouldPersistQuery({ state, meta }) {
  return (
    state.data !== undefined &&
    meta?.isPersisted !== false &&
    Date.now() - state.dataUpdatedAt < CACHE_LIFETIME_MS
  );
}

export const persistOptions = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: STORAGE_KEYS.queryCache,
  }),
  maxAge: CACHE_LIFETIME_MS,
  // Increase it when a cached response changes shape incompatibly.
  buster: "1",
  dehydrateOptions: {
    shouldDehydrateQuery: shouldPersistQuery,
    shouldDehydrateMutation: () => false,
  },
};
