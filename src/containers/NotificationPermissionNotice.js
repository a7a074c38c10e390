import { useTranslation } from "react-i18next";

import { openSettings } from "~/adapters/systemActions";
import Button from "~/components/Button";
import Notice from "~/components/Notice";
import useNotificationPermission from "~/hooks/useNotificationPermission";
import { requestNotificationPermission } from "~/permissions/notifications";

/** Explains a missing permission, and offers the prompt or else the system settings. */
export default function NotificationPermissionNotice() {
  const { t } = useTranslation();
  const permission = useNotificationPermission();

  if (permission === null || permission === "granted") {
    return null;
  }

  return (
    <Notice
      testID="notification-permission"
      icon="bell-off-outline"
      tone="warning"
      title={t("notifications.permission.title")}
      text={t(`notifications.permission.${permission}`)}
    >
      {permission === "blocked" ? (
        <Button
          testID="notification-open-settings"
          isCompact
          icon="cog-outline"
          label={t("common.openSettings")}
          onPress={openSettings}
        />
      ) : (
        <Button
          testID="notification-allow"
          isCompact
          icon="bell-ring-outline"
          label={t("notifications.permission.allow")}
          onPress={requestNotificationPermission}
        />
      )}
    </Notice>
  );
}
