import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { getPageResults } from "~/network/community";

/** Returns what the paged lists read from an infinite query's `result`, whose rows are `items`. */
export function describePagedResult(result, items) {
  return {
    items,
    updatedAt: result.dataUpdatedAt,
    isLoading: result.isPending,
    error: result.error,
    refetch: result.refetch,
    hasNextPage: result.hasNextPage,
    isFetchingNextPage: result.isFetchingNextPage,
    // By default it would cancel a refetch that is in flight.
    fetchNextPage: () =>
      result.hasNextPage && result.fetchNextPage({ cancelRefetch: false }),
  };
}

/** Reads a `{ results, next }` route. `items` is undefined until a first page is cached. */
export default function usePagedQuery(options) {
  const result = useInfiniteQuery({ ...options, subscribed: useIsFocused() });
  const items = useMemo(() => getPageResults(result.data), [result.data]);

  return describePagedResult(result, items);
}
