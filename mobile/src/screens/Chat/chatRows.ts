import { MINUTE_MS, type Message } from '@sidelight/contracts';
import { isSameDay } from 'date-fns/isSameDay';
import type { PendingMessage } from '../../stores/pendingMessageStore.ts';

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

export type ChatRow = { key: string } & (
  | { type: 'day'; date: string }
  | { type: 'unreadMarker' }
  | { type: 'message'; message: Message; isFirstInGroup: boolean; isLastInGroup: boolean }
  | { type: 'pending'; message: PendingMessage }
);

interface ChatContent {
  /** Newest first. */
  messages: Message[];
  /** Oldest first. */
  pendingMessages: PendingMessage[];
  viewerId: string;
  firstUnreadMessageId?: string;
}

/** The same before and after delivery, so that the list keeps the cell to which its scroll position is anchored. */
function getMessageKey(userId: string, clientId: string): string {
  return `${userId}:${clientId}`;
}

/** The rows of the inverted list, newest first. */
export function createChatRows({ messages, pendingMessages, viewerId, firstUnreadMessageId }: ChatContent): ChatRow[] {
  function isSameGroup(older: Message | undefined, newer: Message | undefined): boolean {
    if (!older || !newer || older.userId !== newer.userId || newer.id === firstUnreadMessageId) return false;
    const gapMs = Date.parse(newer.sentAt) - Date.parse(older.sentAt);
    return gapMs <= MAX_GROUP_GAP_MS && isSameDay(older.sentAt, newer.sentAt);
  }

  // When an acknowledgement is lost, the history can contain a message that is still in the queue.
  const savedClientIds = new Set(messages.filter(({ userId }) => userId === viewerId).map(({ clientId }) => clientId));
  const rows = pendingMessages
    .filter(({ clientId }) => !savedClientIds.has(clientId))
    .map((message): ChatRow => ({ type: 'pending', key: getMessageKey(viewerId, message.clientId), message }))
    .reverse();

  for (const [index, message] of messages.entries()) {
    const olderMessage = messages.at(index + 1);
    rows.push({
      type: 'message',
      key: getMessageKey(message.userId, message.clientId),
      message,
      isFirstInGroup: !isSameGroup(olderMessage, message),
      isLastInGroup: index === 0 || !isSameGroup(message, messages[index - 1]),
    });
    if (message.id === firstUnreadMessageId) rows.push({ type: 'unreadMarker', key: 'unreadMarker' });
    if (!olderMessage || !isSameDay(olderMessage.sentAt, message.sentAt)) {
      rows.push({ type: 'day', key: `day:${message.id}`, date: message.sentAt });
    }
  }
  return rows;
}
