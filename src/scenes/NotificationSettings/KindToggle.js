import { useTranslation } from "react-i18next";

import ListRow from "~/components/ListRow";
import { ALERT_KINDS } from "~/notifications/kinds";
import {
  updateNotificationPrefs,
  useNotificationSettingsStore,
} from "~/stores/notificationSettings";

import SwitchIndicator from "./SwitchIndicator";

/** The whole row is the switch. `hint` names its subtitle among the kind's translations. */
export default function KindToggle({
  kind,
  hint = "hint",
  disabled,
  hasDivider,
}) {
  const { t } = useTranslation();
  const isOn = useNotificationSettingsStore((state) => state.prefs[kind]);

  return (
    <ListRow
      testID={`notification-toggle-${kind}`}
      role="switch"
      aria-checked={isOn}
      disabled={disabled}
      hasDivider={hasDivider}
      icon={ALERT_KINDS[kind].icon}
      tone={disabled ? "neutral" : "info"}
      title={t(`notifications.kinds.${kind}.title`)}
      subtitle={t(`notifications.kinds.${kind}.${hint}`)}
      trailing={<SwitchIndicator isOn={isOn} disabled={disabled} />}
      onPress={() => updateNotificationPrefs({ [kind]: !isOn })}
    />
  );
}
