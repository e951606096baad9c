import type { ProcessedImage } from '../../backend/src/media/imageTask.ts';
import type { MediaStorage } from '../../backend/src/media/mediaStorage.ts';

type ImageLocation = Parameters<MediaStorage['writeImage']>[1];

/** The seed uses each picture several times. This storage encodes a source file once and copies the result afterwards. */
export function createCachingMediaStorage(storage: MediaStorage): MediaStorage {
  const resultsBySourcePath = new Map<string, { location: ImageLocation; image: ProcessedImage }>();

  async function writeImage(sourcePath: string, location: ImageLocation): Promise<ProcessedImage> {
    const previousResult = resultsBySourcePath.get(sourcePath);
    if (previousResult) {
      await storage.copyImage(previousResult.location, location);
      return previousResult.image;
    }
    const image = await storage.writeImage(sourcePath, location);
    resultsBySourcePath.set(sourcePath, { location, image });
    return image;
  }

  return { ...storage, writeImage };
}
