import { getElapsedFraction, getGroupProgressM, isFixStale, type PublishedWalk } from '@sidelight/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useFixSnapshot } from '../../api/fixes.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { useWalkFixes } from '../../stores/liveFixStore.ts';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import { describeHost, getGuidance, type Guidance } from './guidance.ts';
import { useViewerPosition } from './useViewerPosition.ts';
import { AGE_STEP_MS, getWalkers, type ViewerPosition, type Walker } from './walkers.ts';

export interface LiveWalk {
  walk: PublishedWalk;
  now: Date;
  viewerPosition: ViewerPosition | null;
  walkers: Walker[];
  /** How many of `walkers` have a position. */
  sharerCount: number;
  guidance: Guidance;
  hostText: string;
  snapshotQuery: UseQueryResult<null>;
}

/** What the Live Map and its card show. For a member, while the sharing window is open. */
export function useLiveWalk(walk: PublishedWalk): LiveWalk {
  const viewerId = useCurrentUser().id;
  const now = useCurrentTime(AGE_STEP_MS);
  const snapshotQuery = useFixSnapshot(walk.id);
  const fixes = useWalkFixes(walk.id);

  const ownFix = fixes.get(viewerId);
  const freshOwnFix = ownFix && !isFixStale(ownFix, now) ? ownFix : null;
  const groupProgressM = getGroupProgressM([...fixes.values()], walk.hostId, now);
  const trackedPosition = useViewerPosition(walk.route.geometry, {
    // The server has followed a sharing viewer while their phone was locked.
    groupDistanceM: freshOwnFix?.progressM ?? groupProgressM,
    elapsedFraction: getElapsedFraction(walk, now),
  });
  const viewerPosition = trackedPosition ?? freshOwnFix;
  const walkers = getWalkers(walk, fixes, { id: viewerId, position: viewerPosition }, now);

  return {
    walk,
    now,
    viewerPosition,
    walkers,
    sharerCount: walkers.filter(({ fix }) => fix !== null).length,
    guidance: getGuidance(walk, viewerPosition, groupProgressM, now),
    hostText: snapshotQuery.isPending ? 'Finding the group…' : describeHost(walkers, viewerId === walk.hostId),
    snapshotQuery,
  };
}
