import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import PhotoSourceButtons from "~/containers/PhotoSourceButtons";
import { MAX_PHOTO_COUNT } from "~/lib/posts";
import { radii, spacing, useTheme } from "~/theme";
import { photoColors } from "~/theme/communityColors";

import {
  addPhotos,
  removePhoto,
  startUpload,
  useUploadsStore,
} from "./photoUploads";

function Thumbnail({ photo, number, isEditable }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isUploading = useUploadsStore((uploads) => Boolean(uploads[photo.key]));

  return (
    <View testID="compose-photo" style={styles.thumbnail}>
      <Image source={photo.uri} alt="" style={StyleSheet.absoluteFill} />
      {isUploading && (
        <ActivityIndicator
          testID="compose-photo-uploading"
          accessible
          accessibilityLabel={t("community.photos.uploading", { number })}
          color={colors.onHeader}
          style={styles.overlay}
        />
      )}
      {!isUploading && !photo.mediaId && (
        <Touchable
          role="button"
          testID="compose-photo-retry"
          aria-label={t("community.photos.retry", { number })}
          onPress={() => startUpload(photo)}
          style={[styles.overlay, styles.retry]}
        >
          <Icon name="cloud-refresh-outline" size={24} color="onHeader" />
          <Text
            variant="captionStrong"
            color="onHeader"
            maxFontSizeMultiplier={1.3}
          >
            {t("common.retry")}
          </Text>
        </Touchable>
      )}
      {isEditable && (
        <>
          <View style={styles.removeBadge} />
          <IconButton
            testID="compose-photo-remove"
            icon="close"
            label={t("community.photos.remove", { number })}
            color="onHeader"
            size={16}
            onPress={() => removePhoto(photo.key)}
            style={styles.remove}
          />
        </>
      )}
    </View>
  );
}

export default function DraftPhotos({ photos, isEditable, canAdd }) {
  const { t } = useTranslation();
  const remainingCount = MAX_PHOTO_COUNT - photos.length;

  return (
    <>
      {photos.length > 0 && (
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <Thumbnail
              key={photo.key}
              photo={photo}
              number={index + 1}
              isEditable={isEditable}
            />
          ))}
        </View>
      )}
      {remainingCount > 0 ? (
        <PhotoSourceButtons
          limit={remainingCount}
          disabled={!isEditable || !canAdd}
          onPick={addPhotos}
        />
      ) : (
        <Text variant="caption" color="secondaryText">
          {t("community.photos.full")}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: spacing.small,
  },
  thumbnail: {
    width: "48.7%",
    height: 104,
    overflow: "hidden",
    borderRadius: radii.small,
    backgroundColor: photoColors.scrim,
  },
  overlay: { flex: 1, backgroundColor: photoColors.scrim },
  retry: { alignItems: "center", justifyContent: "center" },
  removeBadge: {
    position: "absolute",
    top: 8,
    right: 8,
    width: 28,
    height: 28,
    borderRadius: radii.pill,
    backgroundColor: photoColors.scrim,
  },
  remove: { position: "absolute", top: 0, right: 0 },
});
