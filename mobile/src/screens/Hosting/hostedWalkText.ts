import {
  formatCount,
  getRemainingCapacity,
  getWalkPhase,
  validateWalk,
  type DraftWalkSummary,
  type WalkSummary,
} from '@sidelight/contracts';
import type { IconName } from '../../components/Icon.tsx';
import type { ColorName } from '../../config/theme.ts';
import type { AttendeeTab } from '../../navigation/routes.ts';
import { formatTimeWindow, formatWalkDay, type WalkTimes } from '../../utils/timeFormat.ts';

interface HostedWalkStatus {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function formatHostedWalkSubtitle(walk: WalkSummary, now: Date): string {
  if (!hasTimes(walk)) return 'No date yet';
  const hasEnded = getWalkPhase(walk, now) === 'ended';
  return `${formatWalkDay(walk, now)} · ${hasEnded ? formatCount(walk.confirmedCount, 'walker') : formatTimeWindow(walk)}`;
}

export function getHostedWalkStatus(walk: WalkSummary, now: Date): HostedWalkStatus {
  if (walk.status === 'draft') {
    const nextStep = getNextDraftStep(walk, now);
    return nextStep
      ? { icon: 'create-outline', label: nextStep, color: 'warning' }
      : { icon: 'checkmark-circle', label: 'Ready to publish', color: 'success' };
  }
  if (walk.status === 'cancelled') return { icon: 'close-circle', label: 'Cancelled', color: 'danger' };
  if (getWalkPhase(walk, now) === 'ended') {
    return { icon: 'images', label: walk.photoCount > 0 ? formatCount(walk.photoCount, 'photo') : 'No photos yet' };
  }
  return { icon: 'people', label: `${walk.confirmedCount} of ${walk.capacity}` };
}

/** The people whom the host can decide on before the walk, and the tab of Attendees that lists them. */
export function getPendingReview(walk: WalkSummary, now: Date): { label: string; tab: AttendeeTab } | null {
  if (getWalkPhase(walk, now) !== 'upcoming') return null;
  if (walk.requestCount > 0) return { label: formatCount(walk.requestCount, 'request'), tab: 'requested' };

  const remainingCapacity = getRemainingCapacity(walk);
  if (walk.waitlistCount === 0 || remainingCapacity === 0) return null;
  return { label: `${walk.waitlistCount} waiting, ${formatCount(remainingCapacity, 'spot')} free`, tab: 'waitlisted' };
}

function hasTimes(walk: WalkSummary): walk is WalkSummary & WalkTimes {
  return walk.startAt !== null && walk.endAt !== null;
}

function getNextDraftStep(draft: DraftWalkSummary, now: Date): string | null {
  const errors = validateWalk(
    {
      startAt: draft.startAt === null ? null : new Date(draft.startAt),
      endAt: draft.endAt === null ? null : new Date(draft.endAt),
      meetingPoint: draft.meetingPoint,
      // A summary has no waypoints, but its outline is empty unless the route has two.
      route: { waypoints: draft.routeOutline },
    },
    now,
  );
  if (errors.startAt || errors.endAt) return hasTimes(draft) ? 'Pick a new time to publish' : 'Add a time to publish';
  if (errors.meetingPoint) return 'Add a meeting point';
  return errors.route ? 'Add a route to publish' : null;
}
