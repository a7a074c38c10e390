import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const JPEG_QUALITY = 0.8;

/** Saves the image at `uri` as a JPEG whose longer edge is at most `maxEdge` pixels. */
export async function downscaleImage(uri, maxEdge, saveOptions) {
  const context = ImageManipulator.manipulate(uri);
  // Measured after decoding, which applies the EXIF orientation.
  const original = await context.renderAsync();
  const { width, height } = original;
  original.release();
  if (Math.max(width, height) > maxEdge) {
    context.resize(width > height ? { width: maxEdge } : { height: maxEdge });
  }

  const image = await context.renderAsync();
  try {
    return await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      ...saveOptions,
    });
  } finally {
    image.release();
    context.release();
  }
}
