import useCommune from "~/hooks/useCommune";
import useSourceQuery from "~/hooks/useSourceQuery";

/**
 * Returns `queries`, by section name in display order, for the user's city. `error` is set only
 * when every section failed with nothing cached.
 */
export default function useTransport() {
  const { code, isGreaterSantiago } = useCommune();
  const santiagoOptions = { enabled: isGreaterSantiago };
  const subway = useSourceQuery("/subway", {}, santiagoOptions);
  const restriction = useSourceQuery("/restrictions", {}, santiagoOptions);
  const fuel = useSourceQuery("/fuel-prices", { commune: code });
  const traffic = useSourceQuery("/traffic-alerts", {}, santiagoOptions);

  const queries = isGreaterSantiago
    ? { subway, restriction, fuel, traffic }
    : { fuel };
  const allQueries = Object.values(queries);
  const answeredQueries = allQueries.filter((query) => query.source);
  const hasFailed = allQueries.every((query) => query.error && !query.source);

  async function refetch() {
    const results = await Promise.all(
      allQueries.map((query) => query.refetch()),
    );
    return results.find((result) => result.error);
  }

  return {
    queries,
    error: hasFailed ? fuel.error : null,
    updatedAt:
      answeredQueries.length > 0
        ? Math.min(...answeredQueries.map((query) => query.updatedAt))
        : null,
    refetch,
  };
}
