import { launchImageLibraryAsync } from "expo-image-picker";

/** Resolves with the URIs of up to `limit` images from the photo library; none if cancelled. */
export async function pickLibraryImages(limit) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  return (assets ?? []).map((asset) => asset.uri);
}
