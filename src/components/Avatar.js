import { Image } from "expo-image";
import { StyleSheet, Text, View } from "react-native";

import { fontFamilies } from "~/theme";
import { AVATAR_FILLS, AVATAR_TEXT_COLOR } from "~/theme/avatarColors";

function getFill(userId) {
  const sum = [...userId].reduce(
    (total, character) => total + character.charCodeAt(0),
    0,
  );
  return AVATAR_FILLS[sum % AVATAR_FILLS.length];
}

function getInitial(name) {
  return name.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase();
}

/** Decorative. The initial shows until the photo has loaded, and when there is none. */
export default function Avatar({ user, size = 40 }) {
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: getFill(user.id),
  };

  return (
    <View aria-hidden style={[styles.avatar, circle]}>
      <Text
        allowFontScaling={false}
        style={[styles.initial, { fontSize: size * 0.42 }]}
      >
        {getInitial(user.displayName)}
      </Text>
      {user.avatarUrl && (
        <Image
          testID="avatar-photo"
          source={{ uri: user.avatarUrl }}
          recyclingKey={user.id}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
  initial: { fontFamily: fontFamilies.semibold, color: AVATAR_TEXT_COLOR },
});
