import { SHARING_LEAD_TIME_MS, type PublishedWalk } from '@sidelight/contracts';
import { formatDay, formatTime, getRelativeDayName, getTimeZoneSuffix } from '../../utils/timeFormat.ts';

/** "Opens today at 16:00" or "Opens Fri 12 Feb at 16:00". */
export function formatOpeningTime(walk: PublishedWalk, now: Date): string {
  const opensAt = new Date(Date.parse(walk.startAt) - SHARING_LEAD_TIME_MS);
  const offsetMinutes = walk.startUtcOffsetMinutes;
  const day = getRelativeDayName(opensAt, now, offsetMinutes)?.toLowerCase() ?? formatDay(opensAt, now, offsetMinutes);
  return `Opens ${day} at ${formatTime(opensAt, offsetMinutes)}${getTimeZoneSuffix(walk)}`;
}
