import { StyleSheet, View } from "react-native";

import Text from "~/components/Text";
import useEarthquakeFormat from "~/hooks/useEarthquakeFormat";
import { getMagnitudeTone } from "~/lib/earthquakes";
import { fontFamilies, radii, spacing, useTheme } from "~/theme";

export default function MagnitudeBadge({ earthquake, isLarge = false }) {
  const { colors } = useTheme();
  const { formatMagnitude, formatTitle } = useEarthquakeFormat();
  const tone = getMagnitudeTone(earthquake.magnitude);

  return (
    <View
      style={[
        styles.badge,
        isLarge && styles.large,
        { backgroundColor: colors.tones[tone].fill },
      ]}
    >
      <Text
        aria-label={formatTitle(earthquake)}
        variant={isLarge ? "headline" : "figure"}
        color={tone}
        maxFontSizeMultiplier={1.5}
        style={styles.value}
      >
        {formatMagnitude(earthquake)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 48,
    minHeight: 48,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.small,
    borderRadius: radii.small,
  },
  large: { minWidth: 76, minHeight: 76, borderRadius: radii.card },
  value: { fontFamily: fontFamilies.bold },
});
