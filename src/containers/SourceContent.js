import LoadFailure from "~/components/LoadFailure";
import Skeleton from "~/components/Skeleton";

import ScrollContent from "./ScrollContent";

/** Renders `children(data)` for a `useSourceQuery` result, or its loading or failure state. */
export default function SourceContent({
  query,
  skeletonRowCounts,
  skeletonHeroHeight,
  children,
}) {
  // Check `data`, not `error`: cached data stays visible when a refetch fails.
  if (query.data) {
    return children(query.data);
  }

  return (
    <ScrollContent>
      {query.isLoading ? (
        <Skeleton
          rowCounts={skeletonRowCounts}
          heroHeight={skeletonHeroHeight}
        />
      ) : (
        <LoadFailure error={query.error} onRetry={query.refetch} />
      )}
    </ScrollContent>
  );
}
