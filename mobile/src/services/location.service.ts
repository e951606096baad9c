import { isSharingWindowOpen, isWalkMember, SECOND_MS, type Walk } from '@sidelight/contracts';
import { focusManager, QueryObserver, type QueryObserverResult } from '@tanstack/react-query';
import { emitFix, postFix } from '../api/fixes.ts';
import { queryClient } from '../api/queryClient.ts';
import { isAccessRefusal } from '../api/requestError.ts';
import { getWalkQuery } from '../api/walks.ts';
import { getDevice } from '../device/device.ts';
import { canReadPosition } from '../device/location/locationAdapter.ts';
import { applyLocationUpdate, clearLiveFixes } from '../stores/liveFixStore.ts';
import { useLocationAccessStore } from '../stores/locationAccessStore.ts';
import { useSharingStore, type Share } from '../stores/sharingStore.ts';
import { getServerTime } from '../utils/serverClock.ts';
import type { FeatureService } from './featureService.ts';
import {
  hasShareEnded,
  resetFixThrottle,
  sendPendingRemovals,
  sharePosition,
  startSharing,
  stopSharing,
  synchronizeBackgroundUpdates,
  type FixTransport,
} from './locationSharing.service.ts';
import type { AppSocket } from './socket.service.ts';

export const locationService: FeatureService = {
  start(socket) {
    let stopForegroundSharing: (() => void) | undefined;

    function restartForegroundSharing(): void {
      const { share } = useSharingStore.getState();
      stopForegroundSharing?.();
      stopForegroundSharing = share ? startForegroundSharing(share, socket) : undefined;
    }

    const unsubscribeFunctions = [
      useSharingStore.subscribe(({ share }, previous) => {
        if (share === previous.share) return;
        restartForegroundSharing();
        void sendPendingRemovals();
      }),
      useLocationAccessStore.subscribe(restartForegroundSharing),
      // The user may have changed a permission in the system settings.
      focusManager.subscribe((isFocused) => isFocused && void resumeSharing()),
    ];

    socket.on('loc:update', applyLocationUpdate);
    socket.on('connect', () => {
      resetFixThrottle();
      void sendPendingRemovals();
    });
    restartForegroundSharing();
    void resumeSharing();

    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      stopForegroundSharing?.();
      resetFixThrottle();
      clearLiveFixes();
      useLocationAccessStore.setState({ access: undefined });
    };
  },

  clearUserData: () => getDevice().location.stopBackgroundUpdates(),
};

async function resumeSharing(): Promise<void> {
  const { share } = useSharingStore.getState();
  await (share && hasShareEnded(share) ? stopSharing() : synchronizeBackgroundUpdates());
}

/** Sends positions while the UI is mounted, and follows the changes of the walk. Returns a function that stops it. */
function startForegroundSharing(share: Share, socket: AppSocket): () => void {
  // A dead connection can look open until its heartbeat fails, so the fix after a failed one goes over HTTP.
  const sendFix: FixTransport = (walkId, fix) =>
    socket.connected && useSharingStore.getState().delivery !== 'failed'
      ? emitFix(socket, walkId, fix)
      : postFix(walkId, fix);

  const stopWatching = canReadPosition(useLocationAccessStore.getState().access)
    ? getDevice().location.watchPosition((position) => void sharePosition(position, sendFix))
    : undefined;
  const deadlineTimer = setInterval(() => hasShareEnded(share) && void stopSharing(), SECOND_MS);
  const unsubscribeFromWalk = new QueryObserver(queryClient, getWalkQuery(share.walkId)).subscribe(
    (result) => void applyWalkChange(share, result),
  );

  return () => {
    stopWatching?.();
    clearInterval(deadlineTimer);
    unsubscribeFromWalk();
  };
}

async function applyWalkChange(share: Share, result: QueryObserverResult<Walk>): Promise<void> {
  const { data: walk, error, isFetching } = result;
  if (isFetching) return;
  if (isAccessRefusal(error)) return stopSharing();
  if (error || !walk || walk.status === 'draft') return;
  if (!isWalkMember(walk) || !isSharingWindowOpen(walk, getServerTime())) return stopSharing();
  if (walk.endAt !== share.endAt || walk.title !== share.walkTitle) {
    await startSharing(walk, share.isBackgroundRequested);
  }
}
