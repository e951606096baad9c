import { tzOffset } from '@date-fns/tz';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { DAY_MS, MINUTE_MS, parseLocalTime, toLocalTime, type LocalTime, type Point } from '@sidelight/contracts';

const WEEK_MS = 7 * DAY_MS;
const UTC_OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;

export function getTimeZone({ lat, lng }: Point): string {
  return lookUpTimeZone(lat, lng);
}

/** The canonical spelling of an IANA zone name; null for an unknown one. */
export function findCanonicalTimeZone(timeZone: string): string | null {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

export function getUtcOffsetMinutes(instant: Date, timeZone: string): number {
  return tzOffset(timeZone, instant);
}

export function getLocalTime(instant: Date, timeZone: string): LocalTime {
  return toLocalTime(instant, getUtcOffsetMinutes(instant, timeZone));
}

/**
 * Converts an ISO time to an instant; a time without an offset is read in `timeZone`. A local time that a clock change
 * repeats is its first occurrence, and one that a clock change skips moves forward by the length of the gap.
 */
export function toInstant(time: string, timeZone: string): Date {
  if (UTC_OFFSET_PATTERN.test(time)) return new Date(time);

  const wallClockMs = parseLocalTime(time).getTime();
  const applyOffset = (offsetMinutes: number): Date => new Date(wallClockMs - offsetMinutes * MINUTE_MS);
  const previousDayOffset = getUtcOffsetMinutes(new Date(wallClockMs - DAY_MS), timeZone);
  const nextDayOffset = getUtcOffsetMinutes(new Date(wallClockMs + DAY_MS), timeZone);
  const matchingOffset = [previousDayOffset, nextDayOffset].find(
    (offsetMinutes) => getUtcOffsetMinutes(applyOffset(offsetMinutes), timeZone) === offsetMinutes,
  );
  return applyOffset(matchingOffset ?? previousDayOffset);
}

/** The first instant after both `instant` and `now` that has the weekday and local time of `instant`. */
export function getNextWeeklyOccurrence(instant: Date, timeZone: string, now: Date): Date {
  const wallClockMs = parseLocalTime(getLocalTime(instant, timeZone)).getTime();
  const addWeeks = (weekCount: number): Date =>
    toInstant(toLocalTime(new Date(wallClockMs + weekCount * WEEK_MS), 0), timeZone);

  let weekCount = Math.max(1, Math.floor((now.getTime() - instant.getTime()) / WEEK_MS));
  while (addWeeks(weekCount) <= now) weekCount += 1;
  return addWeeks(weekCount);
}
