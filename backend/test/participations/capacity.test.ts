import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createParticipation, createPublishedWalk, getNotificationKinds } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createFullWalk } from '../support/walkStates.ts';

const server = setUpTestServer();

const approveParticipation = (host, { id }) => host.patch(`/participations/${id}`, { state: 'confirmed' });

function createSpotRequests(walk, count) {
  return Promise.all(Array.from({ length: count }, () => createParticipation(server, walk, 'requested')));
}

it('accepts exactly one of ten parallel approvals for the last spot', async () => {
  const { host, walk } = await createPublishedWalk(server, { capacity: 2 });
  const participations = await createSpotRequests(walk, 10);

  const responses = await Promise.all(participations.map((participation) => approveParticipation(host, participation)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(409)]);
});

it.each(['requested', 'waitlisted', 'declined'])('rejects an approval from %s on a full walk', async (state) => {
  const { host, walk } = await createFullWalk(server);

  const response = await approveParticipation(host, await createParticipation(server, walk, state));

  expect([response.status, response.body.code]).toEqual([409, 'WALK_FULL']);
});

it('rejects the approval of a member who withdrew and asked again after the spot was filled', async () => {
  const { host, walk, member } = await createFullWalk(server);
  await member.delete(`/walks/${walk.id}/participations/me`);
  await approveParticipation(host, await createParticipation(server, walk, 'waitlisted')).expect(200);
  const { body: participation } = await member.post(`/walks/${walk.id}/participations`);

  const response = await approveParticipation(host, participation);

  expect([response.status, response.body.code]).toEqual([409, 'WALK_FULL']);
});

it('accepts a repeated approval of the person who took the last spot', async () => {
  const { host, walk } = await createPublishedWalk(server, { capacity: 2 });

  const response = await approveParticipation(host, await createParticipation(server, walk, 'confirmed'));

  expect(response.status).toBe(200);
});

it('sends one confirmation when the same person is promoted twice in parallel', async () => {
  const { host, walk } = await createPublishedWalk(server);
  const { id, user } = await createParticipation(server, walk, 'waitlisted');

  await Promise.all([approveParticipation(host, { id }), approveParticipation(host, { id })]);

  expect(await getNotificationKinds(server, user)).toEqual(['confirmed']);
  await expect.poll(() => server.pushSender.pushes.filter(({ userId }) => userId === user.id)).toHaveLength(1);
});

const USER_COUNT = 6;

const operationArbitrary = fc.record({
  userIndex: fc.nat(USER_COUNT - 1),
  action: fc.oneof(
    fc.constant('confirmed'),
    fc.constantFrom('waitlisted', 'declined', 'request', 'withdraw', 'resize'),
  ),
  capacity: fc.integer({ min: 2, max: 4 }),
});
const batchArbitrary = fc.array(operationArbitrary, { minLength: 6, maxLength: 10 });

function sendOperation({ host, walk, participations }, { userIndex, action, capacity }) {
  const { id, user } = participations[userIndex];
  if (action === 'request') return user.post(`/walks/${walk.id}/participations`);
  if (action === 'withdraw') return user.delete(`/walks/${walk.id}/participations/me`);
  if (action === 'resize') return host.patch(`/walks/${walk.id}`, { capacity });
  return host.patch(`/participations/${id}`, { state: action });
}

it('never exceeds capacity under random concurrent changes', { timeout: 180_000 }, async () => {
  const property = fc.asyncProperty(fc.array(batchArbitrary, { minLength: 2, maxLength: 4 }), async (batches) => {
    const { host, walk } = await createPublishedWalk(server, { capacity: 3 });
    const scenario = { host, walk, participations: await createSpotRequests(walk, USER_COUNT) };

    for (const batch of batches) {
      const responses = await Promise.all(batch.map((operation) => sendOperation(scenario, operation)));

      const { confirmedCount, capacity } = (await host.get(`/walks/${walk.id}`)).body;
      expect(confirmedCount).toBeLessThanOrEqual(capacity);
      expect(responses.map(({ status }) => status)).not.toContain(500);
    }
  });

  await fc.assert(property, { seed: 20_270_108, numRuns: 20, endOnFailure: true });
});
