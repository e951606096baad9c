import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createEndedWalk } from '../support/factories.ts';
import { readImageFixture } from '../support/imageFixtures.ts';
import { createPhoto, listMediaFiles, postPhoto } from '../support/photoFactories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createSolidImage, measureQuadrantError } from './imageInspection.ts';

const server = setUpTestServer();

const JPEG = readImageFixture('quadrants.jpg');
const HEIC = readImageFixture('quadrants.heic');
const MAX_COMPRESSION_ERROR = 6;
const EXIF_TAGS = {
  IFD0: { Make: 'Canon', Model: 'Canon EOS R5' },
  IFD2: { FNumber: '28/10', ISOSpeedRatings: '800' },
  IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '57/1 42/1 16/1' },
};

async function uploadFile(file: Buffer) {
  const { host, walk } = await createEndedWalk(server);
  const photo = await createPhoto(host, walk, { file });
  return { photo, full: (await host.get(photo.url)).body, thumbnail: (await host.get(photo.thumbnailUrl)).body };
}

function padFile(file: Buffer, byteCount: number): Buffer {
  return Buffer.concat([file], byteCount);
}

/** Overwrites the dimensions in the JPEG's frame header. */
function setDeclaredSize(jpeg: Buffer, edgePx: number): Buffer {
  const copy = Buffer.from(jpeg);
  const frameOffset = copy.indexOf(Buffer.from([0xff, 0xc0]));
  copy.writeUInt16BE(edgePx, frameOffset + 5);
  copy.writeUInt16BE(edgePx, frameOffset + 7);
  return copy;
}

describe('an accepted file', () => {
  it.each([
    'quadrants.jpg',
    'quadrants.heic',
    'rotated-gps.heic',
    'mirrored.heic',
    'display-p3.heic',
    'second-image-primary.heic',
  ])('serves %s upright in sRGB', async (fileName) => {
    const { full } = await uploadFile(readImageFixture(fileName));

    expect(await measureQuadrantError(full)).toBeLessThan(MAX_COMPRESSION_ERROR);
  });

  it.each([
    ['orientation 2', sharp(JPEG).flop().withMetadata({ orientation: 2 })],
    ['orientation 3', sharp(JPEG).rotate(180).withMetadata({ orientation: 3 })],
    ['orientation 6', sharp(JPEG).rotate(270).withMetadata({ orientation: 6 })],
    ['orientation 8', sharp(JPEG).rotate(90).withMetadata({ orientation: 8 })],
    ['a Display P3 profile', sharp(JPEG).withIccProfile('p3')],
    ['progressive scans', sharp(JPEG).jpeg({ progressive: true })],
  ])('serves a JPEG with %s upright in sRGB', async (_description, image) => {
    const { full } = await uploadFile(await image.toBuffer());

    expect(await measureQuadrantError(full)).toBeLessThan(MAX_COMPRESSION_ERROR);
  });

  it.each(['b-w', 'cmyk'])('converts the colour space %s to sRGB', async (colorSpace) => {
    const { full } = await uploadFile(await sharp(JPEG).toColourspace(colorSpace).toBuffer());

    expect(await sharp(full).metadata()).toMatchObject({ space: 'srgb', channels: 3 });
  });

  it.each([
    [4000, 3000, 3072, 2304],
    [3000, 4000, 2304, 3072],
    [800, 600, 800, 600],
    [12_288, 4, 3072, 1],
    [1, 1, 1, 1],
  ])('turns %i × %i px into %i × %i px', async (sourceWidth, sourceHeight, width, height) => {
    const { photo, full } = await uploadFile(await createSolidImage(sourceWidth, sourceHeight).jpeg().toBuffer());

    expect(photo).toMatchObject({ width, height });
    expect(await sharp(full).metadata()).toMatchObject({ width, height });
  });

  it('has a thumbnail of 480 px', async () => {
    const { thumbnail } = await uploadFile(await createSolidImage(1200, 800).jpeg().toBuffer());

    expect(await sharp(thumbnail).metadata()).toMatchObject({ format: 'jpeg', width: 480, height: 320 });
  });

  it.each([
    ['JPEG', () => sharp(JPEG).withExif(EXIF_TAGS).withIccProfile('p3').toBuffer()],
    ['HEIC', () => readImageFixture('rotated-gps.heic')],
  ])('serves a %s with GPS coordinates without metadata', async (_format, createFile) => {
    const { full, thumbnail } = await uploadFile(await createFile());

    for (const image of [full, thumbnail]) {
      const { exif, icc, iptc, xmp } = await sharp(image).metadata();
      expect([exif, icc, iptc, xmp]).toEqual([undefined, undefined, undefined, undefined]);
    }
  });

  it('reads the exposure data of a JPEG', async () => {
    const { photo } = await uploadFile(await sharp(JPEG).withExif(EXIF_TAGS).toBuffer());

    expect(photo.exposure).toEqual({ camera: 'Canon EOS R5', fNumber: 2.8, iso: 800 });
  });

  it('reads the exposure data of a HEIC', async () => {
    const { photo } = await uploadFile(readImageFixture('rotated-gps.heic'));

    expect(photo.exposure).toEqual({
      camera: 'Fujifilm X100V',
      focalLengthMm: 23,
      fNumber: 2,
      exposureTimeS: 0.004,
      iso: 400,
    });
  });

  it.each([
    ['a file of exactly 25 MB', padFile(JPEG, 25 * 1024 * 1024)],
    ['a HEIC with a trailer, as in a motion photo', Buffer.concat([HEIC, Buffer.from('MotionPhoto_Data')])],
    [
      'a JPEG with stray bytes before its end marker',
      Buffer.concat([JPEG.subarray(0, -2), Buffer.alloc(64, 1), JPEG.subarray(-2)]),
    ],
  ])('can be %s', async (_description, file) => {
    const { photo } = await uploadFile(file);

    expect(photo).toMatchObject({ width: 192, height: 128 });
  });
});

