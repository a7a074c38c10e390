import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getAdapters } from "~/adapters";
import IconButton from "~/components/IconButton";
import Touchable from "~/components/Touchable";
import { showToast } from "~/stores/toast";
import { radii, spacing } from "~/theme";
import { photoColors } from "~/theme/communityColors";

export default function CameraModal({ onCapture, onClose }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { CameraView } = getAdapters().photos;
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [isFacingBack, setIsFacingBack] = useState(true);

  function handleFailure() {
    onClose();
    showToast(t("community.photos.cameraFailed"));
  }

  function handleShutter() {
    setIsCapturing(true);
    cameraRef.current
      .takePictureAsync()
      .then(({ uri }) => onCapture(uri), handleFailure);
  }

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
        <CameraView
          ref={cameraRef}
          facing={isFacingBack ? "back" : "front"}
          onCameraReady={() => setIsReady(true)}
          onMountError={handleFailure}
          style={styles.preview}
        />
        <View style={styles.controls}>
          <IconButton
            testID="camera-close"
            icon="close"
            label={t("common.close")}
            color="onHeader"
            size={28}
            onPress={onClose}
          />
          <Touchable
            role="button"
            testID="camera-shutter"
            aria-label={t("community.photos.shutter")}
            disabled={!isReady || isCapturing}
            onPress={handleShutter}
            style={styles.shutterRing}
          >
            <View style={styles.shutter} />
          </Touchable>
          <IconButton
            icon="camera-flip-outline"
            label={t("community.photos.flip")}
            color="onHeader"
            size={28}
            onPress={() => setIsFacingBack(!isFacingBack)}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: photoColors.background },
  preview: { flex: 1 },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-around",
    paddingVertical: spacing.large,
  },
  shutterRing: {
    padding: spacing.tiny,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: photoColors.foreground,
  },
  shutter: {
    width: 60,
    height: 60,
    borderRadius: radii.pill,
    backgroundColor: photoColors.foreground,
  },
});
