import { copyFile, mkdir, rm } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { createImagePool } from './imagePool.ts';
import type { ProcessedImage } from './imageTask.ts';
import { IMAGE_SIZES, type ImageSize } from './mediaUrl.ts';

/** Each has its own directory, so the route that serves covers and avatars cannot reach an album photo. */
const IMAGE_VISIBILITIES = ['public', 'members'] as const;
export type ImageVisibility = (typeof IMAGE_VISIBILITIES)[number];

interface ImageLocation {
  fileId: string;
  visibility: ImageVisibility;
}

export interface MediaStorage {
  /** Holds each upload while its request lasts. */
  spoolDirectory: string;
  getImagePath: (location: ImageLocation, size: ImageSize) => string;
  /** Writes every size of the JPEG or HEIC file at `sourcePath`. Rejects with an `ApiError` for an unusable file. */
  writeImage: (sourcePath: string, location: ImageLocation) => Promise<ProcessedImage>;
  copyImage: (source: ImageLocation, destination: ImageLocation) => Promise<void>;
  deleteImage: (fileId: string) => Promise<void>;
  close: () => Promise<void>;
}

export async function createMediaStorage(mediaDirectory: string): Promise<MediaStorage> {
  const spoolDirectory = resolve(mediaDirectory, 'spool');
  // Any file in it belongs to a request that ended with the previous process.
  await rm(spoolDirectory, { recursive: true, force: true });
  await mkdir(spoolDirectory, { recursive: true });
  const imagePool = createImagePool();

  // The first two characters of `fileId` distribute the files over 256 directories.
  function getImagePath({ fileId, visibility }: ImageLocation, size: ImageSize): string {
    return resolve(mediaDirectory, visibility, fileId.slice(0, 2), `${fileId}-${size}.jpg`);
  }

  async function writeImage(sourcePath: string, location: ImageLocation): Promise<ProcessedImage> {
    const outputPaths = { full: getImagePath(location, 'full'), thumbnail: getImagePath(location, 'thumbnail') };
    await mkdir(dirname(outputPaths.full), { recursive: true });
    return imagePool.processImage({ sourcePath, outputPaths });
  }

  async function copyImage(source: ImageLocation, destination: ImageLocation): Promise<void> {
    await mkdir(dirname(getImagePath(destination, 'full')), { recursive: true });
    for (const size of IMAGE_SIZES) await copyFile(getImagePath(source, size), getImagePath(destination, size));
  }

  async function deleteImage(fileId: string): Promise<void> {
    const paths = IMAGE_VISIBILITIES.flatMap((visibility) =>
      IMAGE_SIZES.map((size) => getImagePath({ fileId, visibility }, size)),
    );
    await Promise.all(paths.map((path) => rm(path, { force: true })));
  }

  return { spoolDirectory, getImagePath, writeImage, copyImage, deleteImage, close: imagePool.close };
}
