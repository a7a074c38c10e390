import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";

import useCommune from "~/hooks/useCommune";
import useIsOnline from "~/hooks/useIsOnline";
import { useNotificationSettingsStore } from "~/stores/notificationSettings";
import { useSessionToken } from "~/stores/session";

import { saveDevice } from "./device";

const RETRY_DELAY_MS = 30_000;

/** Saves the device on start, on reconnection and after each change, until the server has it. */
export default function useDeviceSync() {
  const { language } = useTranslation().i18n;
  const communeCode = useCommune()?.code;
  const isOnline = useIsOnline();
  // The request's bearer token links the device to its member.
  const sessionToken = useSessionToken();
  const { prefs, pushToken, isDeviceDeleted } = useNotificationSettingsStore(
    useShallow(({ prefs, pushToken, isDeviceDeleted }) => ({
      prefs,
      pushToken,
      isDeviceDeleted,
    })),
  );

  useEffect(() => {
    if (!communeCode || !isOnline || isDeviceDeleted) {
      return;
    }
    let isCurrent = true;
    let retryTimer;

    async function syncDevice() {
      const isSaved = await saveDevice({
        commune: communeCode,
        locale: language,
        prefs,
        pushToken: pushToken?.token,
        platform: pushToken?.platform,
      });
      if (!isSaved && isCurrent) {
        retryTimer = setTimeout(syncDevice, RETRY_DELAY_MS);
      }
    }

    syncDevice();
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [
    communeCode,
    isDeviceDeleted,
    isOnline,
    language,
    prefs,
    pushToken,
    sessionToken,
  ]);
}
