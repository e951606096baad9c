import { readFile, writeFile } from 'node:fs/promises';
import { FULL_IMAGE_EDGE_PX, readExposure, type Exposure } from '@sidelight/contracts';
import readExif from 'exif-reader';
import sharp, { type Metadata, type OutputInfo, type ResizeOptions, type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { decodeHeic } from './heicDecoder.ts';
import { MAX_MEGAPIXELS, type ImageFormat, type ImageTask, type ImageTaskResult } from './imageTask.ts';

const THUMBNAIL_EDGE_PX = 480;
const THUMBHASH_EDGE_PX = 100;

/** Upright sRGB pixels. Every output is encoded from these, so no metadata of the upload can reach it. */
interface Pixels {
  data: Buffer;
  info: OutputInfo;
}

// No image is processed twice, so the operation cache would only hold memory.
sharp.cache(false);

export default async function processImage({ sourcePath, outputPaths }: ImageTask): Promise<ImageTaskResult> {
  const file = await readFile(sourcePath);
  const format = detectFormat(file);
  if (!format) return { rejection: 'UNSUPPORTED_IMAGE' };

  const metadata = await sharp(file, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(() => null);
  if (!metadata) return { rejection: 'DAMAGED_IMAGE' };
  if (format === 'heic' && metadata.compression !== 'hevc') return { rejection: 'UNSUPPORTED_IMAGE' };
  if (metadata.width * metadata.height > MAX_MEGAPIXELS[format] * 1e6) return { rejection: 'TOO_MANY_PIXELS' };

  const pixels = await decodePixels(file, format, metadata).catch(() => null);
  if (!pixels) return { rejection: 'DAMAGED_IMAGE' };

  const fullImage = openPixels(pixels).jpeg({ quality: 88, chromaSubsampling: '4:4:4' });
  const thumbnail = openPixels(pixels).resize(getResizeOptions(THUMBNAIL_EDGE_PX)).jpeg({ quality: 80 });
  await writeFile(outputPaths.full, await fullImage.toBuffer(), { flush: true });
  await writeFile(outputPaths.thumbnail, await thumbnail.toBuffer(), { flush: true });

  const { width, height } = pixels.info;
  return { width, height, thumbhash: await createThumbhash(pixels), exposure: readFileExposure(metadata) };
}

/** Reads the file's signature, so that no other format reaches one of sharp's parsers. */
function detectFormat(file: Buffer): ImageFormat | null {
  if (file.toString('hex', 0, 3) === 'ffd8ff') return 'jpeg';
  return /^ftyp(hei[cx]|hev[cx]|m[is]f1)$/.test(file.toString('latin1', 4, 12)) ? 'heic' : null;
}

async function decodePixels(file: Buffer, format: ImageFormat, metadata: Metadata): Promise<Pixels> {
  const resizeOptions = getResizeOptions(FULL_IMAGE_EDGE_PX);
  // `failOn: 'error'` rejects truncated data but accepts the harmless warnings that some cameras' files cause.
  const image =
    format === 'heic'
      ? await decodeHeic(file, metadata, resizeOptions)
      : sharp(file, { failOn: 'error' }).autoOrient().resize(resizeOptions);
  return image.toColourspace('srgb').raw().toBuffer({ resolveWithObject: true });
}

function getResizeOptions(longEdgePx: number): ResizeOptions {
  return { width: longEdgePx, height: longEdgePx, fit: 'inside', withoutEnlargement: true };
}

function openPixels({ data, info: { width, height, channels } }: Pixels): Sharp {
  return sharp(data, { raw: { width, height, channels } });
}

async function createThumbhash(pixels: Pixels): Promise<string> {
  const { data, info } = await openPixels(pixels)
    .resize(getResizeOptions(THUMBHASH_EDGE_PX))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

function readFileExposure({ exif }: Metadata): Exposure | null {
  if (!exif) return null;
  try {
    const tags = readExif(exif);
    return readExposure({ ...tags.Image, ...tags.Photo });
  } catch {
    // Malformed EXIF data does not make the image unusable.
    return null;
  }
}
