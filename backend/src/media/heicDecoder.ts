import { crc32, deflateSync } from 'node:zlib';
import sharp, { type Metadata, type ResizeOptions, type Sharp } from 'sharp';

const BOX_HEADER_BYTES = 8;
/** The PNG signature and the IHDR chunk, which must come first. */
const PNG_HEADER_BYTES = 33;

/**
 * Decodes the primary image with WebAssembly, since prebuilt sharp has no HEVC decoder. The decoder applies the
 * container's rotation, so the EXIF orientation must not be applied again.
 */
export async function decodeHeic(file: Buffer, metadata: Metadata, resizeOptions: ResizeOptions): Promise<Sharp> {
  assertMediaDataComplete(file);
  // Imported on demand, so that a worker that only receives JPEG files does not compile the decoder.
  const { default: decode } = await import('heic-decode');
  const images = await decode.all({ buffer: file });
  try {
    const { data, width, height } = await images[metadata.pagePrimary ?? 0].decode();
    const image = sharp(data, { raw: { width, height, channels: 4 } })
      .flatten()
      .resize(resizeOptions);
    if (!metadata.icc) return image;

    // The decoder ignores the ICC profile, and sharp cannot assign one to raw pixels, so a PNG carries both.
    const png = await image.png({ compressionLevel: 0 }).toBuffer();
    return sharp(insertIccProfile(png, metadata.icc), { failOn: 'none' });
  } finally {
    images.dispose();
  }
}

/** The decoder reports no error for a truncated file; it fills the missing tiles with green. */
function assertMediaDataComplete(file: Buffer): void {
  let offset = 0;
  while (offset + BOX_HEADER_BYTES <= file.length) {
    const boxSize = readBoxSize(file, offset);
    // A size of 0 extends the box to the end of the file.
    if (boxSize < BOX_HEADER_BYTES) return;
    const boxType = file.toString('latin1', offset + 4, offset + BOX_HEADER_BYTES);
    offset += boxSize;
    if (boxType === 'mdat' && offset > file.length) {
      throw new Error(`The mdat box ends at byte ${offset}, but the file has ${file.length} bytes`);
    }
  }
}

/** A 32-bit size of 1 means that a 64-bit size follows the box type. */
function readBoxSize(file: Buffer, offset: number): number {
  const size = file.readUInt32BE(offset);
  return size === 1 ? Number(file.readBigUInt64BE(offset + BOX_HEADER_BYTES)) : size;
}

function insertIccProfile(png: Buffer, iccProfile: Buffer): Buffer {
  // The chunk data is a profile name, NUL, compression method 0 and the compressed profile.
  const data = Buffer.concat([Buffer.from('icc\0\0'), deflateSync(iccProfile)]);
  const typeAndData = Buffer.concat([Buffer.from('iCCP'), data]);
  const chunk = Buffer.concat([encodeUInt32(data.length), typeAndData, encodeUInt32(crc32(typeAndData))]);
  return Buffer.concat([png.subarray(0, PNG_HEADER_BYTES), chunk, png.subarray(PNG_HEADER_BYTES)]);
}

function encodeUInt32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}
