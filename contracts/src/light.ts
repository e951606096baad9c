export type LightKind = 'daylight' | 'golden_hour' | 'blue_hour' | 'night';

export interface LightPeriod {
  kind: LightKind;
  startAt: string;
  endAt: string;
}

export interface SunEvent {
  kind: 'sunrise' | 'sunset';
  at: string;
  utcOffsetMinutes: number;
}

/** The light at the meeting point around a walk's time window. */
export interface WalkLight {
  /** Consecutive periods that cover the time window and a margin on both sides. */
  periods: (LightPeriod & { startUtcOffsetMinutes: number })[];
  /** The sunrise or sunset nearest to the time window; null during polar day or night. */
  sunEvent: SunEvent | null;
  /** Null unless `sunEvent` is null. */
  polarSeason: 'day' | 'night' | null;
}

/** A walk's unsaved times, converted in the zone of its meeting point, and their light. */
export interface LightPreview {
  timeZone: string;
  startAt: string;
  endAt: string;
  startUtcOffsetMinutes: number;
  endUtcOffsetMinutes: number;
  /** Null when the time window is not valid. */
  light: WalkLight | null;
}

export function isNotableLight(kind: LightKind): boolean {
  return kind === 'golden_hour' || kind === 'blue_hour';
}

/** How long `kind` lasts between `startAt` and `endAt`. */
export function getLightDurationMs(periods: LightPeriod[], kind: LightKind, startAt: Date, endAt: Date): number {
  let durationMs = 0;
  for (const period of periods.filter((candidate) => candidate.kind === kind)) {
    const overlapStartMs = Math.max(Date.parse(period.startAt), startAt.getTime());
    const overlapEndMs = Math.min(Date.parse(period.endAt), endAt.getTime());
    durationMs += Math.max(0, overlapEndMs - overlapStartMs);
  }
  return durationMs;
}
