import { StyleSheet, View } from "react-native";

import { radii, spacing, useTheme } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";

export default function Pill({ label, icon, tone = "info", style, testID }) {
  const { colors } = useTheme();

  return (
    <View
      testID={testID}
      style={[styles.pill, { backgroundColor: colors.tones[tone].fill }, style]}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.tiny,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.small,
  },
  label: { flexShrink: 1 },
});
