import { isNotableLight, type WalkLight } from '@sidelight/contracts';
import type { ColorName } from '../../config/theme.ts';
import { formatTime } from '../../utils/timeFormat.ts';
import { LIGHT_APPEARANCES, POLAR_SEASON_APPEARANCES, SUN_EVENT_APPEARANCES } from './lightAppearance.ts';
import { getColorRangeMs, getSunPosition, getTimelinePosition } from './timelineLayout.ts';

/** The average in the labels' font, at a font scale of 1. */
const CHARACTER_WIDTH = 6.5;
/** The free space on each side of a label's text. */
const LABEL_PADDING = 4;
/** How far a neighbour may push a label past an end of the timeline. */
const MAX_OVERFLOW = 10;
/** How far a label's centre may be from its position, as a fraction of its width. */
const MAX_LABEL_OFFSET = 0.75;

/** For a sun event before or after the time that the timeline covers. */
const OUT_OF_RANGE_LABELS = {
  sunrise: { before: 'Sun rose at', after: 'Sun rises at' },
  sunset: { before: 'Sun set at', after: 'Sun sets at' },
};

export interface TimelineLabel {
  /** The centre of what the label names, from 0 to 1. */
  position: number;
  label: string;
  detail: string | null;
  color: ColorName;
  /** Where labels do not all fit, those with a higher value are kept. */
  priority: number;
}

interface LabelFrame {
  left: number;
  width: number;
}

/** The sun event and each period, ordered by position. */
export function getTimelineLabels(light: WalkLight): TimelineLabel[] {
  const periodLabels = light.periods.map((_period, index) => getPeriodLabel(light, index));
  return [...periodLabels, { ...getSunLabel(light), priority: 2 }].sort(
    (first, second) => first.position - second.position,
  );
}

/** Centres each label on its position, or moves it just clear of an earlier one. Omits a label that fits neither way. */
export function layOutLabels(
  labels: TimelineLabel[],
  timelineWidth: number,
  fontScale: number,
): (TimelineLabel & LabelFrame)[] {
  const visibleLabels: (TimelineLabel & LabelFrame)[] = [];
  for (const label of [...labels].sort((first, second) => second.priority - first.priority)) {
    const characterCount = Math.max(label.label.length, label.detail?.length ?? 0);
    const width = Math.round(characterCount * CHARACTER_WIDTH * fontScale) + 2 * LABEL_PADDING;
    const centeredLeft = Math.round(label.position * timelineWidth - width / 2);
    const getOffset = (frame: LabelFrame): number => Math.abs(frame.left - centeredLeft);

    const preferredLeft = Math.max(-LABEL_PADDING, Math.min(centeredLeft, timelineWidth + LABEL_PADDING - width));
    const frame = [preferredLeft, ...visibleLabels.flatMap((other) => [other.left - width, other.left + other.width])]
      .filter((left) => left >= -MAX_OVERFLOW && left + width <= timelineWidth + MAX_OVERFLOW)
      .map((left) => ({ left, width }))
      .filter((candidate) => !visibleLabels.some((other) => isOverlapping(candidate, other)))
      .find((candidate) => getOffset(candidate) <= MAX_LABEL_OFFSET * width);
    if (frame) visibleLabels.push({ ...label, ...frame });
  }
  return visibleLabels.sort((first, second) => first.left - second.left);
}

function isOverlapping(first: LabelFrame, second: LabelFrame): boolean {
  return first.left < second.left + second.width && second.left < first.left + first.width;
}

function getPeriodLabel(light: WalkLight, index: number): TimelineLabel {
  const period = light.periods[index];
  const nextPeriod = light.periods.at(index + 1);
  const [startMs, endMs] = getColorRangeMs(period, light.sunEvent);
  const label = {
    ...LIGHT_APPEARANCES[period.kind],
    position: getTimelinePosition(light, (startMs + endMs) / 2),
    priority: isNotableLight(period.kind) ? 1 : 0,
  };

  // The first period starts before the timeline, and the colour of a morning's golden hour starts at sunrise.
  const hasVisibleStart = index > 0 && startMs === Date.parse(period.startAt);
  if (!isNotableLight(period.kind)) return { ...label, detail: null };
  if (hasVisibleStart) return { ...label, detail: formatTime(period.startAt, period.startUtcOffsetMinutes) };
  return {
    ...label,
    detail: nextPeriod ? `until ${formatTime(period.endAt, nextPeriod.startUtcOffsetMinutes)}` : null,
  };
}

function getSunLabel(light: WalkLight): Omit<TimelineLabel, 'priority'> {
  const { sunEvent, polarSeason } = light;
  if (!sunEvent) {
    return polarSeason === 'day'
      ? { ...POLAR_SEASON_APPEARANCES.day, position: 1, detail: 'No sunset' }
      : { ...POLAR_SEASON_APPEARANCES.night, position: 1, detail: 'No sunrise' };
  }

  const position = getTimelinePosition(light, sunEvent.at);
  const detail = formatTime(sunEvent.at, sunEvent.utcOffsetMinutes);
  const sunLabel = { ...SUN_EVENT_APPEARANCES[sunEvent.kind], position, detail };
  if (getSunPosition(light) !== null) return sunLabel;

  const { before, after } = OUT_OF_RANGE_LABELS[sunEvent.kind];
  return position < 0 ? { ...sunLabel, position: 0, label: before } : { ...sunLabel, position: 1, label: after };
}
