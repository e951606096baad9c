import { describe, expect, it } from 'vitest';
import { createEndedWalk, createLiveWalk, createTestUser } from '../support/factories.ts';
import {
  checkInOnNewWalk,
  createAttendedWalks,
  createLiveAttendance,
  createUserWithAwards,
  fetchMilestone,
  selectAwardedKeys,
} from '../support/milestoneFactories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { connectTestSocket } from '../support/testSocket.ts';

const server = setUpTestServer();

async function countAwardEvents(socket) {
  // A socket delivers in order, so every earlier event has arrived once this one is acknowledged.
  await socket.emitWithAck('chat:send', {});
  return socket.getEvents('milestone:awarded').length;
}

describe('opening a profile', () => {
  it.each([
    [0, []],
    [1, ['walk_1']],
    [4, ['walk_1', 'walk_2']],
    [5, ['walk_1', 'walk_2', 'walk_5']],
    [99, ['walk_1', 'walk_2', 'walk_5', 'walk_10', 'walk_25', 'walk_50']],
    [100, ['walk_1', 'walk_2', 'walk_5', 'walk_10', 'walk_25', 'walk_50', 'walk_100']],
  ])('awards %i earlier walks with %j', async (walkCount, expectedKeys) => {
    const user = await createTestUser(server);
    await createAttendedWalks(server, user, walkCount);

    await user.get('/me/milestones');

    expect(await selectAwardedKeys(server, user)).toEqual(expectedKeys);
  });

  it('awards the owner when another user opens it', async () => {
    const [owner, viewer] = await Promise.all([createTestUser(server), createTestUser(server)]);
    await createAttendedWalks(server, owner, 2);

    await viewer.get(`/users/${owner.id}/milestones`);

    expect(await selectAwardedKeys(server, owner)).toEqual(['walk_1', 'walk_2']);
  });

  it('dates an award by the check-in that earned it', async () => {
    const user = await createTestUser(server);
    const walks = await createAttendedWalks(server, user, 3);

    const { awardedAt } = await fetchMilestone(user, 'walk_2');

    expect(awardedAt).toBe(walks[1].startAt.toISOString());
  });

  it('does not count a walk without a check-in', async () => {
    const { host } = await createEndedWalk(server);

    const { body } = await host.get('/me/milestones');

    expect(body.checkedInWalkCount).toBe(0);
  });

  it('does not count a cancelled walk', async () => {
    const user = await createTestUser(server);
    await createAttendedWalks(server, user, 1, { status: 'cancelled' });

    const { body } = await user.get('/me/milestones');

    expect(body.checkedInWalkCount).toBe(0);
  });
});

describe('a check-in', () => {
  it('awards every threshold up to the new count', async () => {
    const user = await createTestUser(server);
    await createAttendedWalks(server, user, 4);

    await checkInOnNewWalk(server, user);

    expect(await selectAwardedKeys(server, user)).toEqual(['walk_1', 'walk_2', 'walk_5']);
  });

  it('counts for a host who checks themselves in', async () => {
    const { host, walk } = await createLiveWalk(server);
    const [participation] = (await host.get(`/walks/${walk.id}/participations`)).body.items;

    await host.patch(`/participations/${participation.id}`, { checkedIn: true });

    expect(await selectAwardedKeys(server, host)).toEqual(['walk_1']);
  });

  it.each([
    [1, 1],
    [2, 0],
  ])('after %i walks sends %i milestone:awarded events', async (walkCount, expectedEventCount) => {
    const user = await createUserWithAwards(server, walkCount);
    const socket = await connectTestSocket(server, user);

    await checkInOnNewWalk(server, user);

    expect(await countAwardEvents(socket)).toBe(expectedEventCount);
  });

  it.each([
    ['is removed', ({ setCheckIn }) => setCheckIn(false)],
    ['is on a walk that is then cancelled', ({ host, walk }) => host.post(`/walks/${walk.id}/cancel`, {}).expect(200)],
  ])('keeps its award when it %s', async (_description, undoCheckIn) => {
    const user = await createTestUser(server);

    await undoCheckIn(await checkInOnNewWalk(server, user));

    expect((await fetchMilestone(user, 'walk_1')).isEarned).toBe(true);
  });

  it('leaves a seen award seen when it is removed and repeated', async () => {
    const user = await createTestUser(server);
    const { setCheckIn } = await checkInOnNewWalk(server, user);
    await user.post('/me/milestones/seen', { keys: ['walk_1'] });

    await setCheckIn(false);
    await setCheckIn(true);

    expect((await fetchMilestone(user, 'walk_1')).seen).toBe(true);
  });

  it('counts a concurrent check-in on another walk', { repeats: 10 }, async () => {
    const user = await createTestUser(server);
    const attendances = [await createLiveAttendance(server, user), await createLiveAttendance(server, user)];

    await Promise.all(attendances.map(({ setCheckIn }) => setCheckIn(true)));

    expect(await selectAwardedKeys(server, user)).toEqual(['walk_1', 'walk_2']);
  });

  it('announces its award once among concurrent repetitions and profile requests', async () => {
    const user = await createTestUser(server);
    const { setCheckIn } = await createLiveAttendance(server, user);
    const socket = await connectTestSocket(server, user);

    await Promise.all(Array.from({ length: 5 }).flatMap(() => [setCheckIn(true), user.get('/me/milestones')]));

    expect(await countAwardEvents(socket)).toBe(1);
  });
});
