import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import LoadFailure from "~/components/LoadFailure";
import PagedListFooter from "~/components/PagedListFooter";
import RecyclingList from "~/components/RecyclingList";
import SkeletonGroup from "~/components/SkeletonGroup";
import useBottomInset from "~/hooks/useBottomInset";
import useNow from "~/hooks/useNow";
import useRefreshControl from "~/hooks/useRefreshControl";
import useSocketSubscription from "~/hooks/useSocketSubscription";
import { isExpired } from "~/lib/posts";
import { spacing } from "~/theme";

import useContentMenu from "./ContentMenu/useContentMenu";
import PostCard from "./PostCard";
import PostSkeleton from "./PostCard/PostSkeleton";
import ScrollContent from "./ScrollContent";

// The server allows 50 subscribed posts. The range follows the scroll position in steps.
const SUBSCRIPTION_SIZE = 50;
const SUBSCRIPTION_STEP = 20;
const TOP_THRESHOLD = 40;

/** The live posts of a `usePagedQuery` result, below `header`. `empty` replaces an empty list. */
export default function PostList({
  ref,
  query,
  header,
  empty,
  footerHeight = 0,
  onRefresh = query.refetch,
}) {
  const { t } = useTranslation();
  const now = useNow();
  const paddingBottom = spacing.medium + footerHeight + useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const { openMenu, menu } = useContentMenu();
  const [isAtTop, setIsAtTop] = useState(true);
  const [subscriptionStart, setSubscriptionStart] = useState(0);
  const posts = useMemo(
    () => query.items?.filter((post) => !isExpired(post, now)) ?? [],
    [query.items, now],
  );

  useSocketSubscription("post:subscribe", {
    postIds: posts
      .slice(subscriptionStart, subscriptionStart + SUBSCRIPTION_SIZE)
      .map(getPostId),
  });

  const handleViewableItemsChanged = useCallback(({ viewableItems }) => {
    const firstIndex = viewableItems[0]?.index ?? 0;
    setSubscriptionStart(firstIndex - (firstIndex % SUBSCRIPTION_STEP));
  }, []);

  const renderPost = useCallback(
    ({ item }) => (
      <View style={styles.row}>
        <PostCard post={item} onOpenMenu={openMenu} />
      </View>
    ),
    [openMenu],
  );

  return (
    <>
      {posts.length === 0 ? (
        <ScrollContent onRefresh={onRefresh}>
          {header}
          {query.items && empty}
          {query.isLoading && (
            <SkeletonGroup>
              <PostSkeleton hasPhoto />
              <PostSkeleton />
              <PostSkeleton />
            </SkeletonGroup>
          )}
          {!query.items && !query.isLoading && (
            <LoadFailure error={query.error} onRetry={query.refetch} />
          )}
        </ScrollContent>
      ) : (
        <RecyclingList
          ref={ref}
          testID="post-list"
          data={posts}
          keyExtractor={getPostId}
          getItemType={(post) => post.photos.length}
          renderItem={renderPost}
          ListHeaderComponent={
            header && <View style={styles.header}>{header}</View>
          }
          ListFooterComponent={
            <PagedListFooter query={query} endText={t("community.feed.end")} />
          }
          // Further down, a refetch keeps the visible post in place. At the top, it shows the newest.
          maintainVisibleContentPosition={{ disabled: isAtTop }}
          onScroll={({ nativeEvent }) =>
            setIsAtTop(nativeEvent.contentOffset.y < TOP_THRESHOLD)
          }
          onViewableItemsChanged={handleViewableItemsChanged}
          onEndReached={query.fetchNextPage}
          onEndReachedThreshold={1}
          refreshControl={refreshControl}
          contentContainerStyle={{ padding: spacing.medium, paddingBottom }}
        />
      )}
      {menu}
    </>
  );
}

function getPostId(post) {
  return post.id;
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
  row: { paddingBottom: spacing.gap },
});
