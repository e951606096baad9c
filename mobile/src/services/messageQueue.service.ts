import type { MessageAcknowledgement } from '@sidelight/contracts';
import { addCachedMessage } from '../api/messages.ts';
import { openScreen } from '../navigation/externalNavigation.ts';
import { isChatOpen } from '../navigation/isChatOpen.ts';
import {
  dequeueMessage,
  setPendingMessageError,
  usePendingMessageStore,
  type PendingMessage,
} from '../stores/pendingMessageStore.ts';
import { showToast } from '../stores/toastStore.ts';
import { playErrorHaptic } from '../utils/haptics.ts';
import type { AppSocket } from './socket.service.ts';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 3000;
const TRANSIENT_ERROR_CODES = ['RATE_LIMITED', 'INTERNAL_ERROR'];

/** Sends the pending messages one at a time whenever `socket` is connected. Returns a function that stops sending. */
export function startMessageQueue(socket: AppSocket): () => void {
  let isSending = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function sendNextMessage(): Promise<void> {
    const message = usePendingMessageStore.getState().queue.find(({ errorMessage }) => errorMessage === null);
    if (!message || isSending || !socket.connected) return;

    clearTimeout(retryTimer);
    isSending = true;
    const isSettled = await sendPendingMessage(socket, message);
    isSending = false;

    if (isSettled) return sendNextMessage();
    if (socket.connected) retryTimer = setTimeout(flushQueue, RETRY_DELAY_MS);
  }

  function flushQueue(): void {
    void sendNextMessage();
  }

  socket.on('connect', flushQueue);
  const unsubscribeFromQueue = usePendingMessageStore.subscribe(flushQueue);
  return () => {
    unsubscribeFromQueue();
    clearTimeout(retryTimer);
  };
}

/** Returns whether the server saved or finally refused the message. Otherwise resending it is safe, by its `clientId`. */
async function sendPendingMessage(socket: AppSocket, { walkId, clientId, body }: PendingMessage): Promise<boolean> {
  // Rejects on a timeout and on a disconnection.
  const result = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck('chat:send', { walkId, clientId, body })
    .then(
      (acknowledgement: MessageAcknowledgement) => acknowledgement,
      () => null,
    );
  if (!result) return false;

  if ('error' in result) {
    if (TRANSIENT_ERROR_CODES.includes(result.error.code)) return false;
    setPendingMessageError(clientId, result.error.message);
    announceRefusal(walkId, result.error.message);
    return true;
  }

  addCachedMessage(result);
  dequeueMessage(clientId);
  return true;
}

function announceRefusal(walkId: string, errorMessage: string): void {
  playErrorHaptic();
  if (isChatOpen(walkId)) return;
  showToast({
    icon: 'alert-circle',
    iconColor: 'danger',
    title: 'Your message wasn’t sent',
    message: errorMessage,
    onPress: () => openScreen('Chat', { walkId }),
  });
}
