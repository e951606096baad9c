import { describe, expect, it } from 'vitest';
import { importBundledData } from '../../src/geo/import/importBundledData.ts';
import { hasCities } from '../../src/models/city.model.ts';
import { setUpTestServer } from '../support/testServer.ts';

describe('two concurrent first starts', () => {
  const server = setUpTestServer();

  it('import the bundled data once', async () => {
    const messages: string[] = [];
    const startImport = () => importBundledData(server.databasePool, (message) => messages.push(message));

    await Promise.all([startImport(), startImport()]);

    expect(messages).toEqual(['Importing the bundled map data']);
  });
});

describe('a first start that fails on the region', () => {
  const server = setUpTestServer();

  it('leaves no cities, so that the next start imports everything', async () => {
    await server.databasePool.query('ALTER TABLE map_regions ADD CONSTRAINT injected_failure CHECK (false)');

    await expect(importBundledData(server.databasePool, () => {})).rejects.toThrow('injected_failure');

    expect(await hasCities(server.databasePool)).toBe(false);
  });
});
