import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Avatar from "~/components/Avatar";
import Icon from "~/components/Icon";
import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import useDateFormat from "~/hooks/useDateFormat";
import useHasLargeText from "~/hooks/useHasLargeText";
import useNow from "~/hooks/useNow";
import usePosition from "~/hooks/usePosition";
import { getDistanceMeters } from "~/lib/geo";
import { HOUR_MS, MINUTE_MS } from "~/lib/time";
import { MIN_TOUCH_SIZE, spacing } from "~/theme";

function formatPostDistance(t, position, post) {
  if (!position || post.lat === null) {
    return null;
  }
  // A post's coordinates are rounded to about 1 km.
  const kilometers = Math.round(getDistanceMeters(position, post) / 1000);
  return kilometers === 0
    ? t("community.post.veryClose")
    : t("community.post.distance", { kilometers });
}

function formatTimeLeft(t, timeLeftMs) {
  return timeLeftMs < HOUR_MS
    ? t("community.post.minutesLeft", {
        count: Math.ceil(timeLeftMs / MINUTE_MS),
      })
    : t("community.post.hoursLeft", {
        count: Math.round(timeLeftMs / HOUR_MS),
      });
}

export default function PostHeader({ post, onOpenMenu }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const position = usePosition();
  const hasLargeText = useHasLargeText();
  const { formatAge } = useDateFormat();
  const timeLeftMs = Date.parse(post.expiresAt) - useNow();
  const timeLeft = formatTimeLeft(t, timeLeftMs);
  const timeLeftColor = timeLeftMs < HOUR_MS ? "high" : "secondaryText";
  const details = [
    post.place,
    formatPostDistance(t, position, post),
    formatAge(post.createdAt),
  ]
    .filter(Boolean)
    // The line breaks between details, not inside one.
    .map((detail) => detail.replaceAll(" ", "\u00a0"))
    .join("\u00a0· ");
  const countdown = (
    <View style={styles.countdown}>
      <Icon name="timer-sand" size={14} color={timeLeftColor} />
      <Text variant="caption" color={timeLeftColor}>
        {timeLeft}
      </Text>
    </View>
  );

  return (
    <View>
      <Touchable
        role="button"
        testID="post-author"
        aria-label={`${post.author.displayName}. ${details}. ${t("community.post.expiresIn", { timeLeft })}`}
        accessibilityHint={t("community.post.profileHint")}
        onPress={() => navigation.navigate("Profile", { id: post.author.id })}
        style={styles.author}
      >
        {!hasLargeText && <Avatar user={post.author} />}
        <View style={styles.lines}>
          <View style={styles.nameLine}>
            <Text
              variant="rowTitle"
              numberOfLines={hasLargeText ? undefined : 1}
              style={styles.name}
            >
              {post.author.displayName}
            </Text>
            {!hasLargeText && countdown}
          </View>
          <Text variant="caption" color="secondaryText">
            {details}
          </Text>
          {hasLargeText && countdown}
        </View>
      </Touchable>
      <IconButton
        testID="post-menu"
        icon="dots-horizontal"
        label={t("community.post.options")}
        color="secondaryText"
        size={22}
        onPress={onOpenMenu}
        style={styles.menu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  author: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
  },
  lines: { flex: 1 },
  // Only this line makes room for the menu button: the details run below it.
  nameLine: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.tiny,
    marginRight: spacing.huge - spacing.tiny,
  },
  name: { flex: 1 },
  countdown: { flexDirection: "row", alignItems: "center", gap: 2 },
  menu: { position: "absolute", top: -9, right: -spacing.gap },
});
