import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { getAdapters } from "~/adapters";
import useForegroundEffect from "~/hooks/useForegroundEffect";
import useIsOnline from "~/hooks/useIsOnline";
import useNotificationPermission from "~/hooks/useNotificationPermission";
import { checkNotificationPermission } from "~/permissions/notifications";
import { setPushToken } from "~/stores/notificationSettings";

import { ALERT_KINDS } from "./kinds";

/** Keeps the permission, the Android channels, the push token and the background task current. */
export default function useSystemNotifications() {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  const isOnline = useIsOnline();

  useForegroundEffect(checkNotificationPermission);

  // Android 13 shows the permission prompt only once a channel exists.
  useEffect(() => {
    for (const [id, { isUrgent }] of Object.entries(ALERT_KINDS)) {
      const name = t(`notifications.kinds.${id}.title`);
      getAdapters().notifications.createChannel({ id, name, isUrgent });
    }
  }, [t]);

  useEffect(() => {
    if (permission === "granted") {
      getAdapters().notifications.scheduleBackgroundTask();
    } else if (permission !== null) {
      setPushToken(null);
    }
  }, [permission]);

  // The platform needs a connection to issue a token.
  useEffect(() => {
    if (permission === "granted" && isOnline) {
      return getAdapters().notifications.subscribeToPushToken(setPushToken);
    }
  }, [permission, isOnline]);
}
