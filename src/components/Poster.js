import { Image } from "expo-image";
import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from "react-native-svg";

import { fontFamilies, spacing } from "~/theme";
import { posterPalettes } from "~/theme/posterColors";

import Text from "./Text";

// Skylines on a 100 by 150 grid.
const RIDGES = [
  "M0 92 22 66l14 15 20-31 24 33 20-14v81H0Z",
  "M0 84q25-20 50-4t50-8v78H0Z",
  "M0 90 18 78l16 6 22-24h8l18 22 18 6v62H0Z",
];
const FOREGROUND = "M0 100q30-14 55-6t45-4v60H0Z";

function computeChecksum(text) {
  return Array.from(text).reduce((sum, item) => sum + item.codePointAt(0), 0);
}

function DrawnPoster({ movieId }) {
  const checksum = computeChecksum(movieId);
  const { sky, disc, ground } =
    posterPalettes[checksum % posterPalettes.length];
  const gradientId = useId();

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 150"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={0.65}>
          <Stop offset={0} stopColor={sky[0]} />
          <Stop offset={1} stopColor={sky[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={100} height={150} fill={`url(#${gradientId})`} />
      <Circle
        cx={28 + (checksum % 4) * 15}
        cy={34 + (checksum % 3) * 10}
        r={11 + (checksum % 5) * 2}
        fill={disc}
      />
      <Path d={RIDGES[checksum % RIDGES.length]} fill={ground} opacity={0.6} />
      <Path d={FOREGROUND} fill={ground} />
    </Svg>
  );
}

/** A film's poster over a drawn one, which shows while it loads, or if it is missing or fails. */
export default function Poster({ movieId, title, url, style }) {
  return (
    <View aria-hidden style={[styles.poster, style]}>
      <DrawnPoster movieId={movieId} />
      <Text
        color="onHeader"
        numberOfLines={3}
        allowFontScaling={false}
        style={styles.title}
      >
        {title}
      </Text>
      {url ? (
        <Image source={url} transition={150} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: {
    aspectRatio: 2 / 3,
    overflow: "hidden",
    borderRadius: spacing.small,
  },
  title: {
    position: "absolute",
    right: 6,
    bottom: spacing.small,
    left: 6,
    fontFamily: fontFamilies.bold,
    fontSize: 10,
    lineHeight: 12,
    textAlign: "center",
    textTransform: "uppercase",
  },
});
