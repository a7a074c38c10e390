import { StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Snackbar } from "react-native-paper";

import useAnnouncement from "~/hooks/useAnnouncement";
import { hideToast, useToastStore } from "~/stores/toast";
import { radii } from "~/theme";

const DURATION_MS = 5000;
// Clears the tab bar and a screen's bottom input.
const BOTTOM_OFFSET = 68;

export default function Toast() {
  const { message, isVisible, toastCount } = useToastStore();
  const keyboardHeight = useKeyboardState((state) =>
    state.isVisible ? state.height : 0,
  );
  useAnnouncement(isVisible ? message : null);

  return (
    <Snackbar
      // A new key restarts the timer for each message.
      key={toastCount}
      testID="toast"
      visible={isVisible}
      accessibilityLiveRegion="none"
      duration={DURATION_MS}
      onDismiss={hideToast}
      wrapperStyle={{ bottom: BOTTOM_OFFSET + keyboardHeight }}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({ toast: { borderRadius: radii.small } });
