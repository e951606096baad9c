import type { ServiceContext } from '../../backend/src/context.ts';
import { findWalk } from '../../backend/src/models/walk.model.ts';
import { createCachingMediaStorage } from './cachingMediaStorage.ts';
import { getDemoWalkId } from './demoIds.ts';
import { DEMO_WALK_ENTRIES } from './demoWalks.ts';
import { seedAccounts } from './seedAccounts.ts';
import { seedAlbum } from './seedAlbum.ts';
import type { DemoUserIds, SeedContext } from './seedContext.ts';
import { seedMessages, seedNotifications } from './seedConversations.ts';
import { seedMilestones } from './seedMilestones.ts';
import { rescheduleExpiredWalk, seedWalk } from './seedWalk.ts';

/**
 * Adds the demo accounts and walks that are missing, and moves the demo walks whose time has passed, so that one is
 * always live. It deletes nothing and changes no other row.
 */
export async function seedDemoData(serviceContext: ServiceContext): Promise<DemoUserIds> {
  const mediaStorage = createCachingMediaStorage(serviceContext.mediaStorage);
  const userIds = await seedAccounts({ ...serviceContext, mediaStorage });
  const context: SeedContext = { ...serviceContext, mediaStorage, userIds, now: serviceContext.clock.getCurrentTime() };

  for (const [walkKey, demoWalk] of DEMO_WALK_ENTRIES) {
    const walkId = getDemoWalkId(walkKey);
    const existingWalk = await findWalk(context.databasePool, walkId);
    if (existingWalk) {
      await rescheduleExpiredWalk(context, existingWalk, demoWalk);
      continue;
    }
    await seedWalk(context, walkId, demoWalk);
    await seedAlbum(context, walkId, demoWalk);
    await seedMessages(context, walkKey);
    await seedNotifications(context, walkId, demoWalk);
  }
  await seedMilestones(context);
  return userIds;
}
