import { useMemo, useState } from 'react';
import { isIncomingMessage } from '../../api/chatReadPosition.ts';
import type { MessageHistory } from '../../api/messages.ts';
import { usePendingMessageStore } from '../../stores/pendingMessageStore.ts';
import { getServerTime } from '../../utils/serverClock.ts';
import { createChatRows, type ChatRow } from './chatRows.ts';

/** The saved and pending messages as rows. The unread marker stays where it was when the chat opened. */
export function useChatRows(walkId: string, viewerId: string, history: MessageHistory): ChatRow[] {
  const queue = usePendingMessageStore((state) => state.queue);
  const [openedAt] = useState(() => getServerTime());
  const [initialReadPosition] = useState(history.readSequenceNumber);
  const { messages } = history;

  return useMemo(() => {
    const unreadMessages = messages.filter(
      (message) =>
        message.sequenceNumber > initialReadPosition &&
        new Date(message.sentAt) < openedAt &&
        isIncomingMessage(message, viewerId),
    );
    // On a first visit everything is unread, and a marker would add nothing.
    const firstUnreadMessageId = initialReadPosition > 0 ? unreadMessages.at(-1)?.id : undefined;
    const pendingMessages = queue.filter((message) => message.walkId === walkId);
    return createChatRows({ messages, pendingMessages, viewerId, firstUnreadMessageId });
  }, [messages, queue, walkId, viewerId, openedAt, initialReadPosition]);
}
