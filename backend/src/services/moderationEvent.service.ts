import type { PoolClient } from 'pg';
import { z } from 'zod';
import type { ServiceContext } from '../context.ts';
import { insertJob } from '../models/job.model.ts';
import { publishAccountDeletion } from './account.service.ts';
import { endSessionRealtimeAccess, publishWalkChange } from './realtimeAccess.service.ts';

const sessionSchema = z.object({ id: z.string(), userId: z.string() });

export const moderationEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('session_revoked'), session: sessionSchema }),
  z.object({
    type: z.literal('account_deleted'),
    userId: z.string(),
    sessions: z.array(sessionSchema),
    changedWalkIds: z.array(z.string()),
    memberIds: z.array(z.string()),
  }),
  z.object({ type: z.literal('walk_changed'), walkId: z.string() }),
  z.object({ type: z.literal('message_removed'), walkId: z.string(), messageId: z.string() }),
  z.object({ type: z.literal('album_changed'), walkId: z.string(), photoId: z.string() }),
]);
type ModerationEvent = z.infer<typeof moderationEventSchema>;

/** The moderation command runs outside the server's process, so it reaches the sockets through a job. */
export async function enqueueModerationEvent(client: PoolClient, event: ModerationEvent): Promise<void> {
  await insertJob(client, 'publish_moderation_event', event);
}

export async function publishModerationEvent(context: ServiceContext, event: ModerationEvent): Promise<void> {
  if (event.type === 'session_revoked') return endSessionRealtimeAccess(context, event.session);
  if (event.type === 'account_deleted') return publishAccountDeletion(context, event.userId, event);
  if (event.type === 'walk_changed') return publishWalkChange(context, event.walkId);

  const { walkId } = event;
  const members = context.realtimePublisher.toWalk(walkId);
  if (event.type === 'message_removed') members.emit('chat:removed', { walkId, messageId: event.messageId });
  else members.emit('album:changed', { walkId, photoId: event.photoId });
}
