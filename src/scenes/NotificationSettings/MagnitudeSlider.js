import Slider from "@react-native-community/slider";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Pill from "~/components/Pill";
import Text from "~/components/Text";
import useNumberFormat from "~/hooks/useNumberFormat";
import { getMagnitudeTone } from "~/lib/earthquakes";
import {
  updateNotificationPrefs,
  useNotificationSettingsStore,
} from "~/stores/notificationSettings";
import { MIN_TOUCH_SIZE, spacing, useTheme } from "~/theme";

const MIN_MAGNITUDE = 3;
const MAX_MAGNITUDE = 8;
const MAGNITUDE_STEP = 0.5;

export default function MagnitudeSlider({ disabled }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useNumberFormat();
  const magnitude = useNotificationSettingsStore(
    (state) => state.prefs.minMagnitude,
  );
  // The slider moves its own thumb; a changing `value` would fight the drag.
  const [initialMagnitude] = useState(magnitude);
  const label = t("notifications.settings.minMagnitude");
  const color = disabled ? colors.control : colors.primary;

  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Pill
          testID="notification-magnitude-value"
          label={formatNumber(magnitude, 1)}
          tone={disabled ? "neutral" : getMagnitudeTone(magnitude)}
        />
      </View>
      <Slider
        testID="notification-magnitude"
        accessibilityLabel={label}
        accessibilityValue={{ text: formatNumber(magnitude, 1) }}
        disabled={disabled}
        minimumValue={MIN_MAGNITUDE}
        maximumValue={MAX_MAGNITUDE}
        step={MAGNITUDE_STEP}
        value={initialMagnitude}
        tapToSeek
        // A screen reader changes the value without starting or completing a slide.
        onValueChange={(minMagnitude) =>
          updateNotificationPrefs({ minMagnitude })
        }
        minimumTrackTintColor={color}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={color}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.tiny },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.small },
  label: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
});
