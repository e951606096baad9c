import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@sidelight/contracts';
import { describe, expect, it } from 'vitest';
import { addPhoto } from '../../src/services/photoUpload.service.ts';
import { markAccountDeleted } from '../support/connectionFactories.ts';
import {
  createEndedWalk,
  createLiveWalk,
  createParticipation,
  createPublishedWalk,
  getNotificationKinds,
} from '../support/factories.ts';
import { getImageFixturePath, readImageFixture } from '../support/imageFixtures.ts';
import { createPhoto, insertPhotoRows, listMediaFiles, postPhoto } from '../support/photoFactories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { connectTestSocket } from '../support/testSocket.ts';

const server = setUpTestServer();

const JPEG = readImageFixture('quadrants.jpg');

describe('permission', () => {
  it('accepts a member’s photo during the walk', async () => {
    const { walk } = await createLiveWalk(server);
    const { user } = await createParticipation(server, walk, 'confirmed');

    const response = await postPhoto(user, walk);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({ walkId: walk.id, author: { id: user.id }, width: 192, commentCount: 0 });
  });

  it('accepts a photo months after the walk', async () => {
    const { host, walk } = await createEndedWalk(server);
    server.clock.advanceTime(90 * DAY_MS);

    expect((await postPhoto(host, walk)).status).toBe(201);
  });

  it.each([
    ['an upcoming walk', () => createPublishedWalk(server), 'ALBUM_NOT_OPEN'],
    ['a draft', () => createEndedWalk(server, { status: 'draft' }), 'ALBUM_NOT_OPEN'],
    ['a cancelled walk', () => createLiveWalk(server, { status: 'cancelled' }), 'WALK_CANCELLED'],
  ])('rejects a photo for %s', async (_description, createWalk, code) => {
    const { host, walk } = await createWalk();

    const response = await postPhoto(host, walk);

    expect([response.status, response.body.code]).toEqual([409, code]);
  });

  it.each(['requested', 'waitlisted', 'declined', 'withdrawn'])('rejects a %s participant', async (state) => {
    const { walk } = await createEndedWalk(server);
    const { user } = await createParticipation(server, walk, state);

    const response = await postPhoto(user, walk);

    expect([response.status, response.body.code]).toEqual([403, 'NOT_A_MEMBER']);
  });

  it('rejects an upload whose account was deleted after authentication', async () => {
    const { host, walk } = await createEndedWalk(server);
    await markAccountDeleted(server, host);

    const upload = { walkId: walk.id, userId: host.id, sourcePath: getImageFixturePath('quadrants.jpg') };

    await expect(addPhoto(server.context, upload)).rejects.toMatchObject({ status: 401 });
  });
});

describe('the limit of 50 photos', () => {
  it('holds under parallel uploads', async () => {
    const { host, walk } = await createEndedWalk(server);
    await insertPhotoRows(server, walk, host, 48);

    const responses = await Promise.all(Array.from({ length: 6 }, () => postPhoto(host, walk)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 409, 409, 409, 409]);
  });

  it('keeps no file of the parallel uploads that it rejects', async () => {
    const { host, walk } = await createEndedWalk(server);
    await insertPhotoRows(server, walk, host, 49);
    const previousFiles = await listMediaFiles(server);

    await Promise.all(Array.from({ length: 6 }, () => postPhoto(host, walk)));

    expect(await listMediaFiles(server)).toHaveLength(previousFiles.length + 2);
  });

  it('applies per user', async () => {
    const { host, walk } = await createEndedWalk(server);
    const { user } = await createParticipation(server, walk, 'confirmed');
    await insertPhotoRows(server, walk, host, 50);

    expect((await postPhoto(user, walk)).status).toBe(201);
  });

  it('allows another photo after a deletion', async () => {
    const { host, walk } = await createEndedWalk(server);
    const [photoId] = await insertPhotoRows(server, walk, host, 50);
    await host.delete(`/photos/${photoId}`);

    expect((await postPhoto(host, walk)).status).toBe(201);
  });
});

