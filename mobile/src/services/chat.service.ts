import type { Message } from '@sidelight/contracts';
import { isIncomingMessage, updateCachedUnreadCount } from '../api/chatReadPosition.ts';
import { addCachedMessage, markCachedMessageRemoved } from '../api/messages.ts';
import { invalidateWalk } from '../api/walks.ts';
import { useChatDraftStore } from '../stores/chatDraftStore.ts';
import { dequeueMessage, usePendingMessageStore } from '../stores/pendingMessageStore.ts';
import { useSessionStore } from '../stores/sessionStore.ts';
import type { FeatureService } from './featureService.ts';
import { startMessageQueue } from './messageQueue.service.ts';

export const chatService: FeatureService = {
  start(socket) {
    socket.on('chat:message', receiveMessage);
    socket.on('chat:removed', ({ walkId, messageId }) => {
      markCachedMessageRemoved(walkId, messageId);
      // The message may have been part of the walk's unread count.
      void invalidateWalk(walkId);
    });

    void useChatDraftStore.persist.rehydrate();
    void usePendingMessageStore.persist.rehydrate();
    return startMessageQueue(socket);
  },

  clearUserData() {
    useChatDraftStore.setState({ draftsByWalkId: {} });
    usePendingMessageStore.setState({ queue: [] });
    useChatDraftStore.persist.clearStorage();
    usePendingMessageStore.persist.clearStorage();
  },
};

function receiveMessage(message: Message): void {
  const viewerId = useSessionStore.getState().session?.user.id;
  addCachedMessage(message);
  if (message.userId === viewerId) dequeueMessage(message.clientId);
  if (isIncomingMessage(message, viewerId)) updateCachedUnreadCount(message.walkId, (count) => count + 1);
}
