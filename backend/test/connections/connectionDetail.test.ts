import { describe, expect, it } from 'vitest';
import { createConnectedUsers, createNamedUser, createSharedWalk } from '../support/connectionFactories.ts';
import { createBlock, createLiveWalk, createPublishedWalk, createTestUser } from '../support/factories.ts';
import { insertPhotoRows } from '../support/photoFactories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

describe('one connection', () => {
  it('sums up the shared walks only', async () => {
    const { maya, noor, walk } = await createConnectedUsers(server);
    const firstWalk = await createSharedWalk(server, [noor, maya], { ageDays: 30 });
    await createSharedWalk(server, [noor], { ageDays: 60 });

    const response = await maya.get(`/me/connections/${noor.id}`);

    expect(response.body).toMatchObject({
      walkIds: [walk.id, firstWalk.id],
      sharedWalkCount: 2,
      sharedDistanceM: 2 * walk.route.distanceM,
      firstWalk: { id: firstWalk.id },
    });
  });

  it('counts the photos of the shared walks, except those of blocked people', async () => {
    const { maya, noor, walk } = await createConnectedUsers(server);
    const blockedUser = await createTestUser(server);
    await insertPhotoRows(server, walk, noor, 3);
    await insertPhotoRows(server, walk, blockedUser, 2);
    await createBlock(server, maya, blockedUser);

    expect((await maya.get(`/me/connections/${noor.id}`)).body.sharedPhotoCount).toBe(3);
  });

  it('lists only the upcoming walks that the person hosts', async () => {
    const { maya, noor } = await createConnectedUsers(server);
    await createPublishedWalk(server, { host: noor, title: 'Hosted' });
    await createPublishedWalk(server, { host: noor, status: 'draft' });
    await createPublishedWalk(server, { host: noor, status: 'cancelled' });
    await createPublishedWalk(server, { members: [noor] });

    const { hostedWalks } = (await maya.get(`/me/connections/${noor.id}`)).body;

    expect(hostedWalks.map(({ title }) => title)).toEqual(['Hosted']);
  });

  it('continues the timeline with older walks on its second page', async () => {
    const { maya, noor } = await createConnectedUsers(server);
    for (let ageDays = 2; ageDays <= 22; ageDays += 1) {
      await createSharedWalk(server, [maya, noor], { title: `Day ${ageDays}`, ageDays });
    }
    const { nextCursor } = (await maya.get(`/me/connections/${noor.id}/walks`)).body;

    const response = await maya.get(`/me/connections/${noor.id}/walks?cursor=${nextCursor}`);

    expect(response.body).toMatchObject({ items: [{ title: 'Day 21' }, { title: 'Day 22' }], nextCursor: null });
  });

  describe.each(['', '/walks', '/invitable-walks'])('GET /me/connections/:userId%s', (suffix) => {
    it('answers 404 for a stranger', async () => {
      const { maya } = await createConnectedUsers(server);
      const stranger = await createTestUser(server);

      const response = await maya.get(`/me/connections/${stranger.id}${suffix}`);

      expect([response.status, response.body.code]).toEqual([404, 'CONNECTION_NOT_FOUND']);
    });

    it('answers 404 for someone who blocked the viewer', async () => {
      const { maya, noor } = await createConnectedUsers(server);
      await createBlock(server, noor, maya);

      const response = await maya.get(`/me/connections/${noor.id}${suffix}`);

      expect([response.status, response.body.code]).toEqual([404, 'CONNECTION_NOT_FOUND']);
    });
  });
});

describe('new connections of a walk', () => {
  async function fetchNewNames(user, walk) {
    const { items } = (await user.get(`/walks/${walk.id}/new-connections`)).body;
    return items.map(({ displayName }) => displayName);
  }

  it('leaves out people from an earlier walk', async () => {
    const { maya, noor } = await createConnectedUsers(server);
    const walk = await createSharedWalk(server, [maya, noor, await createNamedUser(server, 'Theo')], { ageDays: 0.5 });

    expect(await fetchNewNames(maya, walk)).toEqual(['Theo']);
  });

  it('keeps people who were on a later walk too', async () => {
    const { maya, noor, walk } = await createConnectedUsers(server);
    await createSharedWalk(server, [maya, noor], { ageDays: 0.5 });

    expect(await fetchNewNames(maya, walk)).toEqual(['Noor Haddad']);
  });

  it('is empty while the walk is live', async () => {
    const { host, walk } = await createLiveWalk(server, { members: [await createTestUser(server)] });

    expect(await fetchNewNames(host, walk)).toEqual([]);
  });

  it('is refused to a non-member', async () => {
    const { walk } = await createConnectedUsers(server);
    const stranger = await createTestUser(server);

    expect((await stranger.get(`/walks/${walk.id}/new-connections`)).status).toBe(403);
  });
});
