import type { Exposure } from '@sidelight/contracts';
import type { ImageSize } from './mediaUrl.ts';

export type ImageFormat = 'jpeg' | 'heic';

/** A JPEG shrinks while it is decoded; a HEIC is decoded at full size, at about 15 bytes per pixel. */
export const MAX_MEGAPIXELS: Record<ImageFormat, number> = { jpeg: 120, heic: 65 };

export interface ImageTask {
  sourcePath: string;
  outputPaths: Record<ImageSize, string>;
}

export interface ProcessedImage {
  /** Pixel size of the full-size output. */
  width: number;
  height: number;
  thumbhash: string;
  exposure: Exposure | null;
}

export type ImageRejection = 'UNSUPPORTED_IMAGE' | 'DAMAGED_IMAGE' | 'TOO_MANY_PIXELS';

/** A rejection is returned instead of thrown, because an error loses its class between threads. */
export type ImageTaskResult = ProcessedImage | { rejection: ImageRejection };