describe('clientId', () => {
  it('stores one photo for parallel retries', async () => {
    const { host, walk } = await createEndedWalk(server);
    const fields = { clientId: randomUUID() };

    const photos = await Promise.all(Array.from({ length: 4 }, () => createPhoto(host, walk, { fields })));

    expect(new Set(photos.map(({ id }) => id)).size).toBe(1);
  });

  it('returns the 50th photo when its upload is retried', async () => {
    const { host, walk } = await createEndedWalk(server);
    await insertPhotoRows(server, walk, host, 49);
    const clientId = randomUUID();
    const photo = await createPhoto(host, walk, { fields: { clientId } });

    const retriedPhoto = await createPhoto(host, walk, { fields: { clientId: clientId.toUpperCase() } });

    expect(retriedPhoto).toEqual(photo);
  });

  it('is independent between users', async () => {
    const { host, walk } = await createEndedWalk(server);
    const { user } = await createParticipation(server, walk, 'confirmed');
    const fields = { clientId: randomUUID() };
    await createPhoto(host, walk, { fields });

    const photo = await createPhoto(user, walk, { fields });

    expect(photo.userId).toBe(user.id);
  });
});

describe('the request body', () => {
  it('prefers the picker’s exposure data to the file’s', async () => {
    const { host, walk } = await createEndedWalk(server);
    const fields = { exposure: JSON.stringify({ camera: 'Leica Q2', iso: 100, lat: 57.7 }) };

    const photo = await createPhoto(host, walk, { file: readImageFixture('rotated-gps.heic'), fields });

    expect(photo.exposure).toEqual({ camera: 'Leica Q2', iso: 100 });
  });

  it.each([
    [{ clientId: 'first' }, 'clientId'],
    [{ photoType: 'banner' }, 'photoType'],
    [{ exposure: 'f/8' }, 'exposure'],
    [{ exposure: '{"iso":-1}' }, 'exposure.iso'],
    [{ exposure: '{"camera":"X\\u0000"}' }, 'exposure.camera'],
  ])('names the invalid field of %j', async (fields, fieldName) => {
    const { host, walk } = await createEndedWalk(server);

    const response = await postPhoto(host, walk, { fields });

    expect([response.status, Object.keys(response.body.fieldErrors)]).toEqual([400, [fieldName]]);
  });

  it.each([
    ['no body', (request) => request],
    ['a JSON body', (request) => request.send({ file: 'photo.jpg' })],
    ['no file part', (request) => request.field('photoType', 'album')],
    ['a file in another field', (request) => request.attach('image', JPEG, 'photo.jpg')],
    ['two files', (request) => request.attach('file', JPEG, 'a.jpg').attach('file', JPEG, 'b.jpg')],
    ['no boundary', (request) => request.type('multipart/form-data').send('file')],
    ['an unterminated part', (request) => request.type('multipart/form-data; boundary=part').send('--part\r\n')],
  ])('is rejected with %s', async (_description, addBody) => {
    const { host, walk } = await createEndedWalk(server);

    const response = await addBody(host.post(`/walks/${walk.id}/photos`));

    expect([response.status, Object.keys(response.body.fieldErrors)]).toEqual([400, ['file']]);
  });
});

describe('announcements', () => {
  it('notifies another member once for several photos', async () => {
    const { host, walk } = await createEndedWalk(server);
    const { user } = await createParticipation(server, walk, 'confirmed');

    await createPhoto(host, walk);
    await createPhoto(host, walk);

    expect(await getNotificationKinds(server, user)).toEqual(['photos_added']);
  });

  it('does not notify a waitlisted user', async () => {
    const { host, walk } = await createEndedWalk(server);
    const { user } = await createParticipation(server, walk, 'waitlisted');

    await createPhoto(host, walk);

    expect(await getNotificationKinds(server, user)).toEqual([]);
  });

  it('emits album:changed to members', async () => {
    const { host, walk } = await createEndedWalk(server);
    const { user } = await createParticipation(server, walk, 'confirmed');
    const socket = await connectTestSocket(server, user);

    const photo = await createPhoto(host, walk);

    await expect.poll(() => socket.getEvents('album:changed')).toEqual([{ walkId: walk.id, photoId: photo.id }]);
  });
});
