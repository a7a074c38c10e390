import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import { MINUTE_MS } from "~/lib/time";
import { buildQueryOptions } from "~/network/queries";

/**
 * Reads a `{ data, source }` route and polls it while the screen is focused. `data` survives a
 * failed refetch; it is undefined with nothing cached, and null before the source's first success.
 */
export default function useSourceQuery(path, query, options) {
  const isFocused = useIsFocused();
  const result = useQuery({
    ...buildQueryOptions(path, query),
    refetchInterval: MINUTE_MS,
    subscribed: isFocused,
    ...options,
  });

  return {
    data: result.data?.data,
    source: result.data?.source,
    updatedAt: result.dataUpdatedAt,
    isLoading: result.isPending,
    error: result.error,
    refetch: result.refetch,
  };
}
