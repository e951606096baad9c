import { randomUUID } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { createMediaStorage } from '../../src/media/mediaStorage.ts';
import { storeImage } from '../../src/services/media.service.ts';
import { createEndedWalk, createTestUser } from '../support/factories.ts';
import { getImageFixturePath } from '../support/imageFixtures.ts';
import { createPhoto, listMediaFiles } from '../support/photoFactories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const SOURCE_PATH = getImageFixturePath('quadrants.jpg');

const mediaDirectory = mkdtempSync(join(tmpdir(), '.sidelight-media-'));
afterAll(() => rm(mediaDirectory, { recursive: true }));
const server = setUpTestServer({ settings: { mediaDirectory } });

const listFiles = () => listMediaFiles({ mediaDirectory });

/** Sends the start of a file part and keeps the request open. */
function startUpload(user, walk) {
  const headers = { Authorization: `Bearer ${user.token}`, 'Content-Type': 'multipart/form-data; boundary=part' };
  const upload = request(`${server.baseUrl}/walks/${walk.id}/photos`, { method: 'POST', headers });
  // Destroying an unanswered request emits ECONNRESET.
  upload.on('error', () => undefined);
  upload.write('--part\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n');
  upload.write(Buffer.alloc(100_000));
  return upload;
}

it('serves files from a media directory whose name starts with a dot', async () => {
  const { host, walk } = await createEndedWalk(server);
  const photo = await createPhoto(host, walk);

  const response = await host.get(photo.url);

  expect([response.status, response.type]).toEqual([200, 'image/jpeg']);
});

it('keeps only the two outputs of an upload', async () => {
  const { host, walk } = await createEndedWalk(server);
  const previousFiles = await listFiles();

  const { fileId } = await createPhoto(host, walk);

  const newFiles = (await listFiles()).filter((fileName) => !previousFiles.includes(fileName));
  expect(newFiles).toEqual([`${fileId}-full.jpg`, `${fileId}-thumbnail.jpg`]);
});

it('rejects a non-member before the body has arrived', async () => {
  const { walk } = await createEndedWalk(server);
  const upload = startUpload(await createTestUser(server), walk);

  const response = await new Promise((resolve) => upload.once('response', resolve));
  upload.destroy();

  expect(response.statusCode).toBe(403);
});

it('deletes the partial file of an aborted upload', async () => {
  const { host, walk } = await createEndedWalk(server);
  const previousFiles = await listFiles();
  const upload = startUpload(host, walk);
  await expect.poll(listFiles).toHaveLength(previousFiles.length + 1);

  upload.destroy();

  await expect.poll(listFiles).toEqual(previousFiles);
});

it('deletes the outputs when the transaction fails', async () => {
  const previousFiles = await listFiles();

  const result = storeImage(server.context, SOURCE_PATH, 'members', () => Promise.reject(new Error('Rollback')));

  await expect(result).rejects.toThrow('Rollback');
  expect(await listFiles()).toEqual(previousFiles);
});

it('deletes the outputs of an interrupted process when their delayed job is due', async () => {
  const previousFiles = await listFiles();
  const { mediaStorage } = server.context;
  // Like a crashed process, this call never continues after the files are written.
  const writeImage = (...parameters) => mediaStorage.writeImage(...parameters).then(() => new Promise(() => undefined));
  void storeImage({ ...server.context, mediaStorage: { ...mediaStorage, writeImage } }, SOURCE_PATH, 'members');
  await expect.poll(listFiles).toHaveLength(previousFiles.length + 2);

  await server.databasePool.query(
    'SELECT graphile_worker.reschedule_jobs(array(SELECT id FROM graphile_worker.jobs), run_at => now())',
  );

  await expect.poll(listFiles).toEqual(previousFiles);
});

it('empties the spool directory on start', async () => {
  await writeFile(join(server.context.mediaStorage.spoolDirectory, 'interrupted-upload'), 'partial');

  await (await createMediaStorage(mediaDirectory)).close();

  expect(await listFiles()).not.toContain('interrupted-upload');
});

it('rejects tasks beyond the capacity of the pool with 429', async () => {
  // A new pool, whose workers are still starting when the last task is submitted.
  const mediaStorage = await createMediaStorage(mediaDirectory);
  const writeImage = () => mediaStorage.writeImage(SOURCE_PATH, { fileId: randomUUID(), visibility: 'members' });

  const results = await Promise.allSettled(Array.from({ length: 100 }, writeImage));
  await mediaStorage.close();

  const rejection = results.find(({ status }) => status === 'rejected');
  expect(rejection.reason).toMatchObject({ status: 429, code: 'IMAGE_QUEUE_FULL', details: { retryAfterS: 5 } });
});
