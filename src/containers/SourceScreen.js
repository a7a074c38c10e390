import Screen from "./Screen";
import ScrollContent from "./ScrollContent";
import SourceContent from "./SourceContent";
import SourceFooter from "./SourceFooter";
import SourceWarning from "./SourceWarning";

/**
 * A scrolling screen for one `useSourceQuery` result: `children(data)` between the source's warning
 * and its credit. Other props go to Screen.
 */
export default function SourceScreen({
  query,
  skeletonRowCounts,
  children,
  ...screenProps
}) {
  return (
    <Screen updatedAt={query.updatedAt} {...screenProps}>
      <SourceContent query={query} skeletonRowCounts={skeletonRowCounts}>
        {(data) => (
          <ScrollContent onRefresh={query.refetch}>
            <SourceWarning source={query.source} />
            {children(data)}
            <SourceFooter source={query.source} />
          </ScrollContent>
        )}
      </SourceContent>
    </Screen>
  );
}
