import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createBlock, createTestUser } from '../support/factories.ts';
import { createAttendedWalks, createUserWithAwards, fetchMilestone } from '../support/milestoneFactories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

describe('GET /me/milestones', () => {
  it('lists the canisters in the order of their thresholds', async () => {
    const user = await createTestUser(server);

    const { body } = await user.get('/me/milestones');

    expect(body.items.map(({ threshold, stockName }) => [threshold, stockName])).toEqual([
      [1, 'Kodak Gold 200'],
      [2, 'Ilford HP5 Plus'],
      [5, 'Fujifilm Superia X-TRA 400'],
      [10, 'Kodak Tri-X 400'],
      [25, 'Kodak Portra 400'],
      [50, 'Fujifilm Velvia 50'],
      [100, 'Kodachrome 64'],
      [null, 'Secret canister'],
    ]);
  });

  it('gives an award the last two covers up to the walk that earned it', async () => {
    const user = await createTestUser(server);
    const walkIds = (await createAttendedWalks(server, user, 6)).map((walk) => walk.id);
    await server.databasePool.query('UPDATE walks SET cover_file_id = id WHERE id = ANY($1)', [walkIds]);

    const { coverUrls } = await fetchMilestone(user, 'walk_5');

    expect(coverUrls).toEqual([`/media/${walkIds[3]}-thumbnail.jpg`, `/media/${walkIds[4]}-thumbnail.jpg`]);
  });
});

describe('POST /me/milestones/seen', () => {
  it('marks only the given awards', async () => {
    const user = await createUserWithAwards(server, 0);
    await createAttendedWalks(server, user, 2);
    await user.get('/me/milestones');

    await user.post('/me/milestones/seen', { keys: ['walk_1'] });

    const { body } = await user.get('/me/milestones');
    expect(body.items.filter(({ seen }) => seen).map(({ key }) => key)).toEqual(['walk_1']);
  });

  it('does not award a locked canister', async () => {
    const user = await createTestUser(server);

    await user.post('/me/milestones/seen', { keys: ['walk_100'] });

    expect(await fetchMilestone(user, 'walk_100')).toMatchObject({ isEarned: false, awardedAt: null, seen: false });
  });

  it('names an unknown key', async () => {
    const user = await createTestUser(server);

    const response = await user.post('/me/milestones/seen', { keys: ['walk_3'] });

    expect(response.body.fieldErrors).toEqual({ 'keys.0': 'This milestone doesn’t exist.' });
  });
});

describe('the secret canister', () => {
  it('is unnamed until it is earned', async () => {
    const user = await createTestUser(server);

    const responses = await Promise.all([user.get('/me/milestones'), user.get(`/users/${user.id}/milestones`)]);

    expect(responses.map(({ text }) => text).join()).not.toMatch(/aerochrome|infrared/i);
  });

  it('is returned as a new award', async () => {
    const user = await createTestUser(server);

    const { body } = await user.post('/me/milestones/secret');

    expect(body.items.at(-1)).toMatchObject({ stockName: 'Kodak Aerochrome', isEarned: true, seen: false });
  });

  it('is unchanged by a second request', async () => {
    const user = await createTestUser(server);
    await user.post('/me/milestones/secret');
    await user.post('/me/milestones/seen', { keys: ['secret'] });
    const firstAward = await fetchMilestone(user, 'secret');

    await user.post('/me/milestones/secret');

    expect(await fetchMilestone(user, 'secret')).toEqual(firstAward);
  });
});

describe('GET /users/:userId/milestones', () => {
  it('has no time, count or cover that would reveal a walk', async () => {
    const [owner, viewer] = await Promise.all([createUserWithAwards(server, 1), createTestUser(server)]);

    const response = await viewer.get(`/users/${owner.id}/milestones`).expect(200);

    expect(response.text).not.toMatch(/"(awardedAt|seen|coverUrls|checkedInWalkCount)"/);
  });

  it('does not reveal that the owner has blocked the viewer', async () => {
    const [owner, viewer] = await Promise.all([createUserWithAwards(server, 2), createTestUser(server)]);
    await createBlock(server, owner, viewer);

    const { body } = await viewer.get(`/users/${owner.id}/milestones`);

    expect(body.items.filter(({ isEarned }) => isEarned).map(({ key }) => key)).toEqual(['walk_1', 'walk_2']);
  });

  it('refuses an unknown user', async () => {
    const viewer = await createTestUser(server);

    const response = await viewer.get(`/users/${randomUUID()}/milestones`);

    expect(response.body.code).toBe('USER_NOT_FOUND');
  });
});
