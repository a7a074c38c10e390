import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { spacing } from "~/theme";

/** A pulsing column of placeholders, which a screen reader announces as one loading indicator. */
export default function SkeletonGroup({ children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      testID="skeleton"
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.group, pulse]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.gap } });
