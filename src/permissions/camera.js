import { getAdapters } from "~/adapters";

/** Prompts if the system still allows it, and resolves with whether the camera may be used. */
export async function requestCameraPermission() {
  const { granted } = await getAdapters().photos.requestCameraPermission();
  return granted;
}
