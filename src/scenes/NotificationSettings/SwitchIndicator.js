import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { radii, useTheme } from "~/theme";

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** Draws the state of a row that is itself the switch. */
export default function SwitchIndicator({ isOn, disabled }) {
  const { colors } = useTheme();
  const isActive = isOn && !disabled;
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));

  return (
    <View
      style={[
        styles.track,
        disabled && styles.disabled,
        { backgroundColor: isActive ? colors.primary : colors.control },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isActive ? colors.onPrimary : colors.surface },
          thumbPosition,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.4 },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
