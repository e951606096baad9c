import type { CurrentUser, UserUpdate } from '@sidelight/contracts';
import type { ServiceContext } from '../context.ts';
import { selectCurrentUser, updateUser } from '../models/user.model.ts';

export function getCurrentUser(context: ServiceContext, userId: string): Promise<CurrentUser> {
  return selectCurrentUser(context.databasePool, userId);
}

export function updateCurrentUser(context: ServiceContext, userId: string, update: UserUpdate): Promise<CurrentUser> {
  return updateUser(context.databasePool, userId, update);
}
