import { StyleSheet, View } from "react-native";
import { TextInput } from "react-native-paper";

import useAnnouncement from "~/hooks/useAnnouncement";
import { radii, spacing, useTheme } from "~/theme";

import Text from "./Text";

/** A labelled input. `errorText` replaces `helperText` below it. */
export default function TextField({ label, errorText, helperText, ...props }) {
  const { colors } = useTheme();
  const message = errorText || helperText;
  useAnnouncement(errorText);

  return (
    <View style={styles.field}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(errorText)}
        outlineColor={colors.control}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors.surface }}
        // Paper's field has a fixed height, which clips its label above this size.
        maxFontSizeMultiplier={1.4}
        {...props}
      />
      {message ? (
        <Text
          variant="caption"
          color={errorText ? "error" : "secondaryText"}
          style={styles.message}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.tiny },
  outline: { borderRadius: radii.small },
  message: { paddingHorizontal: spacing.tiny },
});
