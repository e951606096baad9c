import type { MessageInput } from '@sidelight/contracts';
import { v4 as createUuid } from 'uuid';
import { createPersistedStore } from './persistedStore.ts';

export interface PendingMessage extends MessageInput {
  /** Why the server refused the message. A refused message is skipped until the user retries it. */
  errorMessage: string | null;
}

/** The messages of every walk that the server has not acknowledged, oldest first. */
export const usePendingMessageStore = createPersistedStore<{ queue: PendingMessage[] }>('pendingMessages', {
  queue: [],
});

export function enqueueMessage(walkId: string, body: string): void {
  const message = { walkId, clientId: createUuid(), body, errorMessage: null };
  usePendingMessageStore.setState(({ queue }) => ({ queue: [...queue, message] }));
}

export function dequeueMessage(clientId: string): void {
  usePendingMessageStore.setState(({ queue }) => ({ queue: queue.filter((message) => message.clientId !== clientId) }));
}

/** An `errorMessage` of null sends the message again. */
export function setPendingMessageError(clientId: string, errorMessage: string | null): void {
  usePendingMessageStore.setState(({ queue }) => ({
    queue: queue.map((message) => (message.clientId === clientId ? { ...message, errorMessage } : message)),
  }));
}
