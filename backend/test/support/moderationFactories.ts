import { randomUUID } from 'node:crypto';
import { sendMessage } from '../../src/services/message.service.ts';
import { createLiveWalk, createTestUser } from './factories.ts';
import { createComment, insertPhotoRows } from './photoFactories.ts';

/** A live walk with a message, a photo and a comment by `author`. `targetIds` is keyed by a report's `targetType`. */
export async function createReportableContent(server, { text = 'Buy my presets' } = {}) {
  const author = await createTestUser(server, { displayName: 'Preset Seller' });
  const member = await createTestUser(server);
  const { host, walk } = await createLiveWalk(server, { members: [author, member] });

  const message = await sendMessage(server.context, author.id, { walkId: walk.id, clientId: randomUUID(), body: text });
  const [photoId] = await insertPhotoRows(server, walk, author, 1);
  const [commentedPhotoId] = await insertPhotoRows(server, walk, host, 1);
  const comment = await createComment(author, { id: commentedPhotoId }, text);

  const targetIds = { user: author.id, walk: walk.id, message: message.id, photo: photoId, comment: comment.id };
  return { author, member, host, walk, commentedPhotoId, targetIds };
}

export function postReport(reporter, targetType, targetId, overrides = {}) {
  return reporter.post('/reports', { targetType, targetId, reason: 'spam', ...overrides });
}
