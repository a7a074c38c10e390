import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import LoadFailure from "~/components/LoadFailure";
import PagedListFooter from "~/components/PagedListFooter";
import RecyclingList from "~/components/RecyclingList";
import SectionTitle from "~/components/SectionTitle";
import SkeletonGroup from "~/components/SkeletonGroup";
import Text from "~/components/Text";
import PostCard from "~/containers/PostCard";
import useBottomInset from "~/hooks/useBottomInset";
import usePagedQuery from "~/hooks/usePagedQuery";
import useRefreshControl from "~/hooks/useRefreshControl";
import { buildRepliesOptions } from "~/network/community";
import { spacing } from "~/theme";

import ReplyBox from "./ReplyBox";
import ReplyRow from "./ReplyRow";
import ReplySkeleton from "./ReplySkeleton";

function NoReplies({ query, replyCount }) {
  const { t } = useTranslation();

  if (replyCount > 0 && query.isLoading) {
    return (
      <SkeletonGroup>
        <ReplySkeleton />
      </SkeletonGroup>
    );
  }
  if (replyCount > 0 && !query.items) {
    return <LoadFailure error={query.error} onRetry={query.refetch} />;
  }
  return (
    <Text testID="replies-empty" color="secondaryText" style={styles.empty}>
      {t("community.replies.empty")}
    </Text>
  );
}

/** The post, its replies and the reply box. */
export default function Thread({ post, onRefresh, onOpenMenu }) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const listRef = useRef(null);
  const replies = usePagedQuery(buildRepliesOptions(post.id));
  const refreshControl = useRefreshControl(() => {
    onRefresh();
    return replies.refetch();
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the reply box's bottom inset.
      keyboardVerticalOffset={-bottomInset}
      style={styles.thread}
    >
      <RecyclingList
        ref={listRef}
        data={replies.items}
        keyExtractor={(reply) => reply.id}
        renderItem={({ item }) => (
          <ReplyRow
            reply={item}
            onOpenMenu={() => onOpenMenu({ post, reply: item })}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <PostCard isDetail post={post} onOpenMenu={onOpenMenu} />
            <SectionTitle
              title={
                post.replyCount > 0
                  ? t("community.replies.count", { count: post.replyCount })
                  : t("community.replies.title")
              }
            />
          </View>
        }
        ListEmptyComponent={
          <NoReplies query={replies} replyCount={post.replyCount} />
        }
        ListFooterComponent={<PagedListFooter query={replies} />}
        onEndReached={replies.fetchNextPage}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      />
      <ReplyBox
        postId={post.id}
        onSent={() => listRef.current?.scrollToEnd()}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1 },
  content: { padding: spacing.medium },
  header: { gap: spacing.gap, paddingBottom: spacing.medium },
  empty: { paddingHorizontal: spacing.tiny },
});
