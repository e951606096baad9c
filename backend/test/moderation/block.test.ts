import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createConnectedUsers, fetchConnectionNames, insertMembers } from '../support/connectionFactories.ts';
import {
  createLiveWalk,
  createParticipation,
  createPublishedWalk,
  createTestUser,
  getNotificationKinds,
  TEST_MEETING_POINT,
} from '../support/factories.ts';
import { createReportableContent } from '../support/moderationFactories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { connectTestSocket } from '../support/testSocket.ts';

const server = setUpTestServer();
const { lat, lng } = TEST_MEETING_POINT;

const blockUser = (blocker, blocked) => blocker.put(`/me/blocks/${blocked.id}`).expect(204);

async function selectParticipationState(walk, user) {
  const sql = 'SELECT state FROM participations WHERE walk_id = $1 AND user_id = $2';
  return (await server.databasePool.query(sql, [walk.id, user.id])).rows.at(0)?.state;
}

describe.each([
  ['the host blocks the walker', (host, walker) => blockUser(host, walker)],
  ['the walker blocks the host', (host, walker) => blockUser(walker, host)],
])('when %s', (_direction, applyBlock) => {
  it('removes each from the other’s connections', async () => {
    const { maya, noor } = await createConnectedUsers(server);

    await applyBlock(maya, noor);

    expect([await fetchConnectionNames(maya), await fetchConnectionNames(noor)]).toEqual([[], []]);
  });

  it.each(['requested', 'waitlisted', 'confirmed'])('withdraws a %s participation', async (state) => {
    const { host, walk } = await createPublishedWalk(server);
    const { user } = await createParticipation(server, walk, state);

    await applyBlock(host, user);

    expect(await selectParticipationState(walk, user)).toBe('withdrawn');
  });

  it('notifies neither of them', async () => {
    const walker = await createTestUser(server);
    const { host } = await createPublishedWalk(server, { members: [walker] });

    await applyBlock(host, walker);

    expect([await getNotificationKinds(server, host), await getNotificationKinds(server, walker)]).toEqual([[], []]);
  });

  it('keeps the spot on an ended walk', async () => {
    const { maya, noor, walk } = await createConnectedUsers(server);

    await applyBlock(maya, noor);

    expect(await selectParticipationState(walk, noor)).toBe('confirmed');
  });

  it('removes the walk from the walker’s own list', async () => {
    const walker = await createTestUser(server);
    const { host, walk } = await createPublishedWalk(server, { members: [walker] });

    await applyBlock(host, walker);

    expect((await walker.get('/me/walks').expect(200)).text).not.toContain(walk.id);
  });

  it('hides the walk from the walker’s search', async () => {
    const walker = await createTestUser(server);
    const { host, walk } = await createPublishedWalk(server, { meetingPoint: { ...TEST_MEETING_POINT, lat: 10 } });

    await applyBlock(host, walker);

    expect((await walker.get(`/walks?lat=10&lng=${lng}&radiusKm=5`).expect(200)).text).not.toContain(walk.id);
  });

  it('closes the chat of a live walk to the walker’s open socket', async () => {
    const walker = await createTestUser(server);
    const { host, walk } = await createLiveWalk(server, { members: [walker] });
    const socket = await connectTestSocket(server, walker);

    await applyBlock(host, walker);

    const result = await socket.emitWithAck('chat:send', { walkId: walk.id, clientId: randomUUID(), body: 'Hello?' });
    expect(result.error.code).toBe('WALK_NOT_FOUND');
  });

  it('leaves no request that races with the block', async () => {
    const { host, walk } = await createPublishedWalk(server);
    const walkers = await Promise.all(Array.from({ length: 20 }, () => createTestUser(server)));

    for (const walker of walkers) {
      await Promise.all([applyBlock(host, walker), walker.post(`/walks/${walk.id}/participations`)]);
    }

    expect(await Promise.all(walkers.map((walker) => selectParticipationState(walk, walker)))).not.toContain(
      'requested',
    );
  });
});

describe('on the walk of a third person', () => {
  it('removes each from the other’s live map', async () => {
    const members = [await createTestUser(server), await createTestUser(server)];
    const { walk } = await createLiveWalk(server, { members });
    const fix = { lat, lng, accuracyM: 5, at: server.clock.getCurrentTime().toISOString() };
    await Promise.all(members.map((member) => member.post(`/walks/${walk.id}/fixes`, fix)));

    await blockUser(members[0], members[1]);

    const responses = await Promise.all(members.map((member) => member.get(`/walks/${walk.id}/fixes`)));
    expect(responses.map(({ body }) => body.items.map(({ userId }) => userId))).toEqual([
      [members[0].id],
      [members[1].id],
    ]);
  });

  it.each([
    ['message', ({ walk }) => `/walks/${walk.id}/messages`],
    ['photo', ({ walk }) => `/walks/${walk.id}/photos`],
    ['comment', ({ commentedPhotoId }) => `/photos/${commentedPhotoId}/comments`],
  ])('hides the blocked person’s %s from the blocker', async (contentType, getPath) => {
    const content = await createReportableContent(server);

    await blockUser(content.member, content.author);

    expect((await content.member.get(getPath(content)).expect(200)).text).not.toContain(content.targetIds[contentType]);
  });
});

describe('the list of blocks', () => {
  it('lists a person once after a repeated block', async () => {
    const { maya, noor } = await createConnectedUsers(server);

    await Promise.all([blockUser(maya, noor), blockUser(maya, noor)]);

    expect((await maya.get('/me/blocks')).body).toMatchObject({ items: [{ user: { id: noor.id } }], totalCount: 1 });
  });

  it('shows the blocked person nothing', async () => {
    const { maya, noor } = await createConnectedUsers(server);

    await blockUser(maya, noor);

    expect((await noor.get('/me/blocks')).body.items).toEqual([]);
  });

  it('continues on a second page', async () => {
    const { maya, walk } = await createConnectedUsers(server);
    const userIds = await insertMembers(server, walk, Array(51).fill('Sam Lee'));
    await Promise.all(userIds.map((id) => blockUser(maya, { id })));

    const { body: firstPage } = await maya.get('/me/blocks');
    const { body: secondPage } = await maya.get(`/me/blocks?cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items, ...secondPage.items].map(({ user }) => user.id).toSorted()).toEqual(userIds.toSorted());
  });

  it('restores the connection on unblocking', async () => {
    const { maya, noor } = await createConnectedUsers(server);
    await blockUser(maya, noor);

    await maya.delete(`/me/blocks/${noor.id}`);

    expect(await fetchConnectionNames(noor)).toEqual(['Maya Okafor']);
  });

  it('does not let the blocked person undo the block', async () => {
    const { maya, noor } = await createConnectedUsers(server);
    await blockUser(maya, noor);

    await noor.delete(`/me/blocks/${maya.id}`).expect(204);

    expect(await fetchConnectionNames(noor)).toEqual([]);
  });

  it('rejects a block of oneself', async () => {
    const user = await createTestUser(server);

    expect((await user.put(`/me/blocks/${user.id.toUpperCase()}`)).body.code).toBe('CANNOT_BLOCK_SELF');
  });

  it('rejects a block of an unknown user', async () => {
    const user = await createTestUser(server);

    expect((await user.put(`/me/blocks/${randomUUID()}`)).body.code).toBe('USER_NOT_FOUND');
  });
});
