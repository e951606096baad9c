import { z } from 'zod';
import type { Flair, UserSummary } from './user.ts';

export type ParticipationState = 'requested' | 'waitlisted' | 'confirmed' | 'declined' | 'withdrawn';

export interface OwnParticipation {
  id: string;
  state: ParticipationState;
  checkedIn: boolean;
  /** 1-based; null unless `state` is `waitlisted`. */
  waitlistPosition: number | null;
}

export interface Participation extends OwnParticipation {
  walkId: string;
  userId: string;
  checkedInAt: string | null;
  requestedAt: string;
  /** The time of the host's latest decision on the current request. */
  decidedAt: string | null;
}

export interface Attendee extends Participation {
  user: UserSummary;
  flair: Flair;
  /** Ended walks on which the person was confirmed. */
  walkCount: number;
  /** Those among them on which the viewer was confirmed too. */
  sharedWalkCount: number;
}

const hostDecisionSchema = z.enum(
  ['confirmed', 'waitlisted', 'declined'],
  'The state must be confirmed, waitlisted or declined.',
);
export type HostDecision = z.infer<typeof hostDecisionSchema>;

export const participationUpdateSchema = z
  .object({
    state: hostDecisionSchema.optional(),
    checkedIn: z.boolean('The check-in must be true or false.').optional(),
  })
  .refine(({ state, checkedIn }) => (state === undefined) !== (checkedIn === undefined), {
    message: 'Send either state or checkedIn.',
  });

/** True while the user holds a spot or waits for one. */
export function isActiveParticipation(participation: { state: ParticipationState } | null): boolean {
  return participation !== null && participation.state !== 'declined' && participation.state !== 'withdrawn';
}
