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
  /** Clients treat this as a network failure, and reconnect after a random delay. */
  closeAllConnections: () => void;
  /** Joins a socket that is still in its handshake to the rooms of its session, user and walks. */
  admitSocket: (socket: ClientSocket, loadAccess: () => Promise<SocketAccess>) => Promise<void>;
}

export interface SocketAccess {
  session: Session;
  walkIds: string[];
}

/** Room operations skip a socket in its handshake, so it loads its access again if that changed meanwhile. */
interface Handshake {
  /** The ids of the users and sessions whose access changed. */
  changedIds: Set<string>;
  /** True when anyone's access may have changed. */
  isOutdated: boolean;
}

// Socket.IO treats an empty room list as "every socket". No socket joins this room, so it keeps the list non-empty.
const EMPTY_ROOM = 'empty';

const getUserRoom = (userId: string): string => `user:${userId}`;
const getWalkRoom = (walkId: string): string => `walk:${walkId}`;
const getSessionRoom = (sessionId: string): string => `session:${sessionId}`;

export function createRealtimePublisher(socketServer: SocketServer): RealtimePublisher {
  const handshakes = new Set<Handshake>();

  function recordAccessChange(userOrSessionId: string): void {
    for (const handshake of handshakes) handshake.changedIds.add(userOrSessionId);
  }

  async function admitSocket(socket: ClientSocket, loadAccess: () => Promise<SocketAccess>): Promise<void> {
    const handshake: Handshake = { changedIds: new Set(), isOutdated: false };
    handshakes.add(handshake);
    const { session, walkIds } = await loadAccess().finally(() => handshakes.delete(handshake));
    const { changedIds, isOutdated } = handshake;
    if (isOutdated || changedIds.has(session.id) || changedIds.has(session.userId))
      return admitSocket(socket, loadAccess);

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
    closeAllConnections() {
      for (const handshake of handshakes) handshake.isOutdated = true;
      for (const socket of socketServer.sockets.sockets.values()) socket.conn.close(true);
    },
  };
}
