import { messageInputSchema } from '@sidelight/contracts';
import type { ServiceContext } from '../context.ts';
import { sendMessage } from '../services/message.service.ts';
import { consumeMessageQuota } from './messageRateLimit.ts';
import { registerEventHandler } from './socketEvent.ts';
import type { ClientSocket } from './socketTypes.ts';

export function registerChatHandlers(context: ServiceContext, socket: ClientSocket): void {
  const { userId } = socket.data.session;
  // A socket's messages are saved one at a time, which keeps their order and occupies at most one pool connection.
  let previousSend: Promise<unknown> = Promise.resolve();

  registerEventHandler(context, socket, 'chat:send', (payload) => {
    consumeMessageQuota(context, userId);
    const input = messageInputSchema.parse(payload);
    const currentSend = previousSend.then(() => sendMessage(context, userId, input));
    previousSend = Promise.allSettled([currentSend]);
    return currentSend;
  });
}
