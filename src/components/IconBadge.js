import { StyleSheet, View } from "react-native";

import { radii, useTheme } from "~/theme";

import Icon from "./Icon";

export default function IconBadge({ icon, tone = "info" }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: colors.tones[tone].fill }]}>
      <Icon name={icon} size={22} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.small,
  },
});
