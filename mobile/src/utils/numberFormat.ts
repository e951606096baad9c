import { formatCount } from '@sidelight/contracts';

/** "3.4", for a layout that shows the unit separately. */
export function formatKilometers(distanceM: number): string {
  const distanceKm = distanceM / 1000;
  return distanceKm < 100 ? distanceKm.toFixed(1) : Math.round(distanceKm).toLocaleString('en-GB');
}

/** "240 m" or "3.4 km". */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  return roundedM < 1000 ? `${roundedM} m` : `${formatKilometers(distanceM)} km`;
}

/** "45 min", "2 hours" or "1 h 40". */
export function formatDuration(durationMinutes: number): string {
  const hours = Math.floor(durationMinutes / 60);
  const minutes = durationMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? formatCount(hours, 'hour') : `${hours} h ${String(minutes).padStart(2, '0')}`;
}

/** "1st", "12th" or "22nd". Hermes has no `Intl.PluralRules`. */
export function formatOrdinal(position: number): string {
  const isTeen = position % 100 >= 11 && position % 100 <= 13;
  const suffix = isTeen ? 'th' : (['th', 'st', 'nd', 'rd'][position % 10] ?? 'th');
  return `${position}${suffix}`;
}
