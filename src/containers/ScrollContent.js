import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import useBottomInset from "~/hooks/useBottomInset";
import useRefreshControl from "~/hooks/useRefreshControl";
import { spacing } from "~/theme";

const KEYBOARD_CLEARANCE = 96;

/** A padded column of cards that keeps the focused input above the keyboard. */
export default function ScrollContent({ onRefresh, contentStyle, ...props }) {
  const paddingBottom = spacing.medium + useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.gap, padding: spacing.medium },
});
