import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";

import Button from "~/components/Button";
import { showErrorToast } from "~/network/errorMessages";
import { spacing } from "~/theme";
import { FLOATING_SHADOW } from "~/theme/communityColors";

/** `onShow` resolves with the result of the feed's refetch. */
export default function NewPostsPill({ count, onShow }) {
  const { t } = useTranslation();
  const [isLoading, setIsLoading] = useState(false);

  async function handlePress() {
    setIsLoading(true);
    const { error } = await onShow();
    setIsLoading(false);
    if (error) {
      showErrorToast(error);
    }
  }

  return (
    <Animated.View
      aria-live="polite"
      entering={FadeInUp.duration(200)}
      style={styles.container}
    >
      <Button
        testID="feed-new-posts"
        isCompact
        icon="arrow-up"
        label={t("community.feed.newPosts", { count })}
        isLoading={isLoading}
        maxFontSizeMultiplier={1.3}
        onPress={handlePress}
        style={styles.pill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", top: spacing.small, alignSelf: "center" },
  pill: { paddingHorizontal: spacing.medium, boxShadow: FLOATING_SHADOW },
});
