import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { openSettings } from "~/adapters/systemActions";
import Button from "~/components/Button";
import Notice from "~/components/Notice";
import { spacing } from "~/theme";

import CameraModal from "./CameraModal";
import usePhotoSources from "./usePhotoSources";

/** Calls `onPick` with up to `limit` `{ uri }` JPEGs of at most `maxEdge` pixels a side. */
export default function PhotoSourceButtons({
  limit,
  maxEdge = 1600,
  disabled = false,
  onPick,
}) {
  const { t } = useTranslation();
  const sources = usePhotoSources({ limit, maxEdge, onPick });
  const buttonProps = {
    isCompact: true,
    mode: "outlined",
    disabled,
    style: styles.button,
  };

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Button
          testID="photo-camera"
          icon="camera-outline"
          label={t("community.photos.camera")}
          isLoading={sources.busySource === "camera"}
          onPress={sources.openCamera}
          {...buttonProps}
        />
        <Button
          testID="photo-library"
          icon="image-multiple-outline"
          label={t("community.photos.library")}
          isLoading={sources.busySource === "library"}
          onPress={sources.openLibrary}
          {...buttonProps}
        />
      </View>
      {sources.deniedSource && (
        <Notice
          testID="photo-permission-denied"
          role="alert"
          tone="warning"
          icon="lock-outline"
          text={t(`community.photos.denied.${sources.deniedSource}`)}
        >
          <Button
            testID="photo-open-settings"
            isCompact
            mode="outlined"
            icon="cog-outline"
            label={t("common.openSettings")}
            onPress={openSettings}
          />
        </Notice>
      )}
      {sources.isCameraOpen && (
        <CameraModal
          onCapture={sources.handleCapture}
          onClose={sources.closeCamera}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.gap },
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.small },
  button: { flexGrow: 1 },
});
