import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { getAdapters } from "~/adapters";
import { requestCameraPermission } from "~/permissions/camera";
import { requestPhotosPermission } from "~/permissions/photos";
import { showToast } from "~/stores/toast";

/** A source is `camera` or `library`. */
export default function usePhotoSources({ limit, maxEdge, onPick }) {
  const { t } = useTranslation();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [busySource, setBusySource] = useState(null);
  const [deniedSource, setDeniedSource] = useState(null);

  async function runSource(source, action) {
    setBusySource(source);
    try {
      await action();
    } catch {
      showToast(t("errors.photo_unreadable"));
    }
    setBusySource(null);
  }

  async function deliverPhotos(uris) {
    // Some Android pickers ignore the selection limit.
    if (uris.length > limit) {
      showToast(t("community.photos.overLimit", { count: limit }));
    }
    const photos = [];
    // One at a time: a decoded camera photo takes about 50 MB.
    for (const uri of uris.slice(0, limit)) {
      try {
        photos.push({
          uri: await getAdapters().photos.downscaleImage(uri, maxEdge),
        });
      } catch {
        showToast(t("errors.photo_unreadable"));
      }
    }
    if (photos.length > 0) {
      onPick(photos);
    }
  }

  function openCamera() {
    return runSource("camera", async () => {
      Keyboard.dismiss();
      const isGranted = await requestCameraPermission();
      setDeniedSource(isGranted ? null : "camera");
      setIsCameraOpen(isGranted);
    });
  }

  function openLibrary() {
    return runSource("library", async () => {
      const isGranted = await requestPhotosPermission();
      setDeniedSource(isGranted ? null : "library");
      if (isGranted) {
        await deliverPhotos(
          await getAdapters().photos.pickLibraryImages(limit),
        );
      }
    });
  }

  function handleCapture(uri) {
    setIsCameraOpen(false);
    return runSource("camera", () => deliverPhotos([uri]));
  }

  return {
    isCameraOpen,
    busySource,
    deniedSource,
    openCamera,
    openLibrary,
    handleCapture,
    closeCamera: () => setIsCameraOpen(false),
  };
}
