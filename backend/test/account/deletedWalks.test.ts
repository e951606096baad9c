import { describe, expect, it } from 'vitest';
import {
  createEndedWalk,
  createLiveWalk,
  createParticipation,
  createPublishedWalk,
  createTestUser,
  getNotificationKinds,
} from '../support/factories.ts';
import { fetchFixes, postFix } from '../support/fixes.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { connectTestSocket } from '../support/testSocket.ts';

const server = setUpTestServer();

async function createWalkWithMember(createWalk) {
  const member = await createTestUser(server);
  return { member, ...(await createWalk(server, { members: [member] })) };
}

describe('deleting the account of a host', () => {
  it.each([
    ['an upcoming', 'cancelled', createPublishedWalk],
    ['a live', 'cancelled', createLiveWalk],
    ['an ended', 'published', createEndedWalk],
  ])('leaves %s walk %s, hosted by Deleted user', async (_phase, status, createWalk) => {
    const { host, member, walk } = await createWalkWithMember(createWalk);

    await host.delete('/me');

    const { body } = await member.get(`/walks/${walk.id}`);
    expect(body).toMatchObject({ status, host: { displayName: 'Deleted user' } });
  });

  it('notifies the members of a cancelled walk', async () => {
    const { host, member } = await createWalkWithMember(createPublishedWalk);

    await host.delete('/me');

    expect(await getNotificationKinds(server, member)).toEqual(['walk_cancelled']);
  });

  it('deletes the drafts', async () => {
    const { host, walk } = await createPublishedWalk(server, { status: 'draft' });

    await host.delete('/me');

    const { rowCount } = await server.databasePool.query('SELECT FROM walks WHERE id = $1', [walk.id]);
    expect(rowCount).toBe(0);
  });
});

describe('deleting the account of a walker', () => {
  it.each(['requested', 'waitlisted', 'confirmed', 'declined'])('removes a %s attendee', async (state) => {
    const { host, walk } = await createPublishedWalk(server);
    const { user } = await createParticipation(server, walk, state);

    await user.delete('/me');

    const { body } = await host.get(`/walks/${walk.id}/participations`);
    expect(body.items.map((attendee) => attendee.userId)).toEqual([host.id]);
  });

  it('tells the host that a spot is free', async () => {
    const { host, member } = await createWalkWithMember(createPublishedWalk);

    await member.delete('/me');

    expect(await getNotificationKinds(server, host)).toEqual(['participant_withdrew']);
  });

  it('closes their socket', async () => {
    const user = await createTestUser(server);
    const socket = await connectTestSocket(server, user);

    await user.delete('/me');

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('drops their live position', async () => {
    const { host, member, walk } = await createWalkWithMember(createLiveWalk);
    await postFix(server, walk, member);
    expect(await fetchFixes(walk, host)).toHaveLength(1);

    await member.delete('/me');

    expect(await fetchFixes(walk, host)).toEqual([]);
  });

  it('announces the change of an active walk', async () => {
    const { host, member, walk } = await createWalkWithMember(createPublishedWalk);
    const socket = await connectTestSocket(server, host);

    await member.delete('/me');

    await expect.poll(() => socket.getEvents('walk:changed')).toEqual([{ walkId: walk.id }]);
  });

  it('sends user:deleted to the members of an ended walk', async () => {
    const { host, member } = await createWalkWithMember(createEndedWalk);
    const socket = await connectTestSocket(server, host);

    await member.delete('/me');

    await expect.poll(() => socket.getEvents('user:deleted')).toEqual([{ userId: member.id }]);
  });

  it('does not send user:deleted to someone who only requested the walk', async () => {
    const { member, walk } = await createWalkWithMember(createPublishedWalk);
    const socket = await connectTestSocket(server, (await createParticipation(server, walk, 'requested')).user);

    await member.delete('/me');
    await socket.emitWithAck('chat:send', {});

    expect(socket.getEvents('user:deleted')).toEqual([]);
  });
});
