import { useQuery } from "@tanstack/react-query";

import useSourceQuery from "~/hooks/useSourceQuery";
import { requestApi } from "~/network/client";
import { buildQueryOptions } from "~/network/queries";

/** Like `useSourceQuery`, but the cached list's copy of the event is used while it is newer. */
export default function useEarthquake(id) {
  const query = useSourceQuery(
    "/earthquakes/{id}",
    { id },
    {
      queryFn: () =>
        requestApi("GET", "/earthquakes/{id}", { params: { path: { id } } }),
      staleTime: 0,
    },
  );
  const { data: list, dataUpdatedAt: listUpdatedAt } = useQuery({
    ...buildQueryOptions("/earthquakes"),
    enabled: false,
  });
  const listedEarthquake =
    list?.data &&
    [...list.data, ...list.strongEarthquakes].find((item) => item.id === id);

  if (!listedEarthquake || query.updatedAt >= listUpdatedAt) {
    return query;
  }
  return {
    ...query,
    data: listedEarthquake,
    source: list.source,
    updatedAt: listUpdatedAt,
  };
}
