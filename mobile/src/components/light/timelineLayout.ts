import {
  isNotableLight,
  MINUTE_MS,
  type LightKind,
  type LightPeriod,
  type SunEvent,
  type WalkLight,
} from '@sidelight/contracts';
import { colors, type ColorName } from '../../config/theme.ts';
import { formatTime } from '../../utils/timeFormat.ts';
import { LIGHT_APPEARANCES, POLAR_SEASON_APPEARANCES, SUN_EVENT_APPEARANCES } from './lightAppearance.ts';

const MAX_TRANSITION_LABEL_COUNT = 2;
const MAX_BLEND_DURATION_MS = 25 * MINUTE_MS;

const SKY_COLORS: Record<LightKind, string> = {
  daylight: colors.daylight,
  golden_hour: colors.goldenHour,
  blue_hour: '#6672F4',
  night: '#27276B',
};
const HORIZON_COLOR = '#FB8B3C';

/** For a sun event before or after the time that the timeline covers. */
const OUT_OF_RANGE_LABELS = {
  sunrise: { before: 'Sun rose at', after: 'Sun rises at' },
  sunset: { before: 'Sun set at', after: 'Sun sets at' },
};

interface GradientStop {
  position: number;
  color: string;
}

export interface TimelineLabel {
  position: number;
  label: string;
  detail: string | null;
  color: ColorName;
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

/** The initial light, the sun event and the most notable changes of light, ordered by position. */
export function getTimelineLabels(light: WalkLight): TimelineLabel[] {
  const [initialLabel, ...transitionLabels] = light.periods.map((period, index) => ({
    ...LIGHT_APPEARANCES[period.kind],
    position: getTimelinePosition(light, period.startAt),
    detail: index === 0 ? null : formatTime(period.startAt, period.startUtcOffsetMinutes),
    priority: isNotableLight(period.kind) ? 1 : 0,
  }));
  const sunLabel = getSunLabel(light);
  const getDistanceToSun = ({ position }: TimelineLabel): number => Math.abs(position - sunLabel.position);
  const notableLabels = transitionLabels
    .sort((first, second) => second.priority - first.priority || getDistanceToSun(first) - getDistanceToSun(second))
    .slice(0, MAX_TRANSITION_LABEL_COUNT);
  return [initialLabel, ...notableLabels, sunLabel].sort((first, second) => first.position - second.position);
}

/** The part of `period` that has its pure colour. It excludes the time in which the sun crosses the horizon. */
function getUnblendedRangeMs({ startAt, endAt }: LightPeriod, sunEvent: SunEvent | null): number[] {
  const containedEvent = sunEvent && sunEvent.at > startAt && sunEvent.at < endAt ? sunEvent : null;
  const startMs = Date.parse(containedEvent?.kind === 'sunrise' ? containedEvent.at : startAt);
  const endMs = Date.parse(containedEvent?.kind === 'sunset' ? containedEvent.at : endAt);
  const blendDurationMs = Math.min(MAX_BLEND_DURATION_MS, (endMs - startMs) / 2);
  return [startMs + blendDurationMs, endMs - blendDurationMs];
}

function getSunLabel(light: WalkLight): TimelineLabel {
  const { sunEvent, polarSeason } = light;
  if (!sunEvent) {
    return polarSeason === 'day'
      ? { ...POLAR_SEASON_APPEARANCES.day, position: 1, detail: 'No sunset' }
      : { ...POLAR_SEASON_APPEARANCES.night, position: 1, detail: 'No sunrise' };
  }

  const position = getTimelinePosition(light, sunEvent.at);
  const sunLabel = {
    ...SUN_EVENT_APPEARANCES[sunEvent.kind],
    position,
    detail: formatTime(sunEvent.at, sunEvent.utcOffsetMinutes),
  };
  if (getSunPosition(light) !== null) return sunLabel;
  return { ...sunLabel, position: 1, label: OUT_OF_RANGE_LABELS[sunEvent.kind][position < 0 ? 'before' : 'after'] };
}
