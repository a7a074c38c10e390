import { useNavigation, useRoute } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Header from "~/components/Header";
import IconButton from "~/components/IconButton";
import { radii, spacing } from "~/theme";
import { photoColors } from "~/theme/communityColors";

import Gallery from "./Gallery";

/** Params: `photos`, and the `index` of the first one to show. */
export default function PhotoViewer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const { photos, index: initialIndex } = useRoute().params;
  const [index, setIndex] = useState(initialIndex);
  const [size, setSize] = useState(null);

  function renderStepButton(direction, icon, nextIndex) {
    return (
      <IconButton
        testID={`viewer-${direction}`}
        icon={icon}
        label={t(`community.photos.${direction}`)}
        color={photos[nextIndex] ? "onHeader" : "control"}
        size={32}
        disabled={!photos[nextIndex]}
        onPress={() => setIndex(nextIndex)}
      />
    );
  }

  return (
    <View
      testID="viewer-screen"
      style={[styles.screen, { paddingBottom: bottom }]}
    >
      <Header
        title={t("community.photos.position", {
          number: index + 1,
          total: photos.length,
        })}
        backIcon="close"
        color={photoColors.background}
        onBack={() => navigation.goBack()}
      />
      <View
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={styles.stage}
      >
        {size && (
          <Gallery
            photos={photos}
            index={index}
            width={size.width}
            height={size.height}
            onIndexChange={setIndex}
          />
        )}
      </View>
      <View style={styles.controls}>
        {photos.length > 1 && (
          <>
            {renderStepButton("previous", "chevron-left", index - 1)}
            {photos.map((photo, photoIndex) => (
              <View
                key={photo.id}
                style={[styles.dot, photoIndex !== index && styles.inactiveDot]}
              />
            ))}
            {renderStepButton("next", "chevron-right", index + 1)}
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: photoColors.background },
  stage: { flex: 1, overflow: "hidden" },
  controls: {
    height: 56,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.small,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: photoColors.foreground,
  },
  inactiveDot: { opacity: 0.35 },
});
