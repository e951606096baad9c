import { waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { sendRequest } from '../../src/api/client.ts';
import { RequestError } from '../../src/api/requestError.ts';
import { registerDevice } from '../../src/device/device.ts';
import { albumService, pickAlbumPhotos } from '../../src/services/album.service.ts';
import { useToastStore } from '../../src/stores/toastStore.ts';
import { retryUpload, useUploadProgressStore, useUploadStore } from '../../src/stores/uploadStore.ts';
import { clearUserStores, loadUserStores } from '../../src/stores/userStores.ts';
import { createFakePhotos } from '../support/fakePhotos.ts';

jest.mock('../../src/api/client.ts', () => ({ sendRequest: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));

const NETWORK_ERROR = new RequestError(null, { code: 'SERVER_UNREACHABLE', message: 'No connection.' });
const STORED_PHOTO = { id: 'photo-1', walkId: 'walk-1' };

let photos;
let requests;
let stopService;

const getErrorMessages = () => useUploadStore.getState().uploads.map(({ errorMessage }) => errorMessage);
const getClientId = (request) => request.config.data.get('clientId');

async function restartService() {
  stopService?.();
  await loadUserStores();
  stopService = albumService.start({ on: jest.fn() });
}

async function waitForRequest(index: number) {
  await waitFor(() => expect(requests.length).toBeGreaterThan(index));
  return requests[index];
}

function addPhotos(...selection) {
  photos.selectPhotos(selection);
  return pickAlbumPhotos('walk-1', 10);
}

beforeEach(async () => {
  photos = createFakePhotos();
  requests = [];
  registerDevice({ photos });
  sendRequest.mockImplementation(
    (config) => new Promise((resolve, reject) => requests.push({ config, resolve, reject })),
  );
  await restartService();
});

afterEach(() => {
  stopService();
  clearUserStores();
  jest.useRealTimers();
  jest.clearAllMocks();
});

it('sends one photo at a time', async () => {
  await addPhotos({}, {}, {});

  (await waitForRequest(0)).resolve(STORED_PHOTO);

  await waitForRequest(1);
  expect(requests).toHaveLength(2);
});

it('sends the picker’s exposure data', async () => {
  await addPhotos({ exposure: { iso: 400 } });

  expect((await waitForRequest(0)).config.data.get('exposure')).toBe('{"iso":400}');
});

it('publishes the progress of the request', async () => {
  await addPhotos({});

  (await waitForRequest(0)).config.onUploadProgress({ progress: 0.64 });

  expect(useUploadProgressStore.getState().progress).toBe(0.64);
});

it('continues with the next photo after a failure', async () => {
  await addPhotos({}, {});

  (await waitForRequest(0)).reject(NETWORK_ERROR);

  await waitForRequest(1);
  expect(getErrorMessages()).toEqual(['No connection.', null]);
});

it('repeats the clientId on a retry', async () => {
  await addPhotos({});
  (await waitForRequest(0)).reject(NETWORK_ERROR);
  await waitFor(() => expect(getErrorMessages()).toEqual(['No connection.']));

  retryUpload(useUploadStore.getState().uploads[0]);

  expect(getClientId(await waitForRequest(1))).toBe(getClientId(requests[0]));
});

it('retries a 429 response without reporting a failure', async () => {
  await addPhotos({});

  (await waitForRequest(0)).reject(new RequestError(429, { code: 'IMAGE_QUEUE_FULL', message: 'Busy.' }, 1));

  await waitForRequest(1);
  expect(getErrorMessages()).toEqual([null]);
});

it.each([
  [44, false],
  [45, true],
])('after %i s without progress, the request’s aborted flag is %s', async (idleS, expectedIsAborted) => {
  jest.useFakeTimers();
  await addPhotos({});
  const { config } = await waitForRequest(0);
  jest.advanceTimersByTime(30_000);
  config.onUploadProgress({ progress: 0.1 });

  jest.advanceTimersByTime(idleS * 1000);

  expect(config.signal.aborted).toBe(expectedIsAborted);
});

it('names the cause when the system has deleted the picked file', async () => {
  photos.selectPhotos([{}]);
  photos.evictFiles();

  await pickAlbumPhotos('walk-1', 10);

  await waitFor(() => expect(getErrorMessages()).toEqual(['We couldn’t read that photo. Pick it again.']));
});

it('shows a toast when the picker fails', async () => {
  photos.pickPhotos.mockRejectedValueOnce(new Error('Cannot load representation'));

  await pickAlbumPhotos('walk-1', 10);

  expect(useToastStore.getState().toast.message).toMatch(/^We couldn’t open that selection/);
});

it('resumes an interrupted upload at the next launch', async () => {
  await addPhotos({});
  await waitForRequest(0);

  await restartService();

  expect(getClientId(await waitForRequest(1))).toBe(getClientId(requests[0]));
});

it('uploads a selection that outlived the app on Android', async () => {
  photos.pickPhotos.mockReturnValueOnce(new Promise(() => undefined));
  void pickAlbumPhotos('walk-2', 10);
  await waitFor(() => expect(photos.pickPhotos).toHaveBeenCalled());
  photos.recoverSelection.mockResolvedValueOnce([photos.createPickedPhoto()]);

  await restartService();

  expect((await waitForRequest(0)).config.url).toBe('/walks/walk-2/photos');
});

describe('on sign-out', () => {
  it('aborts the request in progress', async () => {
    await addPhotos({});
    const { config } = await waitForRequest(0);

    stopService();

    expect(config.signal.aborted).toBe(true);
  });

  it('leaves no upload for the next user', async () => {
    await addPhotos({}, {});
    stopService();

    clearUserStores();

    await restartService();
    expect(useUploadStore.getState().uploads).toEqual([]);
  });

  it('discards the selection of a picker that was still open', async () => {
    const selection = addPhotos({});

    clearUserStores();

    await selection;
    expect(useUploadStore.getState().uploads).toEqual([]);
  });

  it.each(['clearMemoryCache', 'clearDiskCache'])('calls Image.%s', async (methodName) => {
    await albumService.clearUserData();

    expect(Image[methodName]).toHaveBeenCalled();
  });
});
