import { formatDate, getRelativeDayName, type WalkTimes } from '../../utils/timeFormat.ts';

/** "Tomorrow" or "Saturday". */
export function formatDayName({ startAt, startUtcOffsetMinutes }: WalkTimes, now: Date): string {
  return getRelativeDayName(startAt, now, startUtcOffsetMinutes) ?? formatDate(startAt, 'EEEE', startUtcOffsetMinutes);
}

/** "6 March", or "6 March 2028" in another year than that of `now`. */
export function formatLongDate({ startAt, startUtcOffsetMinutes }: WalkTimes, now: Date): string {
  const isCurrentYear = formatDate(startAt, 'yyyy', startUtcOffsetMinutes) === formatDate(now, 'yyyy');
  return formatDate(startAt, isCurrentYear ? 'd MMMM' : 'd MMMM yyyy', startUtcOffsetMinutes);
}
