import { MINUTE_MS, type LightKind, type LightPeriod, type SunEvent, type WalkLight } from '@sidelight/contracts';
import { colors } from '../../config/theme.ts';

const MAX_BLEND_DURATION_MS = 25 * MINUTE_MS;

const SKY_COLORS: Record<LightKind, string> = {
  daylight: colors.daylight,
  golden_hour: colors.goldenHour,
  blue_hour: '#6672F4',
  night: '#27276B',
};
const HORIZON_COLOR = '#FB8B3C';

interface GradientStop {
  position: number;
  color: string;
}

/** 0 at the start of the timeline and 1 at its end. */
export function getTimelinePosition({ periods }: WalkLight, instant: string | number): number {
  const startMs = Date.parse(periods[0].startAt);
  const endMs = Date.parse(periods[periods.length - 1].endAt);
  return (new Date(instant).getTime() - startMs) / (endMs - startMs);
}

/** Null when the timeline contains no sunrise or sunset. */
export function getSunPosition(light: WalkLight): number | null {
  const position = light.sunEvent && getTimelinePosition(light, light.sunEvent.at);
  return position !== null && position >= 0 && position <= 1 ? position : null;
}

/** At least two stops, ordered by position. */
export function getGradientStops(light: WalkLight): GradientStop[] {
  const stops = light.periods.flatMap((period) =>
    getUnblendedRangeMs(period, light.sunEvent).map((timeMs) => ({
      position: getTimelinePosition(light, timeMs),
      color: SKY_COLORS[period.kind],
    })),
  );
  const sunPosition = getSunPosition(light);
  if (sunPosition !== null) stops.push({ position: sunPosition, color: HORIZON_COLOR });
  return stops.sort((first, second) => first.position - second.position);
}

/** The part of `period` that has its colour. A sunrise or sunset within it shortens that part. */
export function getColorRangeMs({ startAt, endAt }: LightPeriod, sunEvent: SunEvent | null): [number, number] {
  const containedEvent = sunEvent && sunEvent.at > startAt && sunEvent.at < endAt ? sunEvent : null;
  return [
    Date.parse(containedEvent?.kind === 'sunrise' ? containedEvent.at : startAt),
    Date.parse(containedEvent?.kind === 'sunset' ? containedEvent.at : endAt),
  ];
}

function getUnblendedRangeMs(period: LightPeriod, sunEvent: SunEvent | null): number[] {
  const [startMs, endMs] = getColorRangeMs(period, sunEvent);
  const blendDurationMs = Math.min(MAX_BLEND_DURATION_MS, (endMs - startMs) / 2);
  return [startMs + blendDurationMs, endMs - blendDurationMs];
}
