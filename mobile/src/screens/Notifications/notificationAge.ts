import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDate, formatTime } from '../../utils/timeFormat.ts';

type AgeGroup = 'Today' | 'This week' | 'Earlier';

export function getAgeGroup(createdAt: string, now: Date): AgeGroup {
  const dayCount = differenceInCalendarDays(now, createdAt);
  if (dayCount <= 0) return 'Today';
  return dayCount < 7 ? 'This week' : 'Earlier';
}

/** "09:29", "Fri" or "12 Feb", by the age group. */
export function formatCreationTime(createdAt: string, now: Date): string {
  const ageGroup = getAgeGroup(createdAt, now);
  if (ageGroup === 'Today') return formatTime(createdAt);
  return formatDate(createdAt, ageGroup === 'This week' ? 'EEE' : 'd MMM');
}
