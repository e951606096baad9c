import { z } from 'zod';
import { idSchema, type ApiErrorBody } from './api.ts';
import { MINUTE_MS } from './duration.ts';
import { latitudeSchema, longitudeSchema } from './geometry.ts';

const MAX_FRESH_FIX_AGE_MS = 2 * MINUTE_MS;

export const fixInputSchema = z.object(
  {
    lat: latitudeSchema,
    lng: longitudeSchema,
    accuracyM: z.number('Accuracy must be a number of metres, 0 or more.').min(0),
    at: z.iso.datetime({ offset: true, error: 'The time must be an ISO 8601 date and time with a zone.' }),
  },
  'Send the position as a JSON object.',
);
export type FixInput = z.infer<typeof fixInputSchema>;

export const socketFixSchema = fixInputSchema.extend({ walkId: idSchema });

export interface LocationFix extends FixInput {
  userId: string;
  /** Distance along the route. Null before the walk starts and away from the route. */
  progressM: number | null;
}

export interface FixReceipt {
  /** False for a fix that is dated before the user's previous one, or before they stopped sharing. */
  isAccepted: boolean;
}

export type FixAcknowledgement = FixReceipt | { error: ApiErrorBody };

export interface LocationUpdate {
  walkId: string;
  fixes: LocationFix[];
  removedUserIds: string[];
}

export interface LocationServerEvents {
  'loc:update': (update: LocationUpdate) => void;
}

export interface LocationClientEvents {
  'loc:fix': (fix: z.infer<typeof socketFixSchema>, acknowledge: (result: FixAcknowledgement) => void) => void;
}

/** A stale fix is neither sent nor accepted, and one that becomes stale on the map is shown in grey. */
export function isFixStale(fix: Pick<FixInput, 'at'>, now: Date): boolean {
  return now.getTime() - Date.parse(fix.at) > MAX_FRESH_FIX_AGE_MS;
}

/** The host's progress, or else the median of the others'. Stale fixes do not count. */
export function getGroupProgressM(fixes: LocationFix[], hostId: string, now: Date): number | null {
  const freshFixes = fixes.filter((fix) => !isFixStale(fix, now));
  const hostProgressM = freshFixes.find((fix) => fix.userId === hostId)?.progressM;
  const distancesM = freshFixes.flatMap((fix) => fix.progressM ?? []).sort((first, second) => first - second);
  return hostProgressM ?? distancesM[Math.floor(distancesM.length / 2)] ?? null;
}
