export type LightKind = 'daylight' | 'golden_hour' | 'blue_hour' | 'night';

export interface LightPeriod {
  kind: LightKind;
  startAt: string;
  endAt: string;
}

/** The light at the meeting point around a walk's time window. */
export interface WalkLight {
  /** Consecutive periods that cover the time window and a margin on both sides. */
  periods: LightPeriod[];
  /** The sunrise or sunset nearest to the time window; null during polar day or night. */
  sunEvent: { kind: 'sunrise' | 'sunset'; at: string } | null;
}
