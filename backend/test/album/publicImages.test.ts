import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { deleteUnreferencedFiles } from '../../src/services/media.service.ts';
import { createApiClient } from '../support/apiClient.ts';
import {
  createEndedWalk,
  createLiveWalk,
  createParticipation,
  createPublishedWalk,
  createTestUser,
} from '../support/factories.ts';
import { readImageFixture } from '../support/imageFixtures.ts';
import { postPhoto } from '../support/photoFactories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { connectTestSocket } from '../support/testSocket.ts';

const server = setUpTestServer();

const postCover = (user, walk) => postPhoto(user, walk, { fields: { photoType: 'cover' } });
const postAvatar = (user, file = readImageFixture('quadrants.jpg')) =>
  user.post('/me/avatar').attach('file', file, 'avatar.jpg');
const fetchWithoutSession = (url) => createApiClient(server).get(url);
const fetchStatus = async (url) => (await fetchWithoutSession(url)).status;

describe('a cover', () => {
  it.each([
    ['a draft', () => createEndedWalk(server, { status: 'draft' }), 201],
    ['an upcoming walk', () => createPublishedWalk(server), 201],
    ['a live walk', () => createLiveWalk(server), 201],
    ['an ended walk', () => createEndedWalk(server), 409],
    ['a cancelled walk', () => createPublishedWalk(server, { status: 'cancelled' }), 409],
  ])('follows the editing rule for %s', async (_description, createWalk, status) => {
    const { host, walk } = await createWalk();

    expect((await postCover(host, walk)).status).toBe(status);
  });

  it('can be set by the host only', async () => {
    const { walk } = await createLiveWalk(server);
    const { user } = await createParticipation(server, walk, 'confirmed');

    expect((await postCover(user, walk)).body.code).toBe('NOT_THE_HOST');
  });

  it('can be removed by the host only', async () => {
    const { walk } = await createLiveWalk(server);
    const { user } = await createParticipation(server, walk, 'confirmed');

    expect((await user.delete(`/walks/${walk.id}/cover`)).body.code).toBe('NOT_THE_HOST');
  });

  it('appears on the walk', async () => {
    const { host, walk } = await createPublishedWalk(server);

    const cover = (await postCover(host, walk).expect(201)).body;

    expect((await host.get(`/walks/${walk.id}`)).body).toMatchObject(cover);
  });

  it('is not added to the album', async () => {
    const { host, walk } = await createLiveWalk(server);

    await postCover(host, walk);

    expect((await host.get(`/walks/${walk.id}/photos`)).body.items).toEqual([]);
  });

  it('emits walk:changed', async () => {
    const { host, walk } = await createPublishedWalk(server);
    const socket = await connectTestSocket(server, host);

    await postCover(host, walk);

    await expect.poll(() => socket.getEvents('walk:changed')).toEqual([{ walkId: walk.id }]);
  });

  it('is served to any origin with a year of caching', async () => {
    const { host, walk } = await createPublishedWalk(server);
    const { coverUrl } = (await postCover(host, walk)).body;

    const response = await fetchWithoutSession(coverUrl);

    expect(response.headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'public, max-age=31536000, immutable',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  it.each([
    ['replaced', (host, walk) => postCover(host, walk)],
    ['removed', (host, walk) => host.delete(`/walks/${walk.id}/cover`)],
  ])('is deleted once %s', async (_description, changeCover) => {
    const { host, walk } = await createPublishedWalk(server);
    const { coverUrl } = (await postCover(host, walk)).body;

    await changeCover(host, walk);

    await expect.poll(() => fetchStatus(coverUrl)).toBe(404);
  });

  it('survives a deletion job while a walk still uses it', async () => {
    const { host, walk } = await createPublishedWalk(server);
    const { coverUrl } = (await postCover(host, walk)).body;
    const { rows } = await server.databasePool.query('SELECT cover_file_id FROM walks WHERE id = $1', [walk.id]);

    await deleteUnreferencedFiles(server.context, [rows[0].cover_file_id]);

    expect(await fetchStatus(coverUrl)).toBe(200);
  });
});

describe('an avatar', () => {
  it('is served without a session', async () => {
    const { avatarUrl } = (await postAvatar(await createTestUser(server))).body;

    expect(await fetchStatus(avatarUrl)).toBe(200);
  });

  it('stays when its replacement is rejected', async () => {
    const user = await createTestUser(server);
    const { avatarUrl } = (await postAvatar(user)).body;

    await postAvatar(user, Buffer.from('not an image')).expect(415);

    expect((await user.get('/me')).body.avatarUrl).toBe(avatarUrl);
  });

  it('keeps one file of several parallel uploads', async () => {
    const user = await createTestUser(server);

    const responses = await Promise.all([postAvatar(user), postAvatar(user), postAvatar(user)]);

    const fetchStatuses = () => Promise.all(responses.map(({ body }) => fetchStatus(body.avatarUrl)));
    await expect.poll(async () => (await fetchStatuses()).sort()).toEqual([200, 404, 404]);
  });

  it('can be removed', async () => {
    const user = await createTestUser(server);
    await postAvatar(user);

    expect((await user.delete('/me/avatar')).body.avatarUrl).toBeNull();
  });
});

it('does not let a cache store the 404 of an unknown file', async () => {
  const response = await fetchWithoutSession(`/media/${randomUUID()}-full.jpg`);

  expect([response.status, response.headers['cache-control']]).toEqual([404, 'no-store']);
});

it('rejects a file id that is not a UUID', async () => {
  expect(await fetchStatus('/media/..%2Fmembers%2Ffile-full.jpg')).toBe(400);
});
