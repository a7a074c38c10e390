import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Card from "~/components/Card";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import PhotoGrid from "~/containers/PhotoGrid";
import { getExcerpt } from "~/lib/posts";
import { spacing } from "~/theme";

import AssistantStatus from "./AssistantStatus";
import PostHeader from "./PostHeader";
import PostText from "./PostText";
import ReactionBar from "./ReactionBar";

/**
 * A post in a list, or in full with `isDetail`. It re-renders only when `post` changes, provided
 * that `onOpenMenu` is stable.
 */
export default memo(function PostCard({ post, isDetail = false, onOpenMenu }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const excerpt = getExcerpt(post.text);

  function openDetail() {
    navigation.push("PostDetail", { id: post.id });
  }

  return (
    <Card
      testID={isDetail ? "post-detail-card" : "post-card"}
      style={styles.card}
    >
      <PostHeader post={post} onOpenMenu={() => onOpenMenu({ post })} />
      {isDetail ? (
        <PostText selectable text={post.text} style={styles.detailText} />
      ) : (
        <Touchable
          role="button"
          testID="post-open"
          accessibilityHint={t("community.post.openHint")}
          onPress={openDetail}
          style={styles.excerpt}
        >
          <PostText text={excerpt}>
            {excerpt !== post.text && (
              <>
                {"… "}
                <Text variant="rowTitle" color="primary">
                  {t("community.post.readMore")}
                </Text>
              </>
            )}
          </PostText>
        </Touchable>
      )}
      <PhotoGrid photos={post.photos} />
      <AssistantStatus post={post} isAnswerShown={!isDetail} />
      <ReactionBar post={post} onOpenReplies={isDetail ? null : openDetail} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: spacing.gap, paddingBottom: spacing.tiny },
  // One line of text makes a full touch target, without adding to the gaps.
  excerpt: { marginVertical: -11, paddingVertical: 11 },
  detailText: { fontSize: 17, lineHeight: 25 },
});
