import { socketFixSchema } from '@sidelight/contracts';
import type { ServiceContext } from '../context.ts';
import { recordFix } from '../services/location.service.ts';
import { registerEventHandler } from './socketEvent.ts';
import type { ClientSocket } from './socketTypes.ts';

export function registerLocationHandlers(context: ServiceContext, socket: ClientSocket): void {
  registerEventHandler(context, socket, 'loc:fix', (payload) => {
    const { walkId, ...input } = socketFixSchema.parse(payload);
    return recordFix(context, walkId, socket.data.session.userId, input);
  });
}
