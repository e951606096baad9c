import {
  MESSAGE_PAGE_SIZE,
  type Message,
  type MessageInput,
  type MessagePage,
  type MessageQuery,
} from '@sidelight/contracts';
import type { PoolClient } from 'pg';
import type { ServiceContext } from '../context.ts';
import { runInTransaction } from '../database/pool.ts';
import { ApiError } from '../errors.ts';
import { selectBlockerIds } from '../models/block.model.ts';
import { selectReadPosition, upsertReadPosition } from '../models/chatReadPosition.model.ts';
import { selectParticipantIds } from '../models/membership.model.ts';
import {
  clearMessageBody,
  findMessage,
  findMessageByClientId,
  insertMessage,
  selectMessages,
  toBlockedPlaceholder,
} from '../models/message.model.ts';
import { updateMessageNotificationsAsRead } from '../models/notification.model.ts';
import type { WalkRecord } from '../models/walk.model.ts';
import { enqueueNotifications } from './notification.service.ts';
import {
  assertCanDelete,
  assertIsMember,
  assertWalkNotCancelled,
  getMemberWalk,
  getVisibleWalk,
  lockVisibleWalk,
} from './walkAccess.service.ts';

const MISSED_MESSAGE_PAGE_SIZE = 200;

interface Audience {
  hostId: string;
  blockerIds: string[];
}

/** A repeated `clientId` returns the saved message, even if the user could no longer send it, and publishes nothing. */
export async function sendMessage(context: ServiceContext, userId: string, input: MessageInput): Promise<Message> {
  const { message, audience } = await runInTransaction(context.databasePool, async (client) => {
    const walk = await lockVisibleWalk(client, input.walkId, userId);
    const savedMessage = await findMessageByClientId(client, userId, input);
    if (savedMessage) return { message: savedMessage, audience: null };
    assertIsMember(walk);
    assertChatIsWritable(walk);

    const newMessage = await insertMessage(client, userId, input, context.clock.getCurrentTime());
    if (walk.hostId === userId) await notifyOfHostMessage(client, newMessage);
    const blockerIds = await selectBlockerIds(client, userId);
    return { message: newMessage, audience: { hostId: walk.hostId, blockerIds } };
  });

  if (audience) publishMessage(context, message, audience);
  return message;
}

export async function listMessages(
  context: ServiceContext,
  walkId: string,
  userId: string,
  query: MessageQuery,
): Promise<MessagePage> {
  const walk = await getMemberWalk(context.databasePool, walkId, userId);

  const pageSize = query.afterSequenceNumber === undefined ? MESSAGE_PAGE_SIZE : MISSED_MESSAGE_PAGE_SIZE;
  const [messages, readSequenceNumber] = await Promise.all([
    selectMessages(context.databasePool, walk, userId, { ...query, limit: pageSize + 1 }),
    selectReadPosition(context.databasePool, walkId, userId),
  ]);
  const items = messages.slice(0, pageSize);
  // The cursor is not opaque, so that a client can continue from any message that it has.
  const nextCursor = messages.length > pageSize ? String(items[pageSize - 1].sequenceNumber) : null;
  return { items, nextCursor, readSequenceNumber };
}

export async function markMessagesRead(
  context: ServiceContext,
  walkId: string,
  userId: string,
  sequenceNumber: number,
): Promise<void> {
  const { databasePool, clock } = context;
  assertIsMember(await getVisibleWalk(databasePool, walkId, userId));

  await upsertReadPosition(databasePool, walkId, userId, sequenceNumber);
  await updateMessageNotificationsAsRead(databasePool, userId, { walkId, sequenceNumber }, clock.getCurrentTime());
}

/** Allowed on a cancelled walk too, so that an abusive message never becomes permanent. */
export async function removeMessage(context: ServiceContext, messageId: string, userId: string): Promise<void> {
  const message = await findMessage(context.databasePool, messageId);
  if (!message) throw new ApiError(404, 'MESSAGE_NOT_FOUND', 'This message isn’t available.');
  const walk = await getMemberWalk(context.databasePool, message.walkId, userId);
  assertCanDelete(message, walk, userId);

  await clearMessageBody(context.databasePool, messageId);
  context.realtimePublisher.toWalk(walk.id).emit('chat:removed', { walkId: walk.id, messageId });
}

function assertChatIsWritable(walk: WalkRecord): void {
  assertWalkNotCancelled(walk);
  if (walk.status === 'draft') throw new ApiError(409, 'WALK_NOT_PUBLISHED', 'The chat opens when you publish.');
}

async function notifyOfHostMessage(client: PoolClient, { id, walkId, userId, sentAt }: Message): Promise<void> {
  await enqueueNotifications(client, await selectParticipantIds(client, walkId, ['confirmed']), {
    kind: 'host_message',
    walkId,
    actorId: userId,
    messageId: id,
    createdAt: new Date(sentAt),
  });
}

function publishMessage(context: ServiceContext, message: Message, { hostId, blockerIds }: Audience): void {
  context.realtimePublisher.toWalk(message.walkId, blockerIds).emit('chat:message', message);
  if (blockerIds.includes(hostId)) {
    context.realtimePublisher.toUsers([hostId]).emit('chat:message', toBlockedPlaceholder(message));
  }
}
