import { estimateDurationMinutes, formatCount, type Route } from '@sidelight/contracts';
import { formatDistance, formatDuration } from '../../utils/numberFormat.ts';

/** "about 1 h 40". Rounds to 5 minutes, since the estimate is no more precise. */
export function formatEstimate(durationMinutes: number): string {
  return `about ${formatDuration(Math.max(5, Math.round(durationMinutes / 5) * 5))}`;
}

/** "3.4 km · 5 stops · about 1 h 40". */
export function formatRouteSummary({ distanceM, stops }: Route): string {
  return [
    formatDistance(distanceM),
    ...(stops.length > 0 ? [formatCount(stops.length, 'stop')] : []),
    formatEstimate(estimateDurationMinutes(distanceM, stops.length)),
  ].join(' · ');
}
