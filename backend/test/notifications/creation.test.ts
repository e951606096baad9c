import { DAY_MS, HOUR_MS, MINUTE_MS } from '@sidelight/contracts';
import { describe, expect, it } from 'vitest';
import { emitMessage } from '../support/chatFactories.ts';
import { createBlock, getNotificationKinds } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { connectTestSocket } from '../support/testSocket.ts';
import { createWalkWithMember, fetchNotificationPage, notifyMember } from './notificationSetup.ts';

const server = setUpTestServer();

describe('recipients', () => {
  it.each([
    ['host', 'member'],
    ['member', 'host'],
  ])('skips the member when the %s blocked the %s', async (blockerRole, blockedRole) => {
    const group = await createWalkWithMember(server);
    await createBlock(server, group[blockerRole], group[blockedRole]);

    await notifyMember(server, group, 'invited');

    expect(await getNotificationKinds(server, group.member)).toEqual([]);
  });

  it('skips the actor', async () => {
    const { host, walk } = await createWalkWithMember(server);

    await notifyMember(server, { host, member: host, walk }, 'walk_cancelled');

    expect(await getNotificationKinds(server, host)).toEqual([]);
  });
});

describe('per-kind limits', () => {
  it.each([
    ['host_message', 9 * MINUTE_MS, 1],
    ['host_message', 10 * MINUTE_MS, 2],
    ['photos_added', 23 * HOUR_MS, 1],
    ['photos_added', DAY_MS, 2],
    ['confirmed', 0, 2],
  ])('a second %s after %i ms makes a total of %i', async (kind, delayMs, expectedCount) => {
    const group = await createWalkWithMember(server, { startAt: new Date('2020-01-01T10:00Z') });
    await notifyMember(server, group, kind);
    server.clock.advanceTime(delayMs);

    await notifyMember(server, group, kind);

    expect(await getNotificationKinds(server, group.member)).toHaveLength(expectedCount);
  });

  it('holds for concurrent transactions', async () => {
    const group = await createWalkWithMember(server);

    await Promise.all(Array.from({ length: 6 }, () => notifyMember(server, group, 'photos_added')));

    expect(await getNotificationKinds(server, group.member)).toEqual(['photos_added']);
  });
});

describe('host_message', () => {
  async function sendHostMessage(body) {
    const group = await createWalkWithMember(server);
    const message = await emitMessage(await connectTestSocket(server, group.host), group.walk, body);
    return { ...group, message };
  }

  it.each([
    ['on one line', 'Left at\nthe bridge', 'Left at the bridge'],
    ['up to 200 code points', '📷'.repeat(300), `${'📷'.repeat(200)}…`],
  ])('quotes the host’s message %s', async (_description, body, messageExcerpt) => {
    const { member } = await sendHostMessage(body);

    expect((await fetchNotificationPage(member)).items).toMatchObject([{ kind: 'host_message', messageExcerpt }]);
  });

  it('is not created for a member’s message', async () => {
    const { host, member, walk } = await createWalkWithMember(server);

    await emitMessage(await connectTestSocket(server, member), walk, 'Hello');

    expect(await getNotificationKinds(server, host)).toEqual([]);
  });

  it('disappears with its message', async () => {
    const { host, member, message } = await sendHostMessage('Wrong chat');

    await host.delete(`/messages/${message.id}`);

    expect(await fetchNotificationPage(member)).toMatchObject({ items: [], unreadCount: 0 });
  });

  it('disappears when the recipient leaves the walk', async () => {
    const { member, walk } = await sendHostMessage('Members only');

    await member.delete(`/walks/${walk.id}/participations/me`);

    expect((await fetchNotificationPage(member)).items).toEqual([]);
  });

  it('becomes read when its message is read in the chat', async () => {
    const { member, walk } = await sendHostMessage('Hello');

    await member.put(`/walks/${walk.id}/read-position`, { sequenceNumber: 1 });

    expect((await fetchNotificationPage(member)).items).toMatchObject([{ isRead: true }]);
  });
});
