import { ActivityIndicator, StyleSheet } from "react-native";

import useHasLargeText from "~/hooks/useHasLargeText";
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

// Names of theme colours.
const MODES = {
  filled: { content: "onPrimary", fill: "primary", border: "primary" },
  tonal: {
    content: "primary",
    fill: "primaryContainer",
    border: "primaryContainer",
  },
  outlined: { content: "primary", fill: "surface", border: "outline" },
  text: { content: "primary" },
  danger: { content: "error", fill: "surface", border: "outline" },
  disabled: { content: "secondaryText", fill: "outline", border: "outline" },
};

/** A pill button. Unlike Paper's, its label wraps, and large text takes the icon's place. */
export default function Button({
  label,
  icon,
  mode = "filled",
  isCompact = false,
  isLoading = false,
  disabled = false,
  maxFontSizeMultiplier,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { content, fill, border } = MODES[disabled ? "disabled" : mode];

  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        {
          backgroundColor: colors[fill],
          borderColor: colors[border] ?? "transparent",
        },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator size="small" color={colors[content]} />}
      {icon && !isLoading && !hasLargeText && (
        <Icon name={icon} size={18} color={content} />
      )}
      <Text
        variant={isCompact ? "label" : "rowTitle"}
        color={content}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.gap },
  label: { flexShrink: 1, textAlign: "center" },
});
