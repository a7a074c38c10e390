import { requestApi } from "./client";

/** Returns the react-query options of a GET route. The key is `[path, query]`. */
export function buildQueryOptions(path, query = {}) {
  return {
    queryKey: [path, query],
    queryFn: () => requestApi("GET", path, { params: { query } }),
  };
}
