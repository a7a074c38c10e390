import { StyleSheet, View } from "react-native";

import { spacing } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";

/** On the right goes `trailing`, an element, or else the `caption` text. */
export default function CardHeader({ icon, title, caption, trailing }) {
  return (
    <View style={styles.header}>
      <View style={styles.heading}>
        <Icon name={icon} size={18} />
        <Text
          role="heading"
          variant="label"
          color="primary"
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      {trailing ??
        (caption ? (
          <Text variant="caption" color="secondaryText">
            {caption}
          </Text>
        ) : null)}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.small,
    rowGap: spacing.tiny,
  },
  heading: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.small,
  },
  title: { flexShrink: 1 },
});
