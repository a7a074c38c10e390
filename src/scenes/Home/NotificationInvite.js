import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Button from "~/components/Button";
import ButtonRow from "~/components/ButtonRow";
import Card from "~/components/Card";
import ListRow from "~/components/ListRow";
import useNotificationPermission from "~/hooks/useNotificationPermission";
import { requestNotificationPermission } from "~/permissions/notifications";
import {
  dismissNotificationInvite,
  useNotificationSettingsStore,
} from "~/stores/notificationSettings";

async function acceptInvite() {
  await requestNotificationPermission();
  dismissNotificationInvite();
}

/** Explains notifications before the system asks. Either answer removes it for good. */
export default function NotificationInvite() {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  const hasDismissedInvite = useNotificationSettingsStore(
    (state) => state.hasDismissedInvite,
  );

  if (permission !== "denied" || hasDismissedInvite) {
    return null;
  }

  return (
    <Card testID="notification-invite">
      <ListRow
        icon="bell-ring-outline"
        title={t("notifications.invite.title")}
        subtitle={t("notifications.invite.text")}
        style={styles.row}
      />
      <ButtonRow>
        <Button
          testID="notification-invite-dismiss"
          isCompact
          mode="outlined"
          label={t("notifications.invite.dismiss")}
          onPress={dismissNotificationInvite}
        />
        <Button
          testID="notification-invite-accept"
          isCompact
          label={t("notifications.invite.accept")}
          onPress={acceptInvite}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingVertical: 0 },
});
