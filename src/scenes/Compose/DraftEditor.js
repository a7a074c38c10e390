import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Avatar from "~/components/Avatar";
import Button from "~/components/Button";
import Card from "~/components/Card";
import CharacterCounter from "~/components/CharacterCounter";
import MessageInput from "~/components/MessageInput";
import Text from "~/components/Text";
import useAnnouncement from "~/hooks/useAnnouncement";
import useHasLargeText from "~/hooks/useHasLargeText";
import {
  countCharacters,
  hasMention,
  insertMention,
  MAX_POST_LENGTH,
} from "~/lib/posts";
import { updatePostDraft } from "~/stores/drafts";
import { useCurrentUser } from "~/stores/session";
import { MIN_TOUCH_SIZE, spacing } from "~/theme";

function describeTextError(t, characterCount, isRequired) {
  if (characterCount > MAX_POST_LENGTH) {
    return t("community.compose.tooLong", {
      count: characterCount - MAX_POST_LENGTH,
    });
  }
  return isRequired && characterCount === 0
    ? t("community.compose.blank")
    : null;
}

/** The card with the draft's text. `children` go at its bottom. */
export default function DraftEditor({
  text,
  isRequired,
  isEditable,
  children,
}) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const hasLargeText = useHasLargeText();
  const inputRef = useRef(null);
  const characterCount = countCharacters(text);
  const errorText = describeTextError(t, characterCount, isRequired);
  useAnnouncement(errorText);

  function handleMention() {
    updatePostDraft({ text: insertMention(text) });
    inputRef.current.focus();
  }

  return (
    <Card>
      {user && (
        <View style={styles.row}>
          {!hasLargeText && <Avatar user={user} />}
          <View style={styles.grow}>
            <Text variant="rowTitle">{user.displayName}</Text>
            <Text variant="caption" color="secondaryText">
              {t("community.compose.audience")}
            </Text>
          </View>
        </View>
      )}
      <MessageInput
        ref={inputRef}
        testID="compose-text"
        aria-label={t("community.compose.label")}
        placeholder={t("community.compose.placeholder")}
        autoFocus
        readOnly={!isEditable}
        value={text}
        onChangeText={(nextText) => updatePostDraft({ text: nextText })}
        style={styles.input}
      />
      {errorText && (
        <Text
          testID="compose-error"
          role="alert"
          variant="caption"
          color="error"
        >
          {errorText}
        </Text>
      )}
      <View
        style={
          hasLargeText ? styles.stackedFooter : [styles.row, styles.footer]
        }
      >
        {hasMention(text) ? (
          <Text variant="caption" color="primary" style={styles.mention}>
            {t("community.compose.mentionHint")}
          </Text>
        ) : (
          <Button
            testID="compose-mention"
            isCompact
            mode="tonal"
            icon="creation"
            label={t("community.compose.mention")}
            disabled={!isEditable}
            onPress={handleMention}
            style={styles.mention}
          />
        )}
        <CharacterCounter
          testID="compose-counter"
          count={characterCount}
          limit={MAX_POST_LENGTH}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  grow: { flex: 1 },
  input: { minHeight: 150, fontSize: 17, lineHeight: 25 },
  footer: { minHeight: MIN_TOUCH_SIZE, justifyContent: "space-between" },
  stackedFooter: { gap: spacing.small },
  mention: { flexShrink: 1 },
});
