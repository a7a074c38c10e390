import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import Notice from "~/components/Notice";
import SectionTitle from "~/components/SectionTitle";
import NotificationPermissionNotice from "~/containers/NotificationPermissionNotice";
import Screen from "~/containers/Screen";
import ScrollContent from "~/containers/ScrollContent";
import useCommune from "~/hooks/useCommune";
import useIsOnline from "~/hooks/useIsOnline";
import useNotificationPermission from "~/hooks/useNotificationPermission";
import { useNotificationSettingsStore } from "~/stores/notificationSettings";
import { useCurrentUser } from "~/stores/session";

import KindToggle from "./KindToggle";
import MagnitudeSlider from "./MagnitudeSlider";
import RadiusPicker from "./RadiusPicker";

export default function NotificationSettings() {
  const { t } = useTranslation();
  const commune = useCommune();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const isDisabled = useNotificationPermission() !== "granted";
  const { prefs, hasRelayDelivery, hasSyncFailed, hasUnsentChanges } =
    useNotificationSettingsStore();

  return (
    <Screen
      testID="notification-settings-screen"
      title={t("notifications.settings.title")}
    >
      <ScrollContent>
        <NotificationPermissionNotice />
        {hasUnsentChanges && (!isOnline || hasSyncFailed) && (
          <Notice
            testID="notification-unsent"
            role="alert"
            icon="cloud-sync-outline"
            text={t("notifications.settings.unsent")}
          />
        )}

        <Card isList>
          <KindToggle kind="quake" disabled={isDisabled} />
          <MagnitudeSlider disabled={isDisabled || !prefs.quake} />
          <RadiusPicker disabled={isDisabled || !prefs.quake} />
        </Card>

        <SectionTitle title={t("notifications.settings.weather")} />
        <Card isList>
          <KindToggle kind="dailyWeather" disabled={isDisabled} />
          <KindToggle kind="extremeWeather" disabled={isDisabled} hasDivider />
        </Card>

        <SectionTitle title={t("notifications.settings.city")} />
        <Card isList>
          <KindToggle
            kind="traffic"
            hint={commune.isGreaterSantiago ? "hint" : "elsewhereHint"}
            disabled={isDisabled}
          />
          <KindToggle
            kind="followed"
            hint={user ? "hint" : "guestHint"}
            disabled={isDisabled}
            hasDivider
          />
        </Card>

        {!hasRelayDelivery && !isDisabled && (
          <Notice
            testID="notification-delay"
            icon="clock-outline"
            title={t("notifications.settings.delayTitle")}
            text={t("notifications.settings.delay")}
          />
        )}
        <Notice tone="neutral" text={t("notifications.settings.unofficial")} />
      </ScrollContent>
    </Screen>
  );
}
