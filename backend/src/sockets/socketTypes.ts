import type { ClientEvents, ServerEvents } from '@sidelight/contracts';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { Session } from '../models/session.model.ts';

interface SocketData {
  session: Session;
}

// Clients are untrusted, so every argument is unknown until a schema has parsed it.
type UnparsedClientEvents = Record<keyof ClientEvents, (...eventArguments: unknown[]) => void>;

export type SocketServer = Server<UnparsedClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
export type ClientSocket = Socket<UnparsedClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
