import { HOUR_MS, MINUTE_MS } from '@sidelight/contracts';
import { expect, it } from 'vitest';
import { createDueReminders } from '../../src/services/notification.service.ts';
import { deliverNotification } from '../../src/services/notificationDelivery.service.ts';
import { createNotification } from '../support/chatFactories.ts';
import { createParticipation, getNotificationKinds, getRelativeTime } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createWalkWithMember, getPushes } from './notificationSetup.ts';

const server = setUpTestServer();

function createWalkStartingIn(offsetMs, walkOptions) {
  return createWalkWithMember(server, { startAt: getRelativeTime(server, offsetMs), ...walkOptions });
}

function postponeWalkByThreeHours(walk) {
  return server.databasePool.query(
    `UPDATE walks SET start_at = start_at + interval '3 hours', end_at = end_at + interval '3 hours' WHERE id = $1`,
    [walk.id],
  );
}

it.each([
  [65, []],
  [60, ['walk_reminder']],
  [5, ['walk_reminder']],
  [-1, []],
])('a sweep %i minutes before the start creates %j', async (leadTimeMinutes, expectedKinds) => {
  const { member } = await createWalkStartingIn(leadTimeMinutes * MINUTE_MS);

  await createDueReminders(server.context);

  expect(await getNotificationKinds(server, member)).toEqual(expectedKinds);
});

it('reminds once however often the sweep runs', async () => {
  const { host } = await createWalkStartingIn(HOUR_MS);

  await Promise.all([createDueReminders(server.context), createDueReminders(server.context)]);
  await createDueReminders(server.context);

  expect(await getNotificationKinds(server, host)).toEqual(['walk_reminder']);
});

it.each(['requested', 'waitlisted', 'declined', 'withdrawn'])('does not remind a %s user', async (state) => {
  const { walk } = await createWalkStartingIn(HOUR_MS);
  const { user } = await createParticipation(server, walk, state);

  await createDueReminders(server.context);

  expect(await getNotificationKinds(server, user)).toEqual([]);
});

it('does not remind of a cancelled walk', async () => {
  const { member } = await createWalkStartingIn(HOUR_MS, { status: 'cancelled' });

  await createDueReminders(server.context);

  expect(await getNotificationKinds(server, member)).toEqual([]);
});

it('reminds again before a changed start time', async () => {
  const { host, walk } = await createWalkStartingIn(HOUR_MS);
  await createDueReminders(server.context);
  await postponeWalkByThreeHours(walk);
  server.clock.advanceTime(3 * HOUR_MS);

  await createDueReminders(server.context);

  expect(await getNotificationKinds(server, host)).toEqual(['walk_reminder', 'walk_reminder']);
});

it.each([
  ['was postponed', ({ walk }) => postponeWalkByThreeHours(walk)],
  ['was cancelled', ({ host, walk }) => host.post(`/walks/${walk.id}/cancel`, {}).expect(200)],
  ['has started', () => server.clock.advanceTime(3 * HOUR_MS)],
])('does not push a delayed reminder after the walk %s', async (_description, changeWalk) => {
  const group = await createWalkStartingIn(2 * HOUR_MS);
  const id = await createNotification(server, group.member, { kind: 'walk_reminder', walkId: group.walk.id });
  await changeWalk(group);

  await deliverNotification(server.context, id);

  expect(getPushes(server, group.member).map(({ kind }) => kind)).not.toContain('walk_reminder');
});

it('gives the start in the named time zone of the walk', async () => {
  server.clock.setTime('2027-06-11T22:30Z');
  const startAt = new Date('2027-06-11T23:30Z');
  const { member } = await createWalkWithMember(server, { startAt, timeZone: 'America/Toronto' });

  await createDueReminders(server.context);

  await expect
    .poll(() => getPushes(server, member).at(0)?.payload)
    .toMatchObject({
      title: 'Starts in 1 hour',
      body: 'Meet at Domkyrkan on Fri 11 June at 19:30 Toronto time for Harbour light.',
    });
});
