import { getCurrentUser, useSessionStore } from "~/stores/session";

import { queryClient } from "./queryClient";

// Routes whose response depends on who asks.
const PERSONAL_ROUTE_PATTERN = /^\/(posts|users|blocks|moderation)\b/;

function isPersonalQuery({ queryKey }) {
  return PERSONAL_ROUTE_PATTERN.test(queryKey[0]);
}

/** Discards and refetches the personal responses if they were fetched as someone else. */
export async function syncCacheOwner() {
  const userId = getCurrentUser()?.id ?? null;
  if (userId === useSessionStore.getState().cacheOwnerId) {
    return;
  }
  useSessionStore.setState({ cacheOwnerId: userId });

  const filters = { predicate: isPersonalQuery };
  const refetching = queryClient.resetQueries(filters);
  // A reset restores `initialData`, which was copied from the previous owner's feed.
  for (const query of queryClient.getQueryCache().findAll(filters)) {
    query.setState({ data: undefined, status: "pending" });
  }
  await refetching;
}
