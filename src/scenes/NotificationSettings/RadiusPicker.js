import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Chip from "~/components/Chip";
import Text from "~/components/Text";
import useCommune from "~/hooks/useCommune";
import {
  updateNotificationPrefs,
  useNotificationSettingsStore,
} from "~/stores/notificationSettings";
import { spacing } from "~/theme";

const RADII_KM = [null, 500, 200];

export default function RadiusPicker({ disabled }) {
  const { t } = useTranslation();
  const commune = useCommune();
  const selectedRadiusKm = useNotificationSettingsStore(
    (state) => state.prefs.maxDistanceKm,
  );
  const label = t("notifications.settings.radius", { city: commune.name });

  return (
    <View style={styles.container}>
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {RADII_KM.map((radiusKm) => (
          <Chip
            key={radiusKm ?? "all"}
            testID={`notification-radius-${radiusKm ?? "all"}`}
            label={
              radiusKm
                ? t("notifications.settings.radiusKm", { radiusKm })
                : t("notifications.settings.anyDistance")
            }
            isSelected={!disabled && radiusKm === selectedRadiusKm}
            disabled={disabled}
            onPress={() => updateNotificationPrefs({ maxDistanceKm: radiusKm })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.tiny, paddingBottom: spacing.small },
  options: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.small,
    rowGap: spacing.tiny,
  },
});
