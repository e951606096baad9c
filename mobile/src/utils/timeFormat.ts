import { formatTimeZoneName, MINUTE_MS, type PublishedWalkSummary } from '@sidelight/contracts';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { getDevice } from '../device/device.ts';

// Each `utcOffsetMinutes` parameter defaults to the phone's zone. Pass the walk's offset for a walk's times.

type Instant = string | Date;

export type WalkTimes = Pick<
  PublishedWalkSummary,
  'startAt' | 'endAt' | 'startUtcOffsetMinutes' | 'endUtcOffsetMinutes' | 'timeZone'
>;

type WalkStart = Pick<WalkTimes, 'startAt' | 'startUtcOffsetMinutes' | 'timeZone'>;

function getPhoneUtcOffsetMinutes(instant: Instant): number {
  return -new Date(instant).getTimezoneOffset();
}

/** A date whose UTC fields are the wall-clock time of `instant` at the offset. */
function toWallClock(instant: Instant, utcOffsetMinutes: number = getPhoneUtcOffsetMinutes(instant)): Date {
  return new Date(new Date(instant).getTime() + utcOffsetMinutes * MINUTE_MS);
}

/** The calendar day as noon in the phone's zone, which no daylight saving change moves to another day. */
function toCalendarDay(instant: Instant, utcOffsetMinutes?: number): Date {
  const wallClock = toWallClock(instant, utcOffsetMinutes);
  return new Date(wallClock.getUTCFullYear(), wallClock.getUTCMonth(), wallClock.getUTCDate(), 12);
}

/** "16:30" or "4:30 PM", by the phone's setting. */
export function formatTime(instant: Instant, utcOffsetMinutes?: number): string {
  const wallClock = toWallClock(instant, utcOffsetMinutes);
  const hours = wallClock.getUTCHours();
  const minutes = String(wallClock.getUTCMinutes()).padStart(2, '0');
  if (getDevice().system.is24HourClock()) return `${String(hours).padStart(2, '0')}:${minutes}`;
  return `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'AM' : 'PM'}`;
}

/** `pattern` is a date-fns pattern without time fields, such as `EEE d MMM`. */
export function formatDate(instant: Instant, pattern: string, utcOffsetMinutes?: number): string {
  return format(toCalendarDay(instant, utcOffsetMinutes), pattern);
}

/** "Yesterday", "Today" or "Tomorrow"; null for any other day. */
export function getRelativeDayName(instant: Instant, now: Date, utcOffsetMinutes?: number): string | null {
  const dayOffset = differenceInCalendarDays(
    toCalendarDay(instant, utcOffsetMinutes),
    toCalendarDay(now, utcOffsetMinutes),
  );
  return ['Yesterday', 'Today', 'Tomorrow'][dayOffset + 1] ?? null;
}

/** " Toronto time" when the walk's offset differs from the phone's; otherwise empty. */
export function getTimeZoneSuffix(walk: WalkStart): string {
  if (walk.startUtcOffsetMinutes === getPhoneUtcOffsetMinutes(walk.startAt)) return '';
  return ` ${formatTimeZoneName(walk.timeZone)}`;
}

/** "16:30", with the zone when it differs from the phone's. */
export function formatStartTime(walk: WalkStart): string {
  return formatTime(walk.startAt, walk.startUtcOffsetMinutes) + getTimeZoneSuffix(walk);
}

/** "18:30", with the zone when it differs from the phone's. */
export function formatEndTime(walk: WalkTimes): string {
  return formatTime(walk.endAt, walk.endUtcOffsetMinutes) + getTimeZoneSuffix(walk);
}

/** "16:30 – 18:30", with the zone when it differs from the phone's. */
export function formatTimeWindow(walk: WalkTimes): string {
  return `${formatTime(walk.startAt, walk.startUtcOffsetMinutes)} – ${formatEndTime(walk)}`;
}

/** "Today", "Fri 12 Feb", or "12 Dec 2026" in another year than that of `now`. */
export function formatDay(instant: Instant, now: Date, utcOffsetMinutes?: number): string {
  const isCurrentYear = toCalendarDay(instant, utcOffsetMinutes).getFullYear() === now.getFullYear();
  const pattern = isCurrentYear ? 'EEE d MMM' : 'd MMM yyyy';
  return getRelativeDayName(instant, now, utcOffsetMinutes) ?? formatDate(instant, pattern, utcOffsetMinutes);
}

export function formatWalkDay(walk: Pick<WalkTimes, 'startAt' | 'startUtcOffsetMinutes'>, now: Date): string {
  return formatDay(walk.startAt, now, walk.startUtcOffsetMinutes);
}
