import { describe, expect, it } from 'vitest';
import { countBlockedQueries } from '../support/databaseLocks.ts';
import { createEndedWalk, createPublishedWalk, createTestUser } from '../support/factories.ts';
import { readImageFixture } from '../support/imageFixtures.ts';
import { insertPhotoRows, postPhoto } from '../support/photoFactories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

const WRITES = [
  ['a photo upload', ({ user, endedWalk }) => postPhoto(user, endedWalk)],
  [
    'an avatar upload',
    ({ user }) => user.post('/me/avatar').attach('file', readImageFixture('quadrants.jpg'), 'a.jpg'),
  ],
  ['a spot request', ({ user, openWalk }) => user.post(`/walks/${openWalk.id}/participations`)],
  ['a new draft', ({ user }) => user.post('/walks', { title: 'Cranes' })],
  ['a publication', ({ user, draft }) => user.post(`/walks/${draft.id}/publish`)],
  ['a comment', ({ user, photoId }) => user.post(`/photos/${photoId}/comments`, { body: 'Lovely' })],
  ['a profile edit', ({ user }) => user.patch('/me', { bio: 'Still here' })],
  ['a block', ({ user, host }) => user.put(`/me/blocks/${host.id}`)],
  ['the secret award', ({ user }) => user.post('/me/milestones/secret')],
  ['a second deletion', ({ user }) => user.delete('/me')],
];

async function createScenario() {
  const user = await createTestUser(server);
  const { host, walk: endedWalk } = await createEndedWalk(server, { members: [user] });
  const { walk: openWalk } = await createPublishedWalk(server, { host });
  const { walk: draft } = await createPublishedWalk(server, { host: user, status: 'draft' });
  const [photoId] = await insertPhotoRows(server, endedWalk, host, 1);
  return { user, host, endedWalk, openWalk, draft, photoId };
}

async function listRemainingData(user) {
  const { rows } = await server.databasePool.query(
    `SELECT 'profile' AS name FROM users WHERE id = $1 AND (email IS NOT NULL OR bio <> '' OR avatar_file_id IS NOT NULL)
     UNION SELECT 'photo' FROM photos WHERE user_id = $1
     UNION SELECT 'comment' FROM comments WHERE user_id = $1
     UNION SELECT 'request' FROM participations WHERE user_id = $1 AND state = 'requested'
     UNION SELECT 'walk' FROM walks WHERE host_id = $1 AND status <> 'cancelled'
     UNION SELECT 'block' FROM blocks WHERE blocker_id = $1
     UNION SELECT 'award' FROM awarded_milestones WHERE user_id = $1`,
    [user.id],
  );
  return rows.map((row) => row.name);
}

/** Holds the deletion at its last write, which deletes the sessions, until `sendWrite` is waiting for it. */
async function sendDuringDeletion(scenario, sendWrite) {
  const client = await server.databasePool.connect();
  const requests = [];
  try {
    await client.query('BEGIN');
    await client.query('SELECT FROM sessions WHERE user_id = $1 FOR UPDATE', [scenario.user.id]);
    requests.push(Promise.resolve(scenario.user.delete('/me').expect(204)));
    await expect.poll(() => countBlockedQueries(server)).toBe(1);
    requests.push(Promise.resolve(sendWrite(scenario)));
    await expect.poll(() => countBlockedQueries(server)).toBe(2);
  } finally {
    await client.query('ROLLBACK');
    client.release();
  }
  return Promise.all(requests);
}

describe.each(WRITES)('%s by the same user', (_description, sendWrite) => {
  it('leaves nothing when it starts during the deletion', async () => {
    const scenario = await createScenario();

    const [, writeResponse] = await sendDuringDeletion(scenario, sendWrite);

    expect(writeResponse.status).toBeLessThan(500);
    expect(await listRemainingData(scenario.user)).toEqual([]);
  });

  it('leaves nothing when it starts together with the deletion', { repeats: 4 }, async () => {
    const scenario = await createScenario();

    const responses = await Promise.all([sendWrite(scenario), scenario.user.delete('/me')]);

    expect(Math.max(...responses.map(({ status }) => status))).toBeLessThan(500);
    expect(await listRemainingData(scenario.user)).toEqual([]);
  });
});
