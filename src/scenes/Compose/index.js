import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Button from "~/components/Button";
import ConfirmDialog from "~/components/ConfirmDialog";
import Notice from "~/components/Notice";
import Screen from "~/containers/Screen";
import ScrollContent from "~/containers/ScrollContent";
import useIsOnline from "~/hooks/useIsOnline";
import useRequireMember from "~/hooks/useRequireMember";
import { countCharacters, MAX_POST_LENGTH } from "~/lib/posts";
import { clearPostDraft, useDraftsStore } from "~/stores/drafts";
import { spacing, useTheme } from "~/theme";

import DraftEditor from "./DraftEditor";
import DraftPhotos from "./DraftPhotos";
import LocationRow from "./LocationRow";
import usePublishing from "./usePublishing";

export default function Compose() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const theme = useTheme();
  const requireMember = useRequireMember();
  const isOnline = useIsOnline();
  const draft = useDraftsStore((state) => state.post);
  const publishing = usePublishing();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isLocating, setIsLocating] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const characterCount = countCharacters(draft.text);
  const hasContent = characterCount > 0 || draft.photos.length > 0;

  function handleSubmit() {
    setWasSubmitted(true);
    if (characterCount > 0 && characterCount <= MAX_POST_LENGTH) {
      requireMember(() => publishing.mutate());
    }
  }

  function handleDiscard() {
    setIsConfirmingDiscard(false);
    clearPostDraft();
    navigation.goBack();
  }

  return (
    <Screen
      testID="compose-screen"
      title={t("community.compose.title")}
      backIcon="close"
      actions={
        <Button
          testID="compose-submit"
          isCompact
          // The light header has the primary colour, which would hide a filled button.
          mode={theme.dark ? "filled" : "outlined"}
          label={t("community.compose.submit")}
          disabled={!isOnline || isLocating}
          isLoading={publishing.isPending}
          maxFontSizeMultiplier={1.2}
          onPress={handleSubmit}
          style={styles.submit}
        />
      }
    >
      <ScrollContent>
        {!isOnline && (
          <Notice
            testID="compose-offline"
            tone="warning"
            icon="content-save-outline"
            text={t("community.compose.offline")}
          />
        )}
        <DraftEditor
          text={draft.text}
          isRequired={wasSubmitted && !publishing.isSuccess}
          isEditable={!publishing.isPending}
        >
          <DraftPhotos
            photos={draft.photos}
            isEditable={!publishing.isPending}
            canAdd={isOnline}
          />
        </DraftEditor>
        <LocationRow
          location={draft.location}
          isLocating={isLocating}
          disabled={publishing.isPending}
          onLocatingChange={setIsLocating}
        />
        <Notice
          icon="phone-alert-outline"
          text={t("community.compose.notEmergency")}
        />
        {hasContent && !publishing.isPending && (
          <Button
            testID="compose-discard"
            isCompact
            mode="text"
            icon="trash-can-outline"
            label={t("community.compose.discard")}
            onPress={() => setIsConfirmingDiscard(true)}
          />
        )}
      </ScrollContent>
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        title={t("community.compose.discardTitle")}
        text={t("community.compose.discardText")}
        confirmLabel={t("community.compose.discard")}
        onConfirm={handleDiscard}
        onDismiss={() => setIsConfirmingDiscard(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  submit: { marginHorizontal: 10, paddingHorizontal: spacing.medium },
});
