import { useEffect, useImperativeHandle } from "react";

import { getAdapters } from "~/adapters";

function CameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: "file:///camera.jpg" }),
  }));
  useEffect(() => {
    onCameraReady();
  }, [onCameraReady]);
  return null;
}

/** Installs a photos adapter whose library picker returns `libraryUris`, and returns it. */
export function installFakePhotos({
  libraryUris = ["file:///library.jpg"],
  isGranted = true,
} = {}) {
  const requestPermission = async () => ({ granted: isGranted });
  getAdapters().photos = {
    CameraView,
    requestCameraPermission: requestPermission,
    requestLibraryPermission: requestPermission,
    pickLibraryImages: async () => libraryUris,
    downscaleImage: jest.fn(async (uri, maxEdge) => `${uri}?edge=${maxEdge}`),
    openFile: jest.fn(async () => new Blob(["jpeg"], { type: "image/jpeg" })),
  };
  return getAdapters().photos;
}
