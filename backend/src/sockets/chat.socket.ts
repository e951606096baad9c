import type { ServiceContext } from '../context.ts';
import type { ClientSocket } from './socketTypes.ts';

export function registerChatHandlers(_context: ServiceContext, _socket: ClientSocket): void {}
