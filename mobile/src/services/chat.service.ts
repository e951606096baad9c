import type { Message } from '@sidelight/contracts';
import { isIncomingMessage, updateCachedUnreadCount } from '../api/chatReadPosition.ts';
import { addCachedMessage, markCachedMessageRemoved } from '../api/messages.ts';
import { dequeueMessage } from '../stores/pendingMessageStore.ts';
import { useSessionStore } from '../stores/sessionStore.ts';
import type { FeatureService } from './featureService.ts';
import { startMessageQueue } from './messageQueue.service.ts';

export const chatService: FeatureService = {
  start(socket) {
    socket.on('chat:message', receiveMessage);
    socket.on('chat:removed', ({ walkId, messageId }) => markCachedMessageRemoved(walkId, messageId));
    return startMessageQueue(socket);
  },
};

function receiveMessage(message: Message): void {
  const viewerId = useSessionStore.getState().session?.user.id;
  addCachedMessage(message);
  if (message.userId === viewerId) dequeueMessage(message.clientId);
  if (isIncomingMessage(message, viewerId)) updateCachedUnreadCount(message.walkId, (count) => count + 1);
}
