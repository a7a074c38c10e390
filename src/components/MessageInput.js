import { StyleSheet, TextInput } from "react-native";

import { textVariants, useTheme } from "~/theme";

/** A multiline input without a frame, for a container that draws its own. */
export default function MessageInput({ style, ...props }) {
  const { colors } = useTheme();

  return (
    <TextInput
      multiline
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primary}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...textVariants.body,
    padding: 0,
    textAlignVertical: "top",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
