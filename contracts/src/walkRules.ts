import type { FieldErrors } from './api.ts';
import { HOUR_MS, MINUTE_MS } from './duration.ts';
import type { Coordinate, Point } from './geometry.ts';
import { getWalkPhase, type WalkTiming } from './walkPhase.ts';

const MIN_DURATION_MS = 30 * MINUTE_MS;
const MAX_DURATION_MS = 12 * HOUR_MS;

interface WalkCandidate {
  startAt: Date | null;
  endAt: Date | null;
  meetingPoint: Point | null;
  route: { waypoints: Coordinate[] } | null;
}

export type EditableWalkField =
  'title' | 'description' | 'cover' | 'startAt' | 'endAt' | 'capacity' | 'meetingPoint' | 'route';

export interface EditRestriction {
  code: string;
  message: string;
}

export function getTimeWindowError(startAt: Date, endAt: Date): string | null {
  const durationMs = endAt.getTime() - startAt.getTime();
  if (durationMs <= 0) return 'The end time must be after the start time.';
  if (durationMs < MIN_DURATION_MS) return 'A walk needs to last at least 30 minutes.';
  if (durationMs > MAX_DURATION_MS) return 'A walk can last at most 12 hours.';
  return null;
}

/**
 * Checks what a published walk requires; the result is empty for a valid walk. `minStartAt` is the current time when
 * the walk is being published or its `startAt` changes, and null otherwise.
 */
export function validateWalk(walk: WalkCandidate, minStartAt: Date | null): FieldErrors {
  const { startAt, endAt, meetingPoint, route } = walk;
  const timeWindowError = startAt && endAt && getTimeWindowError(startAt, endAt);

  const errors: FieldErrors = {};
  if (!startAt) errors.startAt = 'Choose a start time.';
  if (startAt && minStartAt && startAt <= minStartAt) errors.startAt = 'The start time must be in the future.';
  if (!endAt) errors.endAt = 'Choose an end time.';
  if (timeWindowError) errors.endAt = timeWindowError;
  if (!meetingPoint) errors.meetingPoint = 'Choose a meeting point.';
  if (!route || route.waypoints.length < 2) errors.route = 'Draw a route with at least 2 points.';
  return errors;
}

/** The reason why the host may not change `field`; null when they may. `confirmedCount` includes the host. */
export function getEditRestriction(
  walk: WalkTiming & { confirmedCount: number },
  field: EditableWalkField,
  now: Date,
): EditRestriction | null {
  const phase = getWalkPhase(walk, now);
  if (phase === 'cancelled') return { code: 'WALK_CANCELLED', message: 'This walk was cancelled, so it can’t change.' };
  if (phase === 'draft' || field === 'route') return null;
  if (phase === 'ended') return { code: 'WALK_ENDED', message: 'This walk has ended, so only its route can change.' };
  if (field !== 'startAt' && field !== 'endAt') return null;
  if (phase === 'live') return { code: 'TIME_LOCKED', message: 'The walk has started, so its time is fixed.' };
  if (walk.confirmedCount > 1) {
    return {
      code: 'TIME_LOCKED',
      message: 'The time is fixed once someone has a spot. To move the walk, cancel it and host it again.',
    };
  }
  return null;
}

/** The reason why a walk with `confirmedCount` members may not have `capacity` spots; null when it may. */
export function getCapacityRestriction(capacity: number, confirmedCount: number): EditRestriction | null {
  if (capacity >= confirmedCount) return null;
  return {
    code: 'CAPACITY_BELOW_CONFIRMED',
    message: `${confirmedCount} people have a spot, so the walk needs at least ${confirmedCount}.`,
  };
}
