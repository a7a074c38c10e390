import { downscaleImage } from "~/photos/downscaleImage";
import { pickLibraryImages } from "~/photos/pickLibraryImages";

import CameraView from "./CameraView";

// The end-to-end tests add "camera" or "photos" to this list.
window.deniedPermissions = [];

async function requestPermission(name) {
  return { granted: !window.deniedPermissions.includes(name) };
}

export default {
  CameraView,
  requestCameraPermission: () => requestPermission("camera"),
  requestLibraryPermission: () => requestPermission("photos"),
  pickLibraryImages,
  // A data URI survives a reload, as a file on the phone survives a restart.
  async downscaleImage(uri, maxEdge) {
    const { base64 } = await downscaleImage(uri, maxEdge, { base64: true });
    return `data:image/jpeg;base64,${base64}`;
  },
  openFile: async (uri) => (await fetch(uri)).blob(),
};
