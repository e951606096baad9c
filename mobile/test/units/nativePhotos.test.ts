import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { nativePhotos } from '../../src/device/photos/nativePhotos.ts';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn(), getPendingResultAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PHOTO = { uri: 'file:///cache/original.heic', exposure: null };

function mockDecodedImage(width: number, height: number) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///cache/resized.jpg' });
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn().mockReturnThis(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

describe('pickPhotos', () => {
  it('asks for an ordered, limited selection with EXIF data', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    await nativePhotos.pickPhotos(7);

    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 7, orderedSelection: true, exif: true }),
    );
  });

  it('rejects a limit of 0, which the picker reads as unlimited', async () => {
    await expect(nativePhotos.pickPhotos(0)).rejects.toThrow('maxCount must be positive, got 0');
  });

  it('returns no photo when the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativePhotos.pickPhotos(1)).toEqual([]);
  });

  it.each([
    ['iOS', [400]],
    ['Android', 400],
  ])('keeps only the exposure from the EXIF data of %s', async (_platform, ISOSpeedRatings) => {
    const exif = { Make: 'FUJIFILM', Model: 'X100V', ISOSpeedRatings, GPSLatitude: 57.7 };
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PHOTO.uri, exif }] });

    expect(await nativePhotos.pickPhotos(1)).toEqual([
      { uri: PHOTO.uri, exposure: { camera: 'Fujifilm X100V', iso: 400 } },
    ]);
  });
});

it.each([
  [{ canceled: false, assets: [{ uri: PHOTO.uri }] }, [PHOTO]],
  [{ code: 'ERR_FAILED', message: 'Failed' }, []],
  [null, []],
])('recovers the pending result %j', async (pendingResult, expectedPhotos) => {
  getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await nativePhotos.recoverSelection()).toEqual(expectedPhotos);
});

describe('createUploadBody', () => {
  it.each([
    [6000, 4000, [[{ width: 3072 }]]],
    [4000, 6000, [[{ height: 3072 }]]],
    [3072, 2048, []],
  ])('shrinks only a long edge over 3,072 px, for %i × %i px', async (width, height, expectedCalls) => {
    const { context } = mockDecodedImage(width, height);

    await nativePhotos.createUploadBody(PHOTO);

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  it('encodes a small photo as JPEG too', async () => {
    const { image } = mockDecodedImage(800, 600);

    await nativePhotos.createUploadBody(PHOTO);

    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.92 });
  });

  it('releases the native memory when saving fails', async () => {
    const { context, image } = mockDecodedImage(800, 600);
    image.saveAsync.mockRejectedValue(new Error('Disk full'));

    await expect(nativePhotos.createUploadBody(PHOTO)).rejects.toThrow('Disk full');

    expect([context.release.mock.calls.length, image.release.mock.calls.length]).toEqual([1, 1]);
  });

  it('appends a file part with the three keys that Android requires', async () => {
    mockDecodedImage(800, 600);
    const append = jest.spyOn(FormData.prototype, 'append');

    await nativePhotos.createUploadBody(PHOTO);

    expect(append).toHaveBeenCalledWith('file', {
      uri: 'file:///cache/resized.jpg',
      name: 'photo.jpg',
      type: 'image/jpeg',
    });
  });

  it('selects the XMLHttpRequest adapter', async () => {
    mockDecodedImage(800, 600);

    expect((await nativePhotos.createUploadBody(PHOTO)).adapter).toBe('xhr');
  });
});
