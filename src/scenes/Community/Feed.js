import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import EmptyMessage from "~/components/EmptyMessage";
import PostList from "~/containers/PostList";
import useRequireMember from "~/hooks/useRequireMember";
import { selectFeed } from "~/stores/feed";
import { spacing } from "~/theme";

import ComposeButton, { FAB_HEIGHT } from "./ComposeButton";
import NewPostsPill from "./NewPostsPill";

export default function Feed({ feed, query, newPostCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const isNearby = feed === "nearby";
  const emptyKey = `community.feed.${isNearby ? "emptyNearby" : "emptyFollowing"}`;

  function openCompose() {
    requireMember(() => navigation.navigate("Compose"));
  }

  function showNewPosts() {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    return query.refetch();
  }

  return (
    <View style={styles.feed}>
      <PostList
        ref={listRef}
        query={query}
        footerHeight={FAB_HEIGHT + spacing.gap}
        empty={
          <EmptyMessage
            testID="feed-empty"
            icon={
              isNearby ? "map-marker-radius-outline" : "account-heart-outline"
            }
            title={t(`${emptyKey}.title`)}
            text={t(`${emptyKey}.text`)}
            action={{
              label: t(`${emptyKey}.action`),
              onPress: isNearby ? openCompose : () => selectFeed("nearby"),
            }}
          >
            <View style={styles.fabClearance} />
          </EmptyMessage>
        }
      />
      {newPostCount > 0 && (
        <NewPostsPill count={newPostCount} onShow={showNewPosts} />
      )}
      <ComposeButton onPress={openCompose} />
    </View>
  );
}

const styles = StyleSheet.create({
  feed: { flex: 1 },
  fabClearance: { height: spacing.huge },
});
