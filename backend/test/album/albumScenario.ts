import { createEndedWalk, createTestUser, type TestBackend } from '../support/factories.ts';
import { createPhoto } from '../support/photoFactories.ts';

/** An ended walk with three members and one photo, by `photographer`. */
export async function createAlbum(server: TestBackend) {
  const photographer = await createTestUser(server, { displayName: 'Noor Haddad' });
  const member = await createTestUser(server, { displayName: 'Maya Okafor' });
  const { host, walk } = await createEndedWalk(server, { members: [photographer, member] });
  return { host, walk, photographer, member, photo: await createPhoto(photographer, walk) };
}

export async function markWalkCancelled(server: TestBackend, walk: { id: string }) {
  await server.databasePool.query(`UPDATE walks SET status = 'cancelled' WHERE id = $1`, [walk.id]);
}
