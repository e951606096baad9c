import { FULL_IMAGE_EDGE_PX } from '@sidelight/contracts';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.92;

/** Saves a JPEG copy of at most `FULL_IMAGE_EDGE_PX` on its long edge, and returns its URI. */
export async function resizePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let originalImage: ImageRef | undefined;
  let resizedImage: ImageRef | undefined;
  try {
    // The size comes from the decoded image, because the picker's can be 0 or precede the EXIF rotation.
    originalImage = await context.renderAsync();
    const { width, height } = originalImage;
    if (Math.max(width, height) > FULL_IMAGE_EDGE_PX) {
      // With one dimension, `resize` keeps the aspect ratio.
      const size = width >= height ? { width: FULL_IMAGE_EDGE_PX } : { height: FULL_IMAGE_EDGE_PX };
      resizedImage = await context.resize(size).renderAsync();
    }
    const result = await (resizedImage ?? originalImage).saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return result.uri;
  } finally {
    resizedImage?.release();
    originalImage?.release();
    context.release();
  }
}
