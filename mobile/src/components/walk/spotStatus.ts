import { formatCount, getRemainingCapacity, getWalkPhase, type WalkSummary } from '@sidelight/contracts';
import type { ColorName } from '../../config/theme.ts';
import type { IconName } from '../Icon.tsx';

/** What a walk's phase and the user's participation mean together. */
export const SPOT_STATUSES = {
  draft: { label: 'Draft', icon: 'create', color: 'bodyText' },
  cancelled: { label: 'Cancelled', icon: 'close-circle', color: 'danger' },
  hosting: { label: 'Hosting', icon: 'flag', color: 'bodyText' },
  hosted: { label: 'Hosted', icon: 'flag', color: 'bodyText' },
  open: { label: 'Open', icon: 'add-circle', color: 'primaryTint' },
  full: { label: 'Full', icon: 'people', color: 'secondaryText' },
  closed: { label: 'Requests closed', icon: 'lock-closed', color: 'secondaryText' },
  requested: { label: 'Requested', icon: 'time', color: 'primaryTint' },
  waitlisted: { label: 'Waitlisted', icon: 'hourglass', color: 'warning' },
  confirmed: { label: 'Confirmed', icon: 'checkmark-circle', color: 'success' },
  declined: { label: 'Declined', icon: 'remove-circle', color: 'secondaryText' },
  attended: { label: 'Attended', icon: 'checkmark-done', color: 'success' },
  unanswered: { label: 'Never answered', icon: 'time', color: 'secondaryText' },
  waitlistExpired: { label: 'No spot opened', icon: 'hourglass', color: 'secondaryText' },
  ended: { label: 'Ended', icon: 'moon', color: 'secondaryText' },
} satisfies Record<string, { label: string; icon: IconName; color: ColorName }>;

export type SpotStatus = keyof typeof SPOT_STATUSES;

export function getSpotStatus(walk: WalkSummary, userId: string, now: Date): SpotStatus {
  const phase = getWalkPhase(walk, now);
  const state = walk.participation?.state;
  if (phase === 'draft' || phase === 'cancelled') return phase;
  if (walk.hostId === userId) return phase === 'ended' ? 'hosted' : 'hosting';
  if (state === 'declined') return 'declined';

  if (phase === 'ended') {
    if (state === 'requested') return 'unanswered';
    if (state === 'waitlisted') return 'waitlistExpired';
    return walk.participation?.checkedIn ? 'attended' : 'ended';
  }

  if (state !== undefined && state !== 'withdrawn') return state;
  if (phase === 'live') return 'closed';
  return getRemainingCapacity(walk) === 0 ? 'full' : 'open';
}

/** "4 spots left" or "Full". */
export function formatRemainingCapacity(remainingCapacity: number): string {
  return remainingCapacity === 0 ? 'Full' : `${formatCount(remainingCapacity, 'spot')} left`;
}
