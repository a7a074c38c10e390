import { getAdapters } from "~/adapters";

/** Prompts if the system still allows it. Access to a selection of photos counts as granted. */
export async function requestPhotosPermission() {
  const { granted } = await getAdapters().photos.requestLibraryPermission();
  return granted;
}
