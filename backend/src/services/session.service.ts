import type { ServiceContext } from '../context.ts';
import { ApiError } from '../errors.ts';
import { selectMemberWalkIds } from '../models/membership.model.ts';
import { deleteSession, findSessionByToken, type Session } from '../models/session.model.ts';
import type { SocketAccess } from '../sockets/realtimePublisher.ts';
import { endSessionRealtimeAccess } from './realtimeAccess.service.ts';

export async function authenticateToken(context: ServiceContext, token: unknown): Promise<Session> {
  const session = typeof token === 'string' ? await findSessionByToken(context.databasePool, token) : null;
  if (!session) throw new ApiError(401, 'UNAUTHENTICATED', 'Sign in to continue.');
  return session;
}

export async function getSocketAccess(context: ServiceContext, token: unknown): Promise<SocketAccess> {
  const session = await authenticateToken(context, token);
  return { session, walkIds: await selectMemberWalkIds(context.databasePool, session.userId) };
}

/** The session's push devices are deleted with it, by a foreign key. */
export async function revokeSession(context: ServiceContext, session: Session): Promise<void> {
  await deleteSession(context.databasePool, session.id);
  endSessionRealtimeAccess(context, session);
}
