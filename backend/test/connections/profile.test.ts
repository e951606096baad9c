import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createConnectedUsers,
  createNamedUser,
  createSharedWalk,
  markAccountDeleted,
} from '../support/connectionFactories.ts';
import { createBlock, createPublishedWalk, createTestUser } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const createTags = (tagCount) => Array.from({ length: tagCount }, (_, index) => `Tag ${index}`);

describe('flair', () => {
  it('stores lists at their limits', async () => {
    const user = await createTestUser(server);
    const flair = {
      medium: 'both',
      cameraBrands: createTags(5),
      subjects: createTags(8),
      favoriteStocks: createTags(5),
    };

    await user.patch('/me', { flair });

    expect((await user.get('/me')).body.flair).toEqual(flair);
  });

  it('merges duplicates, ignoring case, before applying the limit', async () => {
    const user = await createTestUser(server);
    const cameraBrands = ['Leica', ' leica ', 'LEICA', 'Voigtländer', 'VOIGTLA\u0308NDER', 'Nikon'];

    const response = await user.patch('/me', { flair: { cameraBrands } });

    expect(response.body.flair.cameraBrands).toEqual(['Leica', 'Voigtländer', 'Nikon']);
  });

  it('keeps the fields that an update omits', async () => {
    const user = await createNamedUser(server, 'Theo', { medium: 'film', cameraBrands: ['Leica'] });

    const response = await user.patch('/me', { flair: { subjects: ['Night'] } });

    expect(response.body.flair).toEqual({
      medium: 'film',
      cameraBrands: ['Leica'],
      subjects: ['Night'],
      favoriteStocks: [],
    });
  });

  it('clears the medium with null', async () => {
    const user = await createNamedUser(server, 'Theo', { medium: 'film' });

    expect((await user.patch('/me', { flair: { medium: null } })).body.flair.medium).toBeNull();
  });

  it.each([
    ['flair.medium', { medium: 'glass plate' }],
    ['flair.cameraBrands', { cameraBrands: createTags(6) }],
    ['flair.subjects', { subjects: createTags(9) }],
    ['flair.favoriteStocks', { favoriteStocks: createTags(6) }],
    ['flair.subjects', { subjects: 'Night' }],
    ['flair.subjects.0', { subjects: [' '] }],
    ['flair.subjects.0', { subjects: [7] }],
    ['flair.subjects.0', { subjects: ['a\0b'] }],
    ['flair.subjects.0', { subjects: ['a'.repeat(31)] }],
  ])('rejects an invalid %s (case %#)', async (field, flair) => {
    const user = await createTestUser(server);

    const response = await user.patch('/me', { flair });

    expect([response.status, Object.keys(response.body.fieldErrors)]).toEqual([400, [field]]);
  });
});

describe('GET /users/:userId', () => {
  it('returns the public fields only', async () => {
    const { maya, noor } = await createConnectedUsers(server);
    await maya.patch('/me', { bio: 'Long shadows.', flair: { medium: 'film' } });

    expect((await noor.get(`/users/${maya.id}`)).body).toEqual({
      id: maya.id,
      displayName: 'Maya Okafor',
      avatarUrl: null,
      bio: 'Long shadows.',
      flair: { medium: 'film', cameraBrands: [], subjects: [], favoriteStocks: [] },
      createdAt: expect.any(String),
      walkCount: null,
      hostedWalkCount: 1,
      sharedWalkCount: 1,
      isBlocked: false,
      isDeleted: false,
    });
  });

  it('counts the ended walks on the viewer’s own profile', async () => {
    const { maya, noor } = await createConnectedUsers(server);
    await createSharedWalk(server, [noor, maya]);
    await createPublishedWalk(server, { host: maya });

    expect((await maya.get(`/users/${maya.id}`)).body).toMatchObject({
      walkCount: 2,
      hostedWalkCount: 1,
      sharedWalkCount: 0,
    });
  });

  it('reports a block to the blocker only', async () => {
    const { maya, noor } = await createConnectedUsers(server);
    await createBlock(server, maya, noor);

    const responses = [await maya.get(`/users/${noor.id}`), await noor.get(`/users/${maya.id}`)];

    expect(responses.map(({ body }) => body.isBlocked)).toEqual([true, false]);
  });

  it('names a deleted account "Deleted user"', async () => {
    const { maya, noor } = await createConnectedUsers(server);
    await markAccountDeleted(server, noor);

    expect((await maya.get(`/users/${noor.id}`)).body).toMatchObject({ displayName: 'Deleted user', isDeleted: true });
  });

  it.each([
    ['an unknown', randomUUID(), 404],
    ['a malformed', 'noor', 400],
  ])('rejects %s id', async (_kind, userId, expectedStatus) => {
    const user = await createTestUser(server);

    expect((await user.get(`/users/${userId}`)).status).toBe(expectedStatus);
  });
});
