import { Camera, CameraView } from "expo-camera";
import { File } from "expo-file-system";
import { requestMediaLibraryPermissionsAsync } from "expo-image-picker";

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

export default {
  CameraView,
  requestCameraPermission: () => Camera.requestCameraPermissionsAsync(),
  requestLibraryPermission: () => requestMediaLibraryPermissionsAsync(),
  pickLibraryImages,
  downscaleImage: async (uri, maxEdge) =>
    (await downscaleImage(uri, maxEdge)).uri,
  openFile,
};
