import type { PoolClient } from 'pg';
import type { ServiceContext } from '../context.ts';
import { runInTransaction } from '../database/pool.ts';
import { toWalkCover, updateWalkCover, type WalkCover, type WalkRecord } from '../models/walk.model.ts';
import { enqueueFileDeletion, storeImage, type StoredImage } from './media.service.ts';
import { publishWalkChange } from './realtimeAccess.service.ts';
import { assertIsHost, assertWalkIsActive, getVisibleWalk, lockVisibleWalk } from './walkAccess.service.ts';

export async function setCover(
  context: ServiceContext,
  walkId: string,
  userId: string,
  sourcePath: string,
): Promise<WalkCover> {
  // Checked here to save the image processing, and again under the lock.
  const walk = await getVisibleWalk(context.databasePool, walkId, userId);
  assertCanChangeCover(walk, userId, context.clock.getCurrentTime());

  const { fileId, thumbhash } = await storeImage(context, sourcePath, 'public', async (client, image) => {
    await replaceCover(client, walkId, userId, image, context.clock.getCurrentTime());
    return image;
  });

  await publishWalkChange(context, walkId);
  return toWalkCover(fileId, thumbhash);
}

export async function removeCover(context: ServiceContext, walkId: string, userId: string): Promise<void> {
  await runInTransaction(context.databasePool, (client) =>
    replaceCover(client, walkId, userId, null, context.clock.getCurrentTime()),
  );
  await publishWalkChange(context, walkId);
}

async function replaceCover(
  client: PoolClient,
  walkId: string,
  userId: string,
  image: StoredImage | null,
  now: Date,
): Promise<void> {
  const walk = await lockVisibleWalk(client, walkId, userId);
  assertCanChangeCover(walk, userId, now);
  await updateWalkCover(client, walkId, image, now);
  await enqueueFileDeletion(client, [walk.coverFileId]);
}

function assertCanChangeCover(walk: WalkRecord, userId: string, now: Date): void {
  assertIsHost(walk, userId);
  if (walk.status !== 'draft') assertWalkIsActive(walk, now);
}
