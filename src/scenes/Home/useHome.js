import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import useCommune from "~/hooks/useCommune";
import { MINUTE_MS } from "~/lib/time";
import { buildQueryOptions } from "~/network/queries";
import { queryClient } from "~/network/queryClient";

/** Caches the tiles that equal their own route's response, so those screens open offline too. */
function seedDetailQueries(home, communeCode) {
  const seeds = [
    [home.earthquakes, buildQueryOptions("/earthquakes")],
    [home.weather, buildQueryOptions("/weather", { commune: communeCode })],
    [home.subway, buildQueryOptions("/subway")],
    [home.indicators, buildQueryOptions("/indicators")],
    [home.dailySummary, buildQueryOptions("/daily-summary")],
  ];
  for (const [response, { queryKey }] of seeds) {
    if (response) {
      queryClient.setQueryData(queryKey, response);
    }
  }
}

export default function useHome() {
  const { code } = useCommune();
  const isFocused = useIsFocused();
  const { queryKey, queryFn: fetchHome } = buildQueryOptions("/home", {
    commune: code,
  });

  return useQuery({
    queryKey,
    queryFn: async () => {
      const home = await fetchHome();
      seedDetailQueries(home, code);
      return home;
    },
    // Someone who opens the app just after a quake needs the newest data.
    staleTime: 0,
    refetchInterval: MINUTE_MS,
    subscribed: isFocused,
  });
}
