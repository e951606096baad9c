import { randomUUID } from 'node:crypto';
import { insertComment } from '../../src/models/comment.model.ts';
import { insertMessage } from '../../src/models/message.model.ts';
import { createApiClient } from '../support/apiClient.ts';
import {
  createBlock,
  createEndedWalk,
  createLiveWalk,
  createParticipation,
  createPublishedWalk,
  createTestUser,
} from '../support/factories.ts';
import { createPhoto, insertPhotoRows, postPhoto } from '../support/photoFactories.ts';

function createWalkInPhase(server, phase = 'live') {
  if (phase === 'live') return createLiveWalk(server);
  return createPublishedWalk(server, { status: phase === 'draft' ? 'draft' : 'published' });
}

async function createActor(server, { host, walk }, role) {
  if (role === 'host') return host;
  const user = await createTestUser(server);
  if (role === 'signedOut') return { ...user, token: undefined };
  if (role === 'blocked') await createBlock(server, host, user);
  else if (role !== 'stranger') await createParticipation(server, walk, role, user);
  return user;
}

async function uploadImages({ host, walk }, author) {
  const { coverUrl } = (await postPhoto(host, walk, { fields: { photoType: 'cover' } })).body;
  return { photoId: (await createPhoto(author, walk)).id, fileId: coverUrl.match(/[0-9a-f-]{36}/)[0] };
}

async function requestSignInCode(server, email) {
  await createApiClient(server).post('/auth/code', { email });
  return { email, code: server.mailer.findLatestCode(email) };
}

/**
 * Creates a walk and an `actor` who has `role` in it. `author`, another member and a connection of the actor, owns the
 * participation, message, photo and comment in `ids`.
 */
export async function createCallScenario(server, role, call = {}) {
  const hostedWalk = await createWalkInPhase(server, call.phase);
  const { walk } = hostedWalk;
  const actor = await createActor(server, hostedWalk, role);
  const { id: participationId, user: author } = await createParticipation(server, walk, 'confirmed');
  await createEndedWalk(server, { host: author, members: [actor] });

  const now = server.clock.getCurrentTime();
  const message = await insertMessage(
    server.databasePool,
    author.id,
    { walkId: walk.id, clientId: randomUUID(), body: 'Hello' },
    now,
  );
  const [photoId] = await insertPhotoRows(server, walk, author, 1);
  const comment = await insertComment(server.databasePool, {
    photoId,
    userId: author.id,
    body: 'Lovely',
    createdAt: now,
  });
  const ids = {
    walkId: walk.id,
    userId: author.id,
    participationId,
    messageId: message.id,
    photoId,
    commentId: comment.id,
    notificationId: randomUUID(),
    ...(call.name?.endsWith('.jpg') && (await uploadImages(hostedWalk, author))),
  };
  const signInCode = call.name === 'POST /auth/verify' ? await requestSignInCode(server, author.email) : undefined;
  return { server, ...hostedWalk, actor, author, ids, signInCode };
}
