import type { Session } from '../models/session.model.ts';
import type { ClientSocket, SocketServer } from './socketTypes.ts';

type Recipients = Pick<ReturnType<SocketServer['to']>, 'emit'>;

export interface RealtimePublisher {
  toUsers: (userIds: string[]) => Recipients;
  /** The members of the walk. */
  toWalk: (walkId: string, excludedUserIds?: string[]) => Recipients;
  addUserToWalk: (walkId: string, userId: string) => void;
  removeUserFromWalk: (walkId: string, userId: string) => void;
  disconnectSession: (sessionId: string) => void;
  /** Joins a socket that is still in its handshake to the rooms of its session, user and walks. */
  admitSocket: (socket: ClientSocket, loadAccess: () => Promise<SocketAccess>) => Promise<void>;
}

export interface SocketAccess {
  session: Session;
  walkIds: string[];
}

// Socket.IO treats an empty room list as "every socket". No socket joins this room, so it keeps the list non-empty.
const EMPTY_ROOM = 'empty';

const getUserRoom = (userId: string): string => `user:${userId}`;
const getWalkRoom = (walkId: string): string => `walk:${walkId}`;
const getSessionRoom = (sessionId: string): string => `session:${sessionId}`;

export function createRealtimePublisher(socketServer: SocketServer): RealtimePublisher {
  // Room operations skip sockets in their handshake. Each handshake collects the user and session ids whose access
  // changed meanwhile, and loads its access again when its own is among them.
  const changedIdsByHandshake = new Set<Set<string>>();
  const recordAccessChange = (id: string): void => changedIdsByHandshake.forEach((changedIds) => changedIds.add(id));

  async function admitSocket(socket: ClientSocket, loadAccess: () => Promise<SocketAccess>): Promise<void> {
    const changedIds = new Set<string>();
    changedIdsByHandshake.add(changedIds);
    const { session, walkIds } = await loadAccess().finally(() => changedIdsByHandshake.delete(changedIds));
    if (changedIds.has(session.id) || changedIds.has(session.userId)) return admitSocket(socket, loadAccess);

    socket.data.session = session;
    await socket.join([getSessionRoom(session.id), getUserRoom(session.userId), ...walkIds.map(getWalkRoom)]);
  }

  return {
    admitSocket,
    toUsers: (userIds) => socketServer.to([EMPTY_ROOM, ...userIds.map(getUserRoom)]),
    toWalk: (walkId, excludedUserIds = []) =>
      socketServer.to(getWalkRoom(walkId)).except(excludedUserIds.map(getUserRoom)),
    addUserToWalk(walkId, userId) {
      recordAccessChange(userId);
      socketServer.in(getUserRoom(userId)).socketsJoin(getWalkRoom(walkId));
    },
    removeUserFromWalk(walkId, userId) {
      recordAccessChange(userId);
      socketServer.in(getUserRoom(userId)).socketsLeave(getWalkRoom(walkId));
    },
    disconnectSession(sessionId) {
      recordAccessChange(sessionId);
      socketServer.in(getSessionRoom(sessionId)).disconnectSockets(true);
    },
  };
}
