import { formatCount, getFirstName, type PublishedWalkSummary, type UserSummary } from '@sidelight/contracts';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { formatDate } from './timeFormat.ts';

/** "You", "Aiko" or "Deleted user". */
export function formatShortName(user: UserSummary, viewerId: string): string {
  if (user.id === viewerId) return 'You';
  return user.isDeleted ? user.displayName : getFirstName(user.displayName);
}

/** "Aiko", "Aiko and Jon", "Aiko, Jon and Noor" or "Aiko, Jon and 2 others"; `names` is not empty. */
export function formatNameList(names: string[]): string {
  if (names.length <= 2) return names.join(' and ');
  return `${names[0]}, ${names[1]} and ${names.length === 3 ? names[2] : `${names.length - 2} others`}`;
}

/** "today", "yesterday", "4 days ago", "3 weeks ago", "2 months ago" or "1 year ago". */
export function formatTimeSinceWalk(startAt: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, startAt);
  if (dayCount <= 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  if (dayCount < 7) return `${dayCount} days ago`;
  if (dayCount < 35) return `${formatCount(Math.floor(dayCount / 7), 'week')} ago`;
  return formatDistanceStrict(startAt, now, { addSuffix: true });
}

/** "12 Sep" within the last year, and "Sep ’24" before that. */
export function formatFirstMeeting(
  walk: Pick<PublishedWalkSummary, 'startAt' | 'startUtcOffsetMinutes'>,
  now: Date,
): string {
  const pattern = differenceInCalendarDays(now, walk.startAt) < 365 ? 'd MMM' : 'MMM ’yy';
  return formatDate(walk.startAt, pattern, walk.startUtcOffsetMinutes);
}
