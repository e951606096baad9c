export type ParticipationState = 'requested' | 'waitlisted' | 'confirmed' | 'declined' | 'withdrawn';

export interface OwnParticipation {
  id: string;
  state: ParticipationState;
  checkedIn: boolean;
  /** 1-based; null unless `state` is `waitlisted`. */
  waitlistPosition: number | null;
}
