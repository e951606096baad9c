import { MINUTE_MS } from './duration.ts';

export type WalkStatus = 'draft' | 'published' | 'cancelled';
export type WalkPhase = 'draft' | 'upcoming' | 'live' | 'ended' | 'cancelled';

export interface WalkTiming {
  status: WalkStatus;
  startAt: string | Date | null;
  endAt: string | Date | null;
}

export const SHARING_LEAD_TIME_MS = 30 * MINUTE_MS;

export function getWalkPhase({ status, startAt, endAt }: WalkTiming, now: Date): WalkPhase {
  if (status === 'cancelled') return 'cancelled';
  if (status === 'draft' || startAt === null || endAt === null) return 'draft';
  if (now < new Date(startAt)) return 'upcoming';
  return now < new Date(endAt) ? 'live' : 'ended';
}

/** True for a published walk before its `endAt`. */
export function isWalkActive(walk: WalkTiming, now: Date): boolean {
  const phase = getWalkPhase(walk, now);
  return phase === 'upcoming' || phase === 'live';
}

export function isSharingWindowOpen(walk: WalkTiming, now: Date): boolean {
  if (walk.startAt === null || !isWalkActive(walk, now)) return false;
  return now.getTime() >= new Date(walk.startAt).getTime() - SHARING_LEAD_TIME_MS;
}
