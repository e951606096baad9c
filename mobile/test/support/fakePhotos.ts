import { Blob } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { readImageFixture } from '../../../backend/test/support/imageFixtures.ts';

/** The picker returns one JPEG, unless `selectPhotos` has set its next result. */
export function createFakePhotos() {
  const contentsByUri = new Map();

  function createPickedPhoto({ content = readImageFixture('quadrants.jpg'), exposure = null } = {}) {
    const uri = `file:///cache/${randomUUID()}.jpg`;
    contentsByUri.set(uri, content);
    return { uri, exposure };
  }

  const pickPhotos = jest.fn(async () => [createPickedPhoto()]);

  return {
    pickPhotos,
    recoverSelection: jest.fn().mockResolvedValue([]),
    async createUploadBody({ uri }) {
      if (!contentsByUri.has(uri)) throw new Error(`No file at ${uri}`);
      const data = new FormData();
      data.append('file', new Blob([contentsByUri.get(uri)], { type: 'image/jpeg' }), 'photo.jpg');
      return { data };
    },
    createPickedPhoto,
    /** Each item is `{ content?, exposure? }`. An empty list cancels the picker. */
    selectPhotos: (photos) => pickPhotos.mockResolvedValueOnce(photos.map(createPickedPhoto)),
    /** Deletes the picked files, as the system does when storage is low. */
    evictFiles: () => contentsByUri.clear(),
  };
}
