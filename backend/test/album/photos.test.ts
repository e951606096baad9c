import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@sidelight/contracts';
import { describe, expect, it } from 'vitest';
import { createApiClient } from '../support/apiClient.ts';
import { encodeCursor } from '../support/cursors.ts';
import { createEndedWalk, createParticipation } from '../support/factories.ts';
import { createPhoto, insertPhotoRows, listMediaFiles } from '../support/photoFactories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { connectTestSocket } from '../support/testSocket.ts';
import { createAlbum, markWalkCancelled } from './albumScenario.ts';

const server = setUpTestServer();

const getIds = (page) => page.items.map(({ id }) => id);

describe('the photo list', () => {
  it('starts with the newest photo', async () => {
    const { walk, member, photo } = await createAlbum(server);
    server.clock.advanceTime(MINUTE_MS);
    const newerPhoto = await createPhoto(member, walk);

    const response = await member.get(`/walks/${walk.id}/photos`);

    expect(response.body).toEqual({ items: [newerPhoto, photo], nextCursor: null });
  });

  it('filters by photographer', async () => {
    const { walk, member, photographer, photo } = await createAlbum(server);
    await insertPhotoRows(server, walk, member, 2);

    const response = await member.get(`/walks/${walk.id}/photos?photographerId=${photographer.id}`);

    expect(getIds(response.body)).toEqual([photo.id]);
  });

  it('returns each photo once when a photo is added between pages', async () => {
    const { host, walk } = await createEndedWalk(server);
    const { user } = await createParticipation(server, walk, 'confirmed');
    const photoIds = [
      ...(await insertPhotoRows(server, walk, host, 40)),
      ...(await insertPhotoRows(server, walk, user, 40)),
    ];
    const firstPage = (await host.get(`/walks/${walk.id}/photos`)).body;
    await createPhoto(host, walk);

    const secondPage = (await host.get(`/walks/${walk.id}/photos?cursor=${firstPage.nextCursor}`)).body;

    expect([...getIds(firstPage), ...getIds(secondPage)].sort()).toEqual(photoIds.sort());
  });

  it.each([
    ['cursor', 'next'],
    ['cursor', encodeCursor({ time: '+275760-09-13T00:00:00.000Z', id: randomUUID() })],
    ['cursor', encodeCursor({ time: new Date(0), id: 'id' })],
    ['photographerId', 'noor'],
  ])('rejects the %s %s', async (name, value) => {
    const { host, walk } = await createEndedWalk(server);

    const response = await host.get(`/walks/${walk.id}/photos?${name}=${value}`);

    expect([response.status, Object.keys(response.body.fieldErrors)]).toEqual([400, [name]]);
  });
});

describe('the album summary', () => {
  it('lists the viewer before a photographer with more photos', async () => {
    const { host, walk, member } = await createAlbum(server);
    await insertPhotoRows(server, walk, host, 5);
    await insertPhotoRows(server, walk, member, 2);

    const { photographers } = (await member.get(`/walks/${walk.id}/album`)).body;

    expect(photographers[0].user.displayName).toBe('Maya Okafor');
  });

  it('orders the other photographers by their photo count', async () => {
    const { host, walk, member } = await createAlbum(server);
    await insertPhotoRows(server, walk, host, 5);

    const { photographers } = (await member.get(`/walks/${walk.id}/album`)).body;

    expect(photographers.map(({ user, photoCount }) => [user.displayName, photoCount])).toEqual([
      ['Test Host', 5],
      ['Noor Haddad', 1],
    ]);
  });

  it('subtracts only the viewer’s photos from the remaining count', async () => {
    const { walk, member } = await createAlbum(server);
    await insertPhotoRows(server, walk, member, 4);

    const response = await member.get(`/walks/${walk.id}/album`);

    expect(response.body).toMatchObject({ photoCount: 5, remainingPhotoCount: 46 });
  });
});

describe.each([
  ['the summary', (photo) => `/walks/${photo.walkId}/album`],
  ['the list', (photo) => `/walks/${photo.walkId}/photos`],
  ['a photo', (photo) => `/photos/${photo.id}`],
  ['the comments', (photo) => `/photos/${photo.id}/comments`],
  ['a full-size file', (photo) => photo.url],
  ['a thumbnail', (photo) => photo.thumbnailUrl],
])('access to %s', (_description, getPath) => {
  it('needs a session', async () => {
    const { photo } = await createAlbum(server);

    expect((await createApiClient(server).get(getPath(photo))).status).toBe(401);
  });

  it('needs membership', async () => {
    const { walk, photo } = await createAlbum(server);
    const { user } = await createParticipation(server, walk, 'waitlisted');

    expect((await user.get(getPath(photo))).status).toBe(403);
  });
});

describe('an album file', () => {
  it('is not served by the public route', async () => {
    const { photo } = await createAlbum(server);

    expect((await createApiClient(server).get(`/media/${photo.fileId}-full.jpg`)).status).toBe(404);
  });

  it('may not be stored by a shared cache', async () => {
    const { member, photo } = await createAlbum(server);

    const response = await member.get(photo.url);

    expect(response.headers['cache-control']).toBe('private, max-age=31536000, immutable');
  });
});

describe('deleting a photo', () => {
  it.each([
    ['photographer', 204],
    ['host', 204],
    ['member', 403],
  ])('by the %s returns %i', async (role, status) => {
    const album = await createAlbum(server);

    expect((await album[role].delete(`/photos/${album.photo.id}`)).status).toBe(status);
  });

  it('deletes its files', async () => {
    const { photographer, photo } = await createAlbum(server);

    await photographer.delete(`/photos/${photo.id}`);

    await expect.poll(() => listMediaFiles(server)).not.toContainEqual(expect.stringContaining(photo.fileId));
  });

  it('makes its URL return 404 at once', async () => {
    const { photographer, photo } = await createAlbum(server);

    await photographer.delete(`/photos/${photo.id}`);

    expect((await photographer.get(photo.url)).body.code).toBe('PHOTO_NOT_FOUND');
  });

  it('emits album:changed', async () => {
    const { walk, photographer, member, photo } = await createAlbum(server);
    const socket = await connectTestSocket(server, member);

    await photographer.delete(`/photos/${photo.id}`);

    await expect.poll(() => socket.getEvents('album:changed')).toEqual([{ walkId: walk.id, photoId: photo.id }]);
  });

  it('remains possible on a cancelled walk', async () => {
    const { walk, photographer, photo } = await createAlbum(server);
    await markWalkCancelled(server, walk);

    expect((await photographer.delete(`/photos/${photo.id}`)).status).toBe(204);
  });
});
