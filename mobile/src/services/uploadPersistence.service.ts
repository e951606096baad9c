import AsyncStorage from '@react-native-async-storage/async-storage';
import { pickImages } from '../api/imageUpload.ts';
import { getDevice } from '../device/device.ts';
import { enqueueUploads, useUploadStore, type PhotoUpload } from '../stores/uploadStore.ts';

const UPLOADS_KEY = 'photoUploads';
const PICKER_WALK_ID_KEY = 'photoPickerWalkId';

/** Android can destroy the app while the picker is open, so `walkId` is stored until the picker returns. */
export async function pickAlbumPhotos(walkId: string, maxCount: number): Promise<void> {
  await AsyncStorage.setItem(PICKER_WALK_ID_KEY, walkId);
  enqueueUploads(walkId, await pickImages(maxCount));
  await AsyncStorage.removeItem(PICKER_WALK_ID_KEY);
}

/** Restores the uploads of the previous launch and stores each change. Returns a function that stops. */
export function startUploadPersistence(): () => void {
  let isStopped = false;

  async function restoreUploads(): Promise<void> {
    const storedUploads = JSON.parse((await AsyncStorage.getItem(UPLOADS_KEY)) ?? '[]') as PhotoUpload[];
    const pickerWalkId = await AsyncStorage.getItem(PICKER_WALK_ID_KEY);
    const recoveredPhotos = await getDevice().photos.recoverSelection();
    if (isStopped) return;

    useUploadStore.setState(({ uploads }) => ({ uploads: [...storedUploads, ...uploads] }));
    if (pickerWalkId) enqueueUploads(pickerWalkId, recoveredPhotos);
    await AsyncStorage.removeItem(PICKER_WALK_ID_KEY);
  }

  void restoreUploads();
  const unsubscribe = useUploadStore.subscribe(({ uploads }) => {
    void AsyncStorage.setItem(UPLOADS_KEY, JSON.stringify(uploads));
  });

  return () => {
    isStopped = true;
    unsubscribe();
    useUploadStore.setState({ uploads: [] });
  };
}

export function deleteStoredUploads(): Promise<void> {
  return AsyncStorage.multiRemove([UPLOADS_KEY, PICKER_WALK_ID_KEY]);
}