describe.each([
  ['an empty file', () => Buffer.alloc(0), 415, 'UNSUPPORTED_IMAGE'],
  ['a text file', () => Buffer.from('not an image'), 415, 'UNSUPPORTED_IMAGE'],
  ['an SVG', () => Buffer.from('<svg width="9" height="9"/>'), 415, 'UNSUPPORTED_IMAGE'],
  ['a PNG', () => sharp(JPEG).png().toBuffer(), 415, 'UNSUPPORTED_IMAGE'],
  ['an AVIF', () => sharp(JPEG).avif({ effort: 0 }).toBuffer(), 415, 'UNSUPPORTED_IMAGE'],
  ['a JPEG cut in its header', () => JPEG.subarray(0, 40), 422, 'DAMAGED_IMAGE'],
  ['a JPEG cut in its image data', () => JPEG.subarray(0, -150), 422, 'DAMAGED_IMAGE'],
  ['a HEIC cut in its header', () => HEIC.subarray(0, 100), 422, 'DAMAGED_IMAGE'],
  ['a HEIC cut in its image data', () => HEIC.subarray(0, -10), 422, 'DAMAGED_IMAGE'],
  ['a JPEG of 900 megapixels', () => setDeclaredSize(JPEG, 30_000), 413, 'TOO_MANY_PIXELS'],
  ['a file one byte over 25 MB', () => padFile(JPEG, 25 * 1024 * 1024 + 1), 413, 'FILE_TOO_LARGE'],
])('%s', (_description, createFile, status, code) => {
  it(`is rejected with ${code}`, async () => {
    const { host, walk } = await createEndedWalk(server);

    const response = await postPhoto(host, walk, { file: await createFile() });

    expect([response.status, response.body.code]).toEqual([status, code]);
  });

  it('leaves no file on disk', async () => {
    const { host, walk } = await createEndedWalk(server);
    const previousFiles = await listMediaFiles(server);

    await postPhoto(host, walk, { file: await createFile() });

    expect(await listMediaFiles(server)).toEqual(previousFiles);
  });
});
