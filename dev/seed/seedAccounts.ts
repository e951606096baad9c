import { subDays } from 'date-fns/subDays';
import type { ServiceContext } from '../../backend/src/context.ts';
import { updateUser, upsertUserByEmail } from '../../backend/src/models/user.model.ts';
import { setAvatar } from '../../backend/src/services/avatar.service.ts';
import { DEMO_ACCOUNT_ENTRIES, getDemoEmail } from './demoAccounts.ts';
import { getDemoImagePath, type DemoUserIds } from './seedContext.ts';

const ACCOUNT_AGE_DAYS = 125;

export async function seedAccounts(context: ServiceContext): Promise<DemoUserIds> {
  const createdAt = subDays(context.clock.getCurrentTime(), ACCOUNT_AGE_DAYS);
  const userIds: Partial<DemoUserIds> = {};

  for (const [accountKey, { displayName, bio, flair, avatarImage }] of DEMO_ACCOUNT_ENTRIES) {
    const { user } = await upsertUserByEmail(context.databasePool, getDemoEmail(accountKey), createdAt);
    userIds[accountKey] = user.id;
    if (user.displayName !== null) continue;

    await updateUser(context.databasePool, user.id, { displayName, bio, flair });
    if (avatarImage) await setAvatar(context, user.id, getDemoImagePath(avatarImage));
  }
  return userIds as DemoUserIds;
}
