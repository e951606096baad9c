import { DAY_MS, HOUR_MS, MINUTE_MS, type Exposure } from '@sidelight/contracts';
import { formatDate, type WalkTimes } from '../../utils/timeFormat.ts';

/** Cameras show shorter shutter times as fractions. */
const MIN_DECIMAL_SHUTTER_TIME_S = 0.3;

const AGE_UNITS = [
  { name: 'y', durationMs: 365 * DAY_MS },
  { name: 'wk', durationMs: 7 * DAY_MS },
  { name: 'd', durationMs: DAY_MS },
  { name: 'h', durationMs: HOUR_MS },
  { name: 'min', durationMs: MINUTE_MS },
];

/** "Sat 16 January", with the year when it is not that of `now`. */
export function formatRecapDate({ startAt, startUtcOffsetMinutes }: WalkTimes, now: Date): string {
  const isCurrentYear = formatDate(startAt, 'yyyy', startUtcOffsetMinutes) === formatDate(now, 'yyyy');
  return formatDate(startAt, isCurrentYear ? 'EEE d MMMM' : 'd MMMM yyyy', startUtcOffsetMinutes);
}

/** "now", "5 min" or "3 wk". */
export function formatCommentAge(createdAt: string, now: Date): string {
  const ageMs = now.getTime() - Date.parse(createdAt);
  const unit = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);
  return unit ? `${Math.floor(ageMs / unit.durationMs)} ${unit.name}` : 'now';
}

/** The known ones of "23 mm", "f/2", "1/250" and "ISO 400". */
export function formatExposureSettings({ focalLengthMm, fNumber, exposureTimeS, iso }: Exposure): string[] {
  const settings: string[] = [];
  if (focalLengthMm) settings.push(`${roundToTenth(focalLengthMm)} mm`);
  if (fNumber) settings.push(`f/${Number(fNumber.toPrecision(2))}`);
  if (exposureTimeS) settings.push(formatShutterTime(exposureTimeS));
  if (iso) settings.push(`ISO ${Math.round(iso)}`);
  return settings;
}

function formatShutterTime(timeS: number): string {
  return timeS < MIN_DECIMAL_SHUTTER_TIME_S ? `1/${Math.round(1 / timeS)}` : `${roundToTenth(timeS)} s`;
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}
