import type { Message, MessageInput, MessageQuery } from '@sidelight/contracts';
import type { PoolClient } from 'pg';
import type { Database } from '../database/pool.ts';
import { getHasBlockedSql } from './block.model.ts';
import { getUserSummarySql, toUserSummary, type UserSummaryRow } from './userSummary.model.ts';

interface MessageRow extends Omit<Message, 'user' | 'status' | 'sentAt'> {
  user: UserSummaryRow;
  sentAt: Date;
}

const MESSAGE_COLUMNS = `
  messages.id, messages.walk_id AS "walkId", messages.user_id AS "userId",
  messages.client_id AS "clientId", messages.sequence_number AS "sequenceNumber", messages.body,
  messages.sent_at AS "sentAt", ${getUserSummarySql('messages.user_id')} AS "user"`;

function toMessage({ user, sentAt, ...fields }: MessageRow): Message {
  const status = fields.body === null ? 'removed' : 'visible';
  return { ...fields, user: toUserSummary(user), status, sentAt: sentAt.toISOString() };
}

export function toBlockedPlaceholder(message: Message): Message {
  return message.status === 'removed' ? message : { ...message, status: 'blocked', body: null };
}

/** The caller holds the walk's row lock, so that sequence numbers commit in order. */
export async function insertMessage(
  client: PoolClient,
  userId: string,
  { walkId, clientId, body }: MessageInput,
  sentAt: Date,
): Promise<Message> {
  const { rows } = await client.query<MessageRow>(
    `INSERT INTO messages (walk_id, user_id, client_id, body, sent_at, sequence_number)
     SELECT $1, $2, $3, $4, $5, coalesce(max(sequence_number), 0) + 1 FROM messages WHERE walk_id = $1
     RETURNING ${MESSAGE_COLUMNS}`,
    [walkId, userId, clientId, body, sentAt],
  );
  return toMessage(rows[0]);
}

export async function findMessage(database: Database, messageId: string): Promise<Message | null> {
  const { rows } = await database.query<MessageRow>(`SELECT ${MESSAGE_COLUMNS} FROM messages WHERE messages.id = $1`, [
    messageId,
  ]);
  return rows.map(toMessage).at(0) ?? null;
}

export async function findMessageByClientId(
  database: Database,
  userId: string,
  { walkId, clientId }: MessageInput,
): Promise<Message | null> {
  const { rows } = await database.query<MessageRow>(
    `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE walk_id = $1 AND user_id = $2 AND client_id = $3`,
    [walkId, userId, clientId],
  );
  return rows.map(toMessage).at(0) ?? null;
}

/** Newest first. Messages of authors whom the viewer blocked are placeholders for the host and omitted otherwise. */
export async function selectMessages(
  database: Database,
  walk: { id: string; hostId: string },
  viewerId: string,
  { cursor, afterSequenceNumber = 0, limit }: MessageQuery & { limit: number },
): Promise<Message[]> {
  const isBlockedSql = getHasBlockedSql('$2', 'messages.user_id');
  // The lower bound is applied after the limit. Inside the subquery it would make the planner expect few rows, because
  // most chats are short, and read and sort the whole range.
  const { rows } = await database.query<MessageRow & { isBlocked: boolean }>(
    `SELECT ${MESSAGE_COLUMNS}, ${isBlockedSql} AS "isBlocked"
     FROM (
       SELECT * FROM messages
       WHERE walk_id = $1 AND ($3 OR NOT ${isBlockedSql}) AND ($5::integer IS NULL OR sequence_number < $5)
       ORDER BY sequence_number DESC LIMIT $6
     ) AS messages
     WHERE sequence_number > $4 ORDER BY sequence_number DESC`,
    [walk.id, viewerId, walk.hostId === viewerId, afterSequenceNumber, cursor || null, limit],
  );
  return rows.map(({ isBlocked, ...row }) => (isBlocked ? toBlockedPlaceholder(toMessage(row)) : toMessage(row)));
}

export async function clearMessageBody(database: Database, messageId: string): Promise<void> {
  await database.query('UPDATE messages SET body = NULL WHERE id = $1', [messageId]);
}
