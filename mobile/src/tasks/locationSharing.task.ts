import { postFix } from '../api/fixes.ts';
import { getDevice, registerDevice, type Device } from '../device/device.ts';
import type { DevicePosition } from '../device/location/locationAdapter.ts';
import { hasShareEnded, sharePosition, stopSharing } from '../services/locationSharing.service.ts';
import { loadSharingState, useSharingStore } from '../stores/sharingStore.ts';

/** Also registers `device`, because a headless launch never mounts `App`. */
export function defineLocationTask(device: Device): void {
  registerDevice(device);
  device.location.defineBackgroundTask(handleBackgroundPositions);
}

/** Reads all that it needs from storage and posts over HTTP: a headless launch has no session and no socket. */
async function handleBackgroundPositions(positions: DevicePosition[]): Promise<void> {
  const isStateLoaded = await loadSharingState();
  const [tokenResult] = await Promise.allSettled([getDevice().tokenStorage.readToken()]);
  // Storage and the keychain are unreadable between a restart and the first unlock, which is no reason to stop.
  if (!isStateLoaded) return;
  const { share } = useSharingStore.getState();
  if (!share) return getDevice().location.stopBackgroundUpdates();
  if (hasShareEnded(share)) return stopSharing();
  if (tokenResult.status === 'rejected') return;
  const token = tokenResult.value;
  if (token === null) return stopSharing();
  if (positions.length === 0) return;

  const [newestPosition] = [...positions].sort((first, second) => second.timestampMs - first.timestampMs);
  await sharePosition(newestPosition, (walkId, fix) => postFix(walkId, fix, token));
}
