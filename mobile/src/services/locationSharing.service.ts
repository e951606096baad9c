// Used by the screens and by the background task, so nothing here may depend on mounted UI or on the session store.
import { isFixStale, type FixInput, type FixReceipt, type PublishedWalk } from '@sidelight/contracts';
import { deleteOwnFix } from '../api/fixes.ts';
import { hasErrorCode, isRefusal } from '../api/requestError.ts';
import { getDevice } from '../device/device.ts';
import { canReadPosition, type DevicePosition } from '../device/location/locationAdapter.ts';
import { refreshLocationAccess } from '../stores/locationAccessStore.ts';
import { saveSharingState, useSharingStore, type Share } from '../stores/sharingStore.ts';
import { isFixDue } from '../utils/fixThrottle.ts';
import { getServerTime } from '../utils/serverClock.ts';

const FINAL_REFUSAL_CODES = ['UNAUTHENTICATED', 'NOT_A_MEMBER', 'WALK_NOT_FOUND', 'WALK_CANCELLED', 'WALK_ENDED'];
/** About 0.1 m. Further digits would only enlarge every update that the group receives. */
const COORDINATE_DECIMAL_COUNT = 6;

export type FixTransport = (walkId: string, fix: FixInput) => Promise<FixReceipt>;

let lastSentPosition: DevicePosition | null = null;
let lastFixRequest: Promise<unknown> = Promise.resolve();

/** Replaces a share on any other walk. */
export function startSharing(walk: PublishedWalk, isBackgroundRequested: boolean): Promise<void> {
  return setShare({ walkId: walk.id, walkTitle: walk.title, endAt: walk.endAt, isBackgroundRequested });
}

export function stopSharing(): Promise<void> {
  return setShare(null);
}

export function hasShareEnded(share: Share): boolean {
  return getServerTime() >= new Date(share.endAt);
}

export function resetFixThrottle(): void {
  lastSentPosition = null;
}

/** The one throttle in front of both transports. A fix that fails is dropped, because the next one replaces it. */
export async function sharePosition(position: DevicePosition, sendFix: FixTransport): Promise<void> {
  const { share } = useSharingStore.getState();
  const fix = toFixInput(position);
  if (!share || isFixStale(fix, getServerTime()) || !isFixDue(position, lastSentPosition)) return;

  const request = sendFix(share.walkId, fix);
  lastSentPosition = position;
  lastFixRequest = request;
  const [result] = await Promise.allSettled([request]);
  if (useSharingStore.getState().share !== share) return;

  if (result.status === 'rejected') {
    await (hasErrorCode(result.reason, ...FINAL_REFUSAL_CODES)
      ? stopSharing()
      : saveSharingState({ delivery: 'failed' }));
  } else if (result.value.isAccepted) {
    await saveSharingState({ delivery: 'accepted' });
  } else {
    resetFixThrottle();
  }
}

/** Starts or stops the system's background updates to match the share and the current permissions. */
export async function synchronizeBackgroundUpdates(): Promise<void> {
  const access = await refreshLocationAccess();
  const isPermitted = canReadPosition(access) && access.background === 'granted';
  const { share } = useSharingStore.getState();
  if (isPermitted && share?.isBackgroundRequested) await startBackgroundUpdates(share);

  // The share is read again, because the user can turn sharing off while the updates are starting.
  if (!isPermitted || !useSharingStore.getState().share?.isBackgroundRequested) {
    await getDevice().location.stopBackgroundUpdates();
  }
}

/** Removes the user's avatar from the walks on which they stopped sharing. A failed request stays pending. */
export async function sendPendingRemovals(): Promise<void> {
  // The server orders a removal and a fix by their times, and the phone's estimate of its clock is not exact.
  await Promise.allSettled([lastFixRequest]);
  for (const walkId of useSharingStore.getState().pendingRemovalWalkIds) {
    const isAnswered = await deleteOwnFix(walkId).then(() => true, isRefusal);
    const { pendingRemovalWalkIds } = useSharingStore.getState();
    if (isAnswered && pendingRemovalWalkIds.includes(walkId)) {
      await saveSharingState({ pendingRemovalWalkIds: pendingRemovalWalkIds.filter((id) => id !== walkId) });
    }
  }
}

async function setShare(share: Share | null): Promise<void> {
  const previous = useSharingStore.getState();
  const removalWalkIds = new Set(previous.pendingRemovalWalkIds);
  if (previous.share) removalWalkIds.add(previous.share.walkId);
  if (share) removalWalkIds.delete(share.walkId);

  resetFixThrottle();
  await saveSharingState({ share, delivery: 'pending', pendingRemovalWalkIds: [...removalWalkIds] });
  await synchronizeBackgroundUpdates();
}

/** If the system refuses, the share continues in the foreground, and the screens say so. */
async function startBackgroundUpdates(share: Share): Promise<void> {
  try {
    await getDevice().location.startBackgroundUpdates({
      title: 'Sharing your location',
      body: `People on “${share.walkTitle}” can see you until the walk ends.`,
    });
  } catch {
    if (useSharingStore.getState().share !== share) return;
    await saveSharingState({ share: { ...share, isBackgroundRequested: false } });
  }
}

function toFixInput({ lat, lng, accuracyM, timestampMs }: DevicePosition): FixInput {
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMAL_COUNT)),
    lng: Number(lng.toFixed(COORDINATE_DECIMAL_COUNT)),
    accuracyM: Math.round(accuracyM),
    at: getServerTime(timestampMs).toISOString(),
  };
}
