import { HOUR_MS, SECOND_MS } from '@sidelight/contracts';
import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/database/pool.ts';
import { recordFix } from '../../src/services/location.service.ts';
import { suspendUser } from '../../src/services/moderation.service.ts';
import { createBlock, createLiveWalk, createParticipation, createTestUser } from '../support/factories.ts';
import { createFixInput, fetchFixes, postFix } from '../support/fixes.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { connectTestSocket } from '../support/testSocket.ts';

const server = setUpTestServer();

const getSharerIds = (socket) => socket.getEvents('loc:update').flatMap(({ fixes }) => fixes.map((fix) => fix.userId));
const getRemovedIds = (socket) => socket.getEvents('loc:update').flatMap(({ removedUserIds }) => removedUserIds);

/** Resolves once every event that the server has already sent to `socket` has arrived. */
const drainSocket = (socket) => socket.emitWithAck('loc:fix', null);

async function createGroup() {
  const viewer = await createTestUser(server);
  const { host, walk } = await createLiveWalk(server, { members: [viewer] });
  const { id: participationId, user: sharer } = await createParticipation(server, walk, 'confirmed');
  const [hostSocket, viewerSocket] = [await connectTestSocket(server, host), await connectTestSocket(server, viewer)];
  return { walk, host, viewer, sharer, participationId, hostSocket, viewerSocket };
}

/** A group whose viewer has received the sharer's fix. */
async function createSharingGroup() {
  const group = await createGroup();
  await postFix(server, group.walk, group.sharer);
  await expect.poll(() => getSharerIds(group.viewerSocket)).toEqual([group.sharer.id]);
  return group;
}

describe('loc:update', () => {
  it('combines the fixes of one interval into one event', async () => {
    const { walk, host, sharer, viewerSocket } = await createGroup();

    await Promise.all([host, sharer].map(({ id }) => recordFix(server.context, walk.id, id, createFixInput(server))));

    await expect
      .poll(() => viewerSocket.getEvents('loc:update'))
      .toMatchObject([{ walkId: walk.id, fixes: [{ userId: host.id }, { userId: sharer.id }], removedUserIds: [] }]);
  });

  it('carries only the fixes that changed', async () => {
    const { walk, host, sharer, viewerSocket } = await createSharingGroup();

    await postFix(server, walk, host);

    await expect.poll(() => getSharerIds(viewerSocket)).toEqual([sharer.id, host.id]);
  });

  it('stops reaching a member who withdraws', async () => {
    const { walk, viewer, sharer, hostSocket, viewerSocket } = await createGroup();
    await viewer.delete(`/walks/${walk.id}/participations/me`);

    await postFix(server, walk, sharer);

    await expect.poll(() => getSharerIds(hostSocket)).toEqual([sharer.id]);
    await drainSocket(viewerSocket);
    expect(viewerSocket.getEvents('loc:update')).toEqual([]);
  });
});

describe('removing a fix', () => {
  describe.each([
    ['turning sharing off', ({ walk, sharer }) => sharer.delete(`/walks/${walk.id}/fixes`)],
    ['a withdrawal', ({ walk, sharer }) => sharer.delete(`/walks/${walk.id}/participations/me`)],
    [
      'a removal',
      ({ host, participationId }) => host.patch(`/participations/${participationId}`, { state: 'declined' }),
    ],
    ['a cancellation', ({ walk, host }) => host.post(`/walks/${walk.id}/cancel`, {})],
    ['a sign-out', ({ sharer }) => sharer.delete('/auth/session')],
    ['an account deletion', ({ sharer }) => sharer.delete('/me')],
    ['a block by the viewer', ({ viewer, sharer }) => viewer.put(`/me/blocks/${sharer.id}`)],
    ['a block by the sharer', ({ viewer, sharer }) => sharer.put(`/me/blocks/${viewer.id}`)],
    ['the end of the walk', () => server.clock.advanceTime(2 * HOUR_MS)],
  ])('after %s', (_description, applyChange) => {
    it('does not list the fix', async () => {
      const group = await createGroup();
      await postFix(server, group.walk, group.sharer).expect(200);

      await applyChange(group);

      expect(await fetchFixes(group.walk, group.viewer)).toEqual([]);
    });

    it('announces the removal', async () => {
      const group = await createSharingGroup();

      await applyChange(group);

      await expect.poll(() => getRemovedIds(group.viewerSocket)).toEqual([group.sharer.id]);
    });
  });

  it('removes the avatar of a suspended user', async () => {
    const { sharer, viewerSocket } = await createSharingGroup();

    await runInTransaction(server.databasePool, (client) =>
      suspendUser(client, sharer.id, server.clock.getCurrentTime()),
    );

    await expect.poll(() => getRemovedIds(viewerSocket)).toEqual([sharer.id]);
  });

  it('keeps nothing of a walk in memory after its end', async () => {
    const { walk } = await createSharingGroup();

    server.clock.setTime(walk.endAt);

    await expect.poll(() => server.context.locationFixStore.getWalkIds()).not.toContain(walk.id);
  });

  it('ignores a fix that was in flight when sharing was turned off', async () => {
    const { walk, viewer, sharer } = await createGroup();
    const inFlightFix = createFixInput(server);
    await sharer.delete(`/walks/${walk.id}/fixes`);

    await postFix(server, walk, sharer, inFlightFix);

    expect(await fetchFixes(walk, viewer)).toEqual([]);
  });

  it('accepts a fix that was taken after sharing was turned off', async () => {
    const { walk, viewer, sharer } = await createSharingGroup();
    await sharer.delete(`/walks/${walk.id}/fixes`);
    server.clock.advanceTime(SECOND_MS);

    await postFix(server, walk, sharer);

    expect(await fetchFixes(walk, viewer)).toMatchObject([{ userId: sharer.id }]);
  });

  it('refuses a fix on the open socket of a member who withdrew', async () => {
    const { walk, viewer, viewerSocket } = await createSharingGroup();
    await viewer.delete(`/walks/${walk.id}/participations/me`);

    const result = await viewerSocket.emitWithAck('loc:fix', { walkId: walk.id, ...createFixInput(server) });

    expect(result.error.code).toBe('NOT_A_MEMBER');
  });
});

describe('blocks', () => {
  it.each([
    ['viewer', 'sharer'],
    ['sharer', 'viewer'],
  ])('withholds a fix from the viewer alone when the %s blocked the %s', async (blockerName, blockedName) => {
    const group = await createGroup();
    const { walk, host, sharer, hostSocket, viewerSocket } = group;
    await createBlock(server, group[blockerName], group[blockedName]);

    await postFix(server, walk, sharer);
    await postFix(server, walk, host);

    await expect.poll(() => getSharerIds(hostSocket)).toEqual([sharer.id, host.id]);
    await expect.poll(() => getSharerIds(viewerSocket)).toEqual([host.id]);
  });

  it('lists a fix again after an unblock', async () => {
    const { walk, viewer, sharer } = await createSharingGroup();
    await viewer.put(`/me/blocks/${sharer.id}`).expect(204);
    await fetchFixes(walk, viewer);

    await viewer.delete(`/me/blocks/${sharer.id}`);

    expect(await fetchFixes(walk, viewer)).toMatchObject([{ userId: sharer.id }]);
  });
});
