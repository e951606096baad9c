import { MINUTE_MS } from '@sidelight/contracts';
import { expect, it } from 'vitest';
import { createNotification } from '../support/chatFactories.ts';
import { createBlock, createTestUser } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createWalkWithMember, fetchNotificationPage } from './notificationSetup.ts';

const server = setUpTestServer();

async function createTwoNotifications() {
  const { host, member, walk } = await createWalkWithMember(server);
  const olderId = await createNotification(server, member, { kind: 'waitlisted', walkId: walk.id, actorId: host.id });
  server.clock.advanceTime(MINUTE_MS);
  await createNotification(server, member, { kind: 'confirmed', walkId: walk.id, actorId: host.id });
  return { host, member, walk, olderId };
}

it('lists the notifications newest first', async () => {
  const { member, walk } = await createTwoNotifications();

  expect(await fetchNotificationPage(member)).toMatchObject({
    items: [
      { kind: 'confirmed', walkId: walk.id, walk: { title: 'Harbour light' }, actor: { displayName: 'Jon Reyes' } },
      { kind: 'waitlisted', walkId: walk.id },
    ],
    nextCursor: null,
    unreadCount: 2,
  });
});

it('does not list another user’s notifications', async () => {
  const { host } = await createTwoNotifications();

  expect(await fetchNotificationPage(host)).toEqual({ items: [], nextCursor: null, unreadCount: 0 });
});

it('hides earlier notifications after a block with their actor', async () => {
  const { host, member } = await createTwoNotifications();

  await createBlock(server, member, host);

  expect(await fetchNotificationPage(member)).toMatchObject({ items: [], unreadCount: 0 });
});

it('keeps a notification without an actor after a block', async () => {
  const { member, walk } = await createWalkWithMember(server);
  await createNotification(server, member, { kind: 'walk_reminder', walkId: walk.id });

  await createBlock(server, member, await createTestUser(server));

  expect((await fetchNotificationPage(member)).items).toMatchObject([{ kind: 'walk_reminder' }]);
});

it('pages through notifications with equal creation times', async () => {
  const { member, walk } = await createWalkWithMember(server);
  const notification = { kind: 'invited', walkId: walk.id, createdAt: server.clock.getCurrentTime() };
  const ids = await Promise.all(Array.from({ length: 33 }, () => createNotification(server, member, notification)));

  const firstPage = await fetchNotificationPage(member);
  const secondPage = (await member.get(`/me/notifications?cursor=${firstPage.nextCursor}`)).body;

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id).sort()).toEqual(ids.sort());
});

it('rejects a malformed cursor', async () => {
  const user = await createTestUser(server);

  const response = await user.get('/me/notifications?cursor=abc');

  expect(response.body.fieldErrors).toEqual({ cursor: 'This list is out of date. Refresh it.' });
});

it('marks one notification as read', async () => {
  const { member, olderId } = await createTwoNotifications();

  await member.post(`/me/notifications/${olderId}/read`);

  expect((await fetchNotificationPage(member)).items).toMatchObject([{ isRead: false }, { isRead: true }]);
});

it('marks every notification as read', async () => {
  const { member } = await createTwoNotifications();

  await member.post('/me/notifications/read');

  expect((await fetchNotificationPage(member)).unreadCount).toBe(0);
});

it('does not mark another user’s notification', async () => {
  const { host, member, olderId } = await createTwoNotifications();

  await host.post(`/me/notifications/${olderId}/read`);

  expect((await fetchNotificationPage(member)).unreadCount).toBe(2);
});
