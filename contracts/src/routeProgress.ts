// A loop or an out-and-back route passes the same position twice, so the nearest point of the route is not enough.
// Each candidate point costs its distance from the walker plus a penalty for its distance from the expected progress.
import { getDistanceM, type Point } from './geometry.ts';
import { projectOntoSegment, type RouteTrack, type TrackProjection } from './routeTrack.ts';

/** A position further than this from the route, or less accurate than this, has no progress. */
const MAX_ROUTE_OFFSET_M = 80;
/** The penalty approaches this limit, so that a shortcut or a wrong estimate is corrected within this distance. */
const MAX_JUMP_PENALTY_M = 150;
const HALF_PENALTY_JUMP_M = 1000;
/** Walking back is less likely than walking on, which selects the return pass after a turning point. */
const BACKWARD_JUMP_FACTOR = 3;
const MAX_BACKTRACK_M = 300;
const FINAL_SECTION_LENGTH_M = 300;

interface MeasuredPoint extends Point {
  accuracyM: number;
}

export interface RouteProgress {
  /** Distance along the route from its start. */
  distanceM: number;
  /** The largest recent `distanceM`. */
  furthestDistanceM: number;
}

export interface ProgressHints {
  /** The known progress of the walker's group. */
  groupDistanceM: number | null;
  /** The part of the walk's time window that has passed, from 0 to 1. */
  elapsedFraction: number;
}

/** The progress of a walker without earlier positions, such as a late arrival. Null away from the route. */
export function estimateProgress(track: RouteTrack, point: MeasuredPoint, hints: ProgressHints): RouteProgress | null {
  const distanceM = matchToTrack(track, point, getExpectedDistanceM(track, point, hints), 1);
  return distanceM === null ? null : { distanceM, furthestDistanceM: distanceM };
}

/** Null away from the route; the caller then keeps `previous` for the next position. */
export function advanceProgress(
  track: RouteTrack,
  point: MeasuredPoint,
  previous: RouteProgress,
): RouteProgress | null {
  const distanceM = matchToTrack(track, point, previous.furthestDistanceM, BACKWARD_JUMP_FACTOR);
  if (distanceM === null) return null;
  const furthestDistanceM = Math.min(Math.max(previous.furthestDistanceM, distanceM), distanceM + MAX_BACKTRACK_M);
  return { distanceM, furthestDistanceM };
}

export function getElapsedFraction(walk: { startAt: string | Date; endAt: string | Date }, now: Date): number {
  const startMs = new Date(walk.startAt).getTime();
  return (now.getTime() - startMs) / (new Date(walk.endAt).getTime() - startMs);
}

function getExpectedDistanceM(track: RouteTrack, point: Point, hints: ProgressHints): number {
  const { groupDistanceM, elapsedFraction } = hints;
  const isAtStart = getDistanceM(point, track.segments[0].start) <= MAX_ROUTE_OFFSET_M;
  const isGroupFinishing = groupDistanceM !== null && groupDistanceM >= track.lengthM - FINAL_SECTION_LENGTH_M;
  if (isAtStart && !isGroupFinishing) return 0;
  return groupDistanceM ?? elapsedFraction * track.lengthM;
}

function matchToTrack(
  track: RouteTrack,
  point: MeasuredPoint,
  expectedDistanceM: number,
  backwardFactor: number,
): number | null {
  if (point.accuracyM > MAX_ROUTE_OFFSET_M) return null;

  let bestProjection: TrackProjection = { distanceM: 0, offsetM: Infinity };
  let lowestCostM = Infinity;
  for (const segment of track.segments) {
    const projection = projectOntoSegment(segment, point);
    const changeM = projection.distanceM - expectedDistanceM;
    const jumpM = changeM < 0 ? -changeM * backwardFactor : changeM;
    const costM = projection.offsetM + (MAX_JUMP_PENALTY_M * jumpM) / (jumpM + HALF_PENALTY_JUMP_M);
    if (costM < lowestCostM) {
      bestProjection = projection;
      lowestCostM = costM;
    }
  }
  return bestProjection.offsetM <= MAX_ROUTE_OFFSET_M ? bestProjection.distanceM : null;
}
