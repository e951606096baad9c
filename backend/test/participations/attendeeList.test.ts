import { expect, it } from 'vitest';
import {
  createBlock,
  createEndedWalk,
  createParticipation,
  createPublishedWalk,
  createTestUser,
} from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

const listAttendees = (user, walk) => user.get(`/walks/${walk.id}/participations`);

async function createWalkWithEveryState() {
  const { host, walk } = await createPublishedWalk(server);
  const usersByState = {};
  for (const state of ['requested', 'waitlisted', 'confirmed', 'declined', 'withdrawn']) {
    usersByState[state] = (await createParticipation(server, walk, state)).user;
  }
  return { host, walk, usersByState };
}

it('shows the host everyone who has not withdrawn, in queue order', async () => {
  const { host, walk } = await createWalkWithEveryState();

  const { body } = await listAttendees(host, walk);

  expect(body.items.map(({ state }) => state)).toEqual([
    'confirmed',
    'requested',
    'waitlisted',
    'confirmed',
    'declined',
  ]);
});

it('shows a member the confirmed people only', async () => {
  const { host, walk, usersByState } = await createWalkWithEveryState();

  const { body } = await listAttendees(usersByState.confirmed, walk);

  expect(body.items.map(({ userId }) => userId)).toEqual([host.id, usersByState.confirmed.id]);
});

it.each(['requested', 'waitlisted', 'declined', 'withdrawn'])('rejects a user who is %s', async (state) => {
  const { walk, usersByState } = await createWalkWithEveryState();

  const response = await listAttendees(usersByState[state], walk);

  expect([response.status, response.body.code]).toEqual([403, 'NOT_A_MEMBER']);
});

it('omits a declined user who has a block with the host', async () => {
  const { host, walk, usersByState } = await createWalkWithEveryState();
  await createBlock(server, usersByState.declined, host);

  const { body } = await listAttendees(host, walk);

  expect(body.items.map(({ state }) => state)).toEqual(['confirmed', 'requested', 'waitlisted', 'confirmed']);
});

it('contains no email address', async () => {
  const { host, walk } = await createWalkWithEveryState();

  const response = await listAttendees(host, walk).expect(200);

  expect(response.text).not.toContain('@example.com');
});

it('includes each person’s flair', async () => {
  const { host, walk } = await createPublishedWalk(server);
  const { user } = await createParticipation(server, walk, 'requested');
  await server.databasePool.query(`UPDATE users SET medium = 'film', subjects = '{Street}' WHERE id = $1`, [user.id]);

  const { body } = await listAttendees(host, walk);

  expect(body.items[1].flair).toEqual({ medium: 'film', cameraBrands: [], subjects: ['Street'], favoriteStocks: [] });
});

it('counts only ended walks in each person’s history', async () => {
  const { host, walk } = await createPublishedWalk(server);
  const user = await createTestUser(server);
  await createEndedWalk(server, { host, members: [user] });
  await createEndedWalk(server, { members: [user] });
  await createEndedWalk(server, { host, members: [user], status: 'cancelled' });
  await createPublishedWalk(server, { host, members: [user] });
  await createParticipation(server, walk, 'requested', user);

  const { body } = await listAttendees(host, walk);

  expect(body.items[1]).toMatchObject({ walkCount: 2, sharedWalkCount: 1 });
});

it('returns 200 people per page', async () => {
  const { host, walk } = await createPublishedWalk(server);
  await Promise.all(Array.from({ length: 201 }, () => createParticipation(server, walk, 'waitlisted')));

  const firstPage = (await listAttendees(host, walk)).body;
  const secondPage = (await listAttendees(host, walk).query({ cursor: firstPage.nextCursor })).body;

  expect(firstPage.items).toHaveLength(200);
  expect(secondPage).toMatchObject({ items: [{ waitlistPosition: 200 }, { waitlistPosition: 201 }], nextCursor: null });
});
