import { Camera, CameraView } from "expo-camera";
import { File } from "expo-file-system";
import { requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { Platform } from "react-native";

import { downscaleImage } from "~/photos/downscaleImage";
import { pickLibraryImages } from "~/photos/pickLibraryImages";

/** expo/fetch rejects `{ uri, name, type }` form parts, and accepts expo-file-system's `File`. */
async function openFile(uri) {
  const file = new File(uri);
  if (!file.exists) {
    throw new Error("The system removed the photo from the cache directory");
  }
  return file;
}

/** Android's photo picker needs no permission, and the manifest declares none to request. */
async function requestLibraryPermission() {
  return Platform.OS === "android"
    ? { granted: true }
    : requestMediaLibraryPermissionsAsync();
}

export default {
  CameraView,
  requestCameraPermission: () => Camera.requestCameraPermissionsAsync(),
  requestLibraryPermission,
  pickLibraryImages,
  downscaleImage: async (uri, maxEdge) =>
    (await downscaleImage(uri, maxEdge)).uri,
  openFile,
};
