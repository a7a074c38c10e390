import { selectionAsync } from "expo-haptics";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useRequireMember from "~/hooks/useRequireMember";
import { setReaction, useReactions } from "~/network/reactions";
import { spacing } from "~/theme";

import CountButton from "./CountButton";

const ICONS = { like: "thumb-up", alert: "alert", thanks: "hand-heart" };

export default function ReactionBar({ post, onOpenReplies }) {
  const { t } = useTranslation();
  const requireMember = useRequireMember();
  const { myReaction, reactionCounts } = useReactions(post);

  function toggleReaction(kind) {
    selectionAsync();
    setReaction(post.id, kind === myReaction ? null : kind);
  }

  return (
    <View style={styles.bar}>
      {Object.entries(ICONS).map(([kind, icon]) => (
        <CountButton
          key={kind}
          testID={`reaction-${kind}`}
          icon={icon}
          count={reactionCounts[kind]}
          isSelected={kind === myReaction}
          aria-label={`${t(`community.reactions.${kind}`)}, ${reactionCounts[kind]}`}
          onPress={() => requireMember(() => toggleReaction(kind))}
        />
      ))}
      {onOpenReplies && (
        <CountButton
          testID="post-replies"
          icon="comment"
          count={post.replyCount}
          aria-label={t("community.replies.count", { count: post.replyCount })}
          onPress={onOpenReplies}
          style={styles.replies}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginTop: -spacing.tiny,
    marginHorizontal: -spacing.gap,
  },
  replies: { marginLeft: "auto" },
});
