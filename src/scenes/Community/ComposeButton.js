import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import Button from "~/components/Button";
import { useToastStore } from "~/stores/toast";
import { radii, spacing } from "~/theme";
import { FLOATING_SHADOW } from "~/theme/communityColors";

export const FAB_HEIGHT = 56;
const TOAST_CLEARANCE = 68;

/** The floating action button. It rises above a toast, which would otherwise cover it. */
export default function ComposeButton({ onPress }) {
  const { t } = useTranslation();
  const offset = useToastStore(({ isVisible }) =>
    isVisible ? -TOAST_CLEARANCE : 0,
  );
  const liftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(offset, { duration: 150 }) }],
  }));

  return (
    <Animated.View style={[styles.container, liftStyle]}>
      <Button
        testID="compose-fab"
        icon="pencil"
        label={t("community.feed.compose")}
        maxFontSizeMultiplier={1.3}
        onPress={onPress}
        style={styles.button}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    right: spacing.medium,
    bottom: spacing.medium,
  },
  button: {
    minHeight: FAB_HEIGHT,
    paddingHorizontal: 20,
    borderRadius: radii.card,
    boxShadow: FLOATING_SHADOW,
  },
});
