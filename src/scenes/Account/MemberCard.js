import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Avatar from "~/components/Avatar";
import Button from "~/components/Button";
import Card from "~/components/Card";
import ListRow from "~/components/ListRow";
import Pill from "~/components/Pill";
import Text from "~/components/Text";
import useHasLargeText from "~/hooks/useHasLargeText";
import { spacing } from "~/theme";

export default function MemberCard({ user }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const hasLargeText = useHasLargeText();

  if (!user) {
    return (
      <Card>
        <ListRow
          icon="account-outline"
          title={t("auth.guest.title")}
          subtitle={t("auth.guest.text")}
          style={styles.guestRow}
        />
        <Button
          testID="account-sign-in"
          icon="email-outline"
          label={t("auth.signIn")}
          onPress={() => navigate("SignIn")}
        />
      </Card>
    );
  }

  return (
    <Card testID="account-member">
      <View style={hasLargeText ? styles.stackedMember : styles.member}>
        <Avatar user={user} size={64} />
        <View style={styles.details}>
          <Text variant="figure">{user.displayName}</Text>
          <Text
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={1.5}
          >
            {user.email}
          </Text>
          {user.role === "moderator" && (
            <Pill
              icon="shield-check-outline"
              label={t("moderation.role")}
              style={styles.role}
            />
          )}
        </View>
      </View>
      <Button
        testID="account-edit-profile"
        mode="tonal"
        isCompact
        icon="pencil-outline"
        label={t("auth.editProfile.title")}
        onPress={() => navigate("EditProfile")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  guestRow: { paddingVertical: 0 },
  member: { flexDirection: "row", alignItems: "center", gap: spacing.medium },
  stackedMember: { gap: spacing.small },
  details: { flexShrink: 1 },
  role: { alignSelf: "flex-start", marginTop: spacing.tiny },
});
