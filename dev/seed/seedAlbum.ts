import { readdirSync } from 'node:fs';
import { parse } from 'node:path';
import { addMinutes } from 'date-fns/addMinutes';
import { insertComment } from '../../backend/src/models/comment.model.ts';
import { insertPhoto } from '../../backend/src/models/photo.model.ts';
import { storeImage } from '../../backend/src/services/media.service.ts';
import { DEMO_ACCOUNTS } from './demoAccounts.ts';
import { DEMO_COMMENTS } from './demoConversations.ts';
import { getDemoTimeWindow } from './demoSchedule.ts';
import type { DemoWalk } from './demoWalks.ts';
import { getDemoImagePath, IMAGE_DIRECTORY, type SeedContext } from './seedContext.ts';

const IMAGE_NAMES = readdirSync(IMAGE_DIRECTORY).map((fileName) => parse(fileName).name);
const DEMO_EXPOSURE = { focalLengthMm: 23, fNumber: 2, exposureTimeS: 1 / 250, iso: 400 };
const MAX_PHOTOGRAPHER_COUNT = 4;

export async function seedAlbum(context: SeedContext, walkId: string, demoWalk: DemoWalk): Promise<void> {
  const { host, confirmed = [], photoCount = 0, coverImage = '' } = demoWalk;
  const photographers = [host, ...confirmed].slice(0, MAX_PHOTOGRAPHER_COUNT);
  const { startAt } = getDemoTimeWindow(demoWalk.start, context.now);

  for (let index = 0; index < photoCount; index += 1) {
    const author = photographers[(index + 1) % photographers.length];
    const commenter = photographers[(index + 2) % photographers.length];
    const { medium, cameraBrands } = DEMO_ACCOUNTS[author].flair;
    const exposure = medium === 'film' ? null : { ...DEMO_EXPOSURE, camera: cameraBrands[0] };
    const imageName = IMAGE_NAMES[(IMAGE_NAMES.indexOf(coverImage) + index) % IMAGE_NAMES.length];
    const createdAt = addMinutes(startAt, photoCount - index);

    const photoId = await storeImage(context, getDemoImagePath(imageName), 'members', (client, image) =>
      insertPhoto(client, { ...image, exposure, walkId, userId: context.userIds[author], clientId: null, createdAt }),
    );
    if (index % 5 !== 0) continue;
    for (const [commentIndex, accountKey] of [commenter, author, commenter].entries()) {
      await insertComment(context.databasePool, {
        photoId,
        userId: context.userIds[accountKey],
        body: DEMO_COMMENTS[commentIndex],
        createdAt: addMinutes(createdAt, commentIndex + 1),
      });
    }
  }
}
