import { SECOND_MS, type MessageAcknowledgement } from '@sidelight/contracts';
import { addCachedMessage } from '../api/messages.ts';
import { openScreen } from '../navigation/externalNavigation.ts';
import { isChatOpen } from '../navigation/isChatOpen.ts';
import {
  dequeueMessage,
  setPendingMessageError,
  usePendingMessageStore,
  type PendingMessage,
} from '../stores/pendingMessageStore.ts';
import { showFailureToast } from '../stores/toastStore.ts';
import { waitForDelay } from '../utils/delay.ts';
import { playErrorHaptic } from '../utils/haptics.ts';
import { createQueueProcessor } from './queueProcessor.ts';
import type { AppSocket } from './socket.service.ts';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10 * SECOND_MS;
const RETRY_DELAY_MS = 3 * SECOND_MS;
const TRANSIENT_ERROR_CODES = ['RATE_LIMITED', 'INTERNAL_ERROR'];

/** Sends the pending messages one at a time whenever `socket` is connected. Returns a function that stops sending. */
export function startMessageQueue(socket: AppSocket): () => void {
  function getNextMessage(): PendingMessage | undefined {
    if (!socket.connected) return undefined;
    return usePendingMessageStore.getState().queue.find(({ errorMessage }) => errorMessage === null);
  }

  const processQueue = createQueueProcessor(getNextMessage, (message) => sendPendingMessage(socket, message));
  socket.on('connect', processQueue);
  return usePendingMessageStore.subscribe(processQueue);
}

/** The message stays first in the queue unless the server saves or finally refuses it. */
async function sendPendingMessage(socket: AppSocket, { walkId, clientId, body }: PendingMessage): Promise<void> {
  // Null after a timeout or a disconnection. Sending the message again is safe, by its `clientId`.
  const result = (await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck('chat:send', { walkId, clientId, body })
    .catch(() => null)) as MessageAcknowledgement | null;
  if (!result) return;

  if (!('error' in result)) {
    addCachedMessage(result);
    dequeueMessage(clientId);
  } else if (TRANSIENT_ERROR_CODES.includes(result.error.code)) {
    await waitForDelay(RETRY_DELAY_MS);
  } else {
    setPendingMessageError(clientId, result.error.message);
    reportRefusal(walkId, result.error.message);
  }
}

function reportRefusal(walkId: string, message: string): void {
  if (isChatOpen(walkId)) return playErrorHaptic();
  showFailureToast({ title: 'Your message wasn’t sent', message, onPress: () => openScreen('Chat', { walkId }) });
}
