import { getWalkPhase, type WalkPhase } from '@sidelight/contracts';
import type { ServiceContext } from '../context.ts';
import { getPublicImageUrl } from '../media/mediaUrl.ts';
import { findWalk } from '../models/walk.model.ts';

/** Everything about a walk that may be shown without a session. */
export interface PublicWalk {
  id: string;
  phase: Exclude<WalkPhase, 'draft'>;
  title: string;
  coverUrl: string | null;
  city: string | null;
  startAt: Date;
  endAt: Date;
  timeZone: string;
}

/** Null for a missing walk and for a draft. */
export async function findPublicWalk(context: ServiceContext, walkId: string): Promise<PublicWalk | null> {
  const walk = await findWalk(context.databasePool, walkId);
  if (!walk) return null;

  const { id, title, startAt, endAt, timeZone, meetingPoint } = walk;
  const phase = getWalkPhase(walk, context.clock.getCurrentTime());
  if (phase === 'draft' || !startAt || !endAt || !meetingPoint) return null;

  const { city } = await context.geoProvider.findAddress(meetingPoint);
  return { id, phase, title, coverUrl: getPublicImageUrl(walk.coverFileId, 'full'), city, startAt, endAt, timeZone };
}
