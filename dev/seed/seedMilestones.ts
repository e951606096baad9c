import { runInTransaction } from '../../backend/src/database/pool.ts';
import { markAwardsSeen } from '../../backend/src/models/milestone.model.ts';
import { awardMilestones } from '../../backend/src/services/milestone.service.ts';
import type { SeedContext } from './seedContext.ts';

/** Adds the awards for the seeded check-ins as seen, so that a demo account opens without a celebration. */
export async function seedMilestones({ databasePool, userIds }: SeedContext): Promise<void> {
  await runInTransaction(databasePool, async (client) => {
    for (const userId of Object.values(userIds)) {
      await markAwardsSeen(client, userId, await awardMilestones(client, userId));
    }
  });
}
