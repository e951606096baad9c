import {
  getDistanceM,
  HOUR_MS,
  isFixStale,
  MINUTE_MS,
  SECOND_MS,
  type LocationFix,
  type Point,
  type PublishedWalk,
  type UserSummary,
} from '@sidelight/contracts';
import type { FixesByUserId } from '../../stores/liveFixStore.ts';
import { formatDistance } from '../../utils/numberFormat.ts';

/** Ages change in steps of this size, because each change redraws a marker's bitmap. */
export const AGE_STEP_MS = 5 * SECOND_MS;
/** Positions closer than this cannot be told apart by a phone's GPS in a city. */
export const NEARBY_DISTANCE_M = 25;
const MAX_PRECISE_ACCURACY_M = 200;
/** Rows are sorted by distance in steps of this size, so that GPS noise rarely reorders them. */
const SORT_STEP_M = 50;

/** The position of the person who looks at the map, whether or not they share it. */
export interface ViewerPosition extends Point {
  accuracyM: number;
  progressM: number | null;
}

/** Another member of the walk, as seen by the viewer. */
export interface Walker {
  user: UserSummary;
  isHost: boolean;
  /** Null for a member who is not sharing. */
  fix: LocationFix | null;
  /** Rounded down to `AGE_STEP_MS`, or to whole minutes from one minute on. */
  ageMs: number;
  isStale: boolean;
  /** In a straight line. Null without both positions. */
  distanceM: number | null;
  /** Such as "120 m ahead" or "next to you". Null without both positions. */
  distanceText: string | null;
}

/** The other members: the host first, then fresh, stale and absent positions, each nearest first. */
export function getWalkers(
  walk: Pick<PublishedWalk, 'members' | 'hostId'>,
  fixes: FixesByUserId,
  viewer: { id: string; position: ViewerPosition | null },
  now: Date,
): Walker[] {
  function toWalker(user: UserSummary): Walker {
    const fix = fixes.get(user.id) ?? null;
    return {
      user,
      isHost: user.id === walk.hostId,
      fix,
      ageMs: fix ? getRoundedAgeMs(fix, now) : 0,
      isStale: fix !== null && isFixStale(fix, now),
      distanceM: fix && viewer.position && getDistanceM(fix, viewer.position),
      distanceText: fix && viewer.position && describeDistance(fix, viewer.position),
    };
  }

  return walk.members
    .filter((user) => user.id !== viewer.id)
    .map(toWalker)
    .sort((first, second) => getSortRank(first) - getSortRank(second) || getSortStep(first) - getSortStep(second));
}

/** "now", "25 s", "4 min" or "2 h". */
export function formatFixAge(ageMs: number): string {
  if (ageMs < AGE_STEP_MS) return 'now';
  if (ageMs < MINUTE_MS) return `${Math.floor(ageMs / SECOND_MS)} s`;
  return ageMs < HOUR_MS ? `${Math.floor(ageMs / MINUTE_MS)} min` : `${Math.floor(ageMs / HOUR_MS)} h`;
}

/** "just now" or "25 s ago". */
export function formatLastSeen(ageMs: number): string {
  return ageMs < AGE_STEP_MS ? 'just now' : `${formatFixAge(ageMs)} ago`;
}

function getRoundedAgeMs(fix: LocationFix, now: Date): number {
  const ageMs = Math.max(0, now.getTime() - Date.parse(fix.at));
  return ageMs - (ageMs % (ageMs < MINUTE_MS ? AGE_STEP_MS : MINUTE_MS));
}

function describeDistance(fix: LocationFix, viewerPosition: ViewerPosition): string {
  const distanceM = getDistanceM(fix, viewerPosition);
  const accuracyM = Math.max(fix.accuracyM, viewerPosition.accuracyM);
  if (accuracyM > MAX_PRECISE_ACCURACY_M) return `within ${formatDistance(distanceM + accuracyM)}`;
  if (distanceM < NEARBY_DISTANCE_M) return 'next to you';

  const leadM =
    fix.progressM === null || viewerPosition.progressM === null ? 0 : fix.progressM - viewerPosition.progressM;
  if (Math.abs(leadM) < NEARBY_DISTANCE_M) return `${formatDistance(distanceM)} away`;
  return `${formatDistance(distanceM)} ${leadM > 0 ? 'ahead' : 'behind'}`;
}

function getSortRank({ isHost, fix, isStale }: Walker): number {
  if (isHost) return 0;
  if (!fix) return 3;
  return isStale ? 2 : 1;
}

function getSortStep({ distanceM }: Walker): number {
  return Math.floor((distanceM ?? 0) / SORT_STEP_M);
}
