import { StyleSheet } from "react-native";

import EmptyMessage from "~/components/EmptyMessage";
import LoadFailure from "~/components/LoadFailure";
import PagedListFooter from "~/components/PagedListFooter";
import RecyclingList from "~/components/RecyclingList";
import useBottomInset from "~/hooks/useBottomInset";
import useRefreshControl from "~/hooks/useRefreshControl";
import { spacing } from "~/theme";

import ScrollContent from "./ScrollContent";

/** Lists a `usePagedQuery` result in every state. `empty` holds the props of EmptyMessage. */
export default function PagedList({
  query,
  empty,
  endText,
  skeleton,
  ...props
}) {
  const paddingBottom = spacing.medium + useBottomInset();
  const refreshControl = useRefreshControl(query.refetch);
  const { items } = query;

  if (!items) {
    return (
      <ScrollContent>
        {query.error ? (
          <LoadFailure error={query.error} onRetry={query.refetch} />
        ) : (
          skeleton
        )}
      </ScrollContent>
    );
  }

  if (items.length === 0) {
    return (
      <ScrollContent onRefresh={query.refetch}>
        <EmptyMessage {...empty} />
      </ScrollContent>
    );
  }

  return (
    <RecyclingList
      data={items}
      keyExtractor={(item) => item.id}
      refreshControl={refreshControl}
      onEndReached={query.fetchNextPage}
      ListFooterComponent={<PagedListFooter query={query} endText={endText} />}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.medium, paddingTop: spacing.medium },
});
