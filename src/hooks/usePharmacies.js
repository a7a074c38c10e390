import { useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";

import { arrangePharmacies } from "~/lib/pharmacies";

import useCommune from "./useCommune";
import useNow from "./useNow";
import usePosition from "./usePosition";
import useSourceQuery from "./useSourceQuery";

const PATH = "/pharmacies";

/** Returns the state of the commune's newest cached response, whatever its position. */
function findNewestState(queryClient, commune) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [PATH, { commune }] })
    .map(({ state }) => state)
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)[0];
}

/** Supplies the list, the map and the Home tile with the pharmacies in display order. */
export default function usePharmacies() {
  const queryClient = useQueryClient();
  const { code } = useCommune();
  const position = usePosition();
  const now = useNow();
  const query = useSourceQuery(
    PATH,
    // One decimal, about 10 km, selects the area. Exact distances are computed on the phone.
    {
      commune: code,
      lat: position?.lat.toFixed(1),
      lng: position?.lng.toFixed(1),
    },
    {
      // A change of position must not empty the list while offline.
      initialData: () => findNewestState(queryClient, code)?.data,
      initialDataUpdatedAt: () =>
        findNewestState(queryClient, code)?.dataUpdatedAt,
      staleTime: 0,
    },
  );
  const pharmacies = useMemo(
    () =>
      arrangePharmacies(query.data ?? [], { position, communeCode: code, now }),
    [query.data, position, code, now],
  );

  return { query, pharmacies, position };
}
