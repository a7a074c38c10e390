import { StyleSheet, View } from "react-native";

import useAnnouncement from "~/hooks/useAnnouncement";
import useHasLargeText from "~/hooks/useHasLargeText";
import { radii, spacing, useTheme } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** A tinted message. `children` go below the text, for an action. */
export default function Notice({
  icon = "information-outline",
  tone = "info",
  title,
  text,
  children,
  ...props
}) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  useAnnouncement(props.role === "alert" ? text : null);
  const iconElement = <Icon name={icon} size={title ? 24 : 20} color={tone} />;
  const Container = props.onPress ? Touchable : View;

  return (
    <Container
      style={[styles.notice, { backgroundColor: colors.tones[tone].fill }]}
      {...props}
    >
      {!hasLargeText && iconElement}
      <View style={styles.content}>
        {hasLargeText && iconElement}
        {title && (
          <Text variant="rowTitle" color={tone}>
            {title}
          </Text>
        )}
        {text && (
          <Text variant="caption" color={tone}>
            {text}
          </Text>
        )}
        {children && <View style={styles.actions}>{children}</View>}
      </View>
      {props.onPress && (
        <Icon name="chevron-right" color={tone} style={styles.chevron} />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: spacing.gap,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.gap,
    borderRadius: radii.card,
  },
  content: { flex: 1, alignSelf: "center" },
  actions: {
    alignItems: "flex-start",
    gap: spacing.small,
    marginTop: spacing.small,
  },
  chevron: { alignSelf: "center" },
});
