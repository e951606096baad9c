import { readdir } from 'node:fs/promises';
import type { Photo, PhotoComment } from '@sidelight/contracts';
import type { Test } from 'supertest';
import type { ApiClient } from './apiClient.ts';
import type { TestBackend } from './factories.ts';
import { readImageFixture } from './imageFixtures.ts';

interface UploadOptions {
  /** The content or the path of the file. */
  file?: Buffer | string;
  fields?: Record<string, string>;
}

export function postPhoto(user: ApiClient, walk: { id: string }, options: UploadOptions = {}): Test {
  const { file = readImageFixture('quadrants.jpg'), fields = {} } = options;
  return user.post(`/walks/${walk.id}/photos`).field(fields).attach('file', file, 'photo.jpg');
}

/** Uploads through the API, so the walk must have started. */
export async function createPhoto(user: ApiClient, walk: { id: string }, options?: UploadOptions): Promise<Photo> {
  return (await postPhoto(user, walk, options).expect(201)).body as Photo;
}

export async function createComment(user: ApiClient, photo: { id: string }, body = 'Lovely'): Promise<PhotoComment> {
  return (await user.post(`/photos/${photo.id}/comments`, { body }).expect(201)).body as PhotoComment;
}

/** Inserts rows without files, all with the same `createdAt`, and returns their ids. */
export async function insertPhotoRows(
  server: TestBackend,
  walk: { id: string },
  user: { id: string },
  photoCount: number,
): Promise<string[]> {
  const { rows } = await server.databasePool.query<{ id: string }>(
    `INSERT INTO photos (walk_id, user_id, file_id, width, height, thumbhash, created_at)
     SELECT $1, $2, gen_random_uuid(), 3072, 2048, 'mlkKFYIEiZaKaJiCeHhniDWDQEcJ', $3 FROM generate_series(1, $4)
     RETURNING id`,
    [walk.id, user.id, server.clock.getCurrentTime(), photoCount],
  );
  return rows.map((row) => row.id);
}

/** The sorted names of all stored and spooled files. */
export async function listMediaFiles(server: { mediaDirectory: string }): Promise<string[]> {
  const entries = await readdir(server.mediaDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name)
    .sort();
}
