import { SECOND_MS } from '@sidelight/contracts';
import { Server } from 'socket.io';
import type { ServiceContext } from '../context.ts';
import { toApiError } from '../errors.ts';
import { getSocketAccess } from '../services/session.service.ts';
import { registerChatHandlers } from './chat.socket.ts';
import { registerLocationHandlers } from './location.socket.ts';
import type { SocketServer } from './socketTypes.ts';

const MAX_EVENT_SIZE_BYTES = 64 * 1024;
/** Both sides detect a dead connection within the sum of these. The default sum would freeze a live map for 45 s. */
const HEARTBEAT_OPTIONS = { pingInterval: 15 * SECOND_MS, pingTimeout: 10 * SECOND_MS };

export function createSocketServer(): SocketServer {
  return new Server({ ...HEARTBEAT_OPTIONS, serveClient: false, maxHttpBufferSize: MAX_EVENT_SIZE_BYTES });
}

export function registerSocketHandlers(context: ServiceContext, socketServer: SocketServer): void {
  socketServer.use((socket, next) => {
    context.realtimePublisher
      .admitSocket(socket, () => getSocketAccess(context, socket.handshake.auth.token))
      .then(
        () => next(),
        (error: unknown) => {
          const body = toApiError(error, context.logger).toBody();
          next(Object.assign(new Error(body.message), { data: body }));
        },
      );
  });

  socketServer.on('connection', (socket) => {
    registerChatHandlers(context, socket);
    registerLocationHandlers(context, socket);
  });
}
