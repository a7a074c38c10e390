import { StyleSheet, View } from "react-native";

import { radii, useTheme } from "~/theme";

import Icon from "./Icon";

/** Stands where a member's Avatar would, for content that the assistant wrote. */
export default function AssistantAvatar({ size = 40 }) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: colors.primary },
      ]}
    >
      <Icon name="creation" size={size / 2} color="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
