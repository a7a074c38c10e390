import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Avatar from "~/components/Avatar";
import Button from "~/components/Button";
import Card from "~/components/Card";
import PhotoSourceButtons from "~/containers/PhotoSourceButtons";
import { spacing } from "~/theme";

const AVATAR_MAX_EDGE = 512;

/** Edits the form's `avatarUri`: the current URL, a local photo, or null. */
export default function AvatarField({ control, user, disabled }) {
  const { t } = useTranslation();
  const {
    field: { value: avatarUri, onChange },
  } = useController({ control, name: "avatarUri" });

  return (
    <Card>
      <View style={styles.preview}>
        <Avatar user={{ ...user, avatarUrl: avatarUri }} size={112} />
      </View>
      <PhotoSourceButtons
        limit={1}
        maxEdge={AVATAR_MAX_EDGE}
        disabled={disabled}
        onPick={([photo]) => onChange(photo.uri)}
      />
      {avatarUri && (
        <Button
          testID="edit-profile-remove-photo"
          mode="text"
          isCompact
          icon="delete-outline"
          label={t("auth.editProfile.removePhoto")}
          disabled={disabled}
          onPress={() => onChange(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: "center", paddingVertical: spacing.small },
});
