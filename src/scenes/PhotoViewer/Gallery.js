import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import Text from "~/components/Text";
import { spacing } from "~/theme";
import { photoColors } from "~/theme/communityColors";

import useGalleryGestures from "./useGalleryGestures";

function Slide({ photo, label, width, isCurrent, zoom }) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const { scale, offsetX, offsetY } = zoom;
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: isCurrent ? offsetX.get() : 0 },
      { translateY: isCurrent ? offsetY.get() : 0 },
      { scale: isCurrent ? scale.get() : 1 },
    ],
  }));

  return (
    <View aria-hidden={!isCurrent} style={[styles.slide, { width }]}>
      <Animated.View testID="viewer-photo" style={[styles.fill, zoomStyle]}>
        <Image
          source={photo.url}
          // The feed has cached it, so something shows at once.
          placeholder={photo.thumbnailUrl}
          placeholderContentFit="contain"
          contentFit="contain"
          // Zooming needs every pixel.
          allowDownscaling={false}
          alt={label}
          onError={() => setHasFailed(true)}
          style={styles.fill}
        />
      </Animated.View>
      {hasFailed && (
        <Text color="onHeader" style={styles.failure}>
          {t("community.photos.loadFailed")}
        </Text>
      )}
    </View>
  );
}

/** Photos side by side: swipe between them, and pinch or double-tap to zoom. */
export default function Gallery(props) {
  const { photos, index, width } = props;
  const { t } = useTranslation();
  const { gesture, stripOffset, zoom } = useGalleryGestures(props);
  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: stripOffset.get() }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View
          style={[styles.strip, { width: width * photos.length }, stripStyle]}
        >
          {photos.map((photo, photoIndex) => (
            <Slide
              key={photo.id}
              photo={photo}
              label={t("community.photos.position", {
                number: photoIndex + 1,
                total: photos.length,
              })}
              width={width}
              isCurrent={photoIndex === index}
              zoom={zoom}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Touches belong to the gestures above.
  strip: { flex: 1, flexDirection: "row", pointerEvents: "none" },
  slide: { overflow: "hidden", justifyContent: "center" },
  failure: {
    position: "absolute",
    alignSelf: "center",
    padding: spacing.gap,
    backgroundColor: photoColors.scrim,
  },
});
