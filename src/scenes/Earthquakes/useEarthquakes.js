import { useMemo, useState } from "react";

import useEarthquakeFormat from "~/hooks/useEarthquakeFormat";
import useSourceQuery from "~/hooks/useSourceQuery";
import { isNearby } from "~/lib/earthquakes";

export const FILTERS = {
  all: () => true,
  moderate: ({ magnitude }) => magnitude >= 4,
  nearby: isNearby,
  felt: ({ isFelt }) => isFelt,
};

/** Supplies the list and the map. `earthquakes` are those that pass `filter`. */
export default function useEarthquakes() {
  // Someone who opens this screen just after a quake needs the newest data.
  const query = useSourceQuery("/earthquakes", {}, { staleTime: 0 });
  const { origin } = useEarthquakeFormat();
  const [filter, setFilter] = useState("all");
  const earthquakes = useMemo(
    () =>
      (query.data ?? []).filter((earthquake) =>
        FILTERS[filter](earthquake, origin),
      ),
    [query.data, filter, origin],
  );

  return { query, earthquakes, origin, filter, setFilter };
}
