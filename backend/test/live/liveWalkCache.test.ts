import { expect, it, vi } from 'vitest';
import { LiveWalkCache } from '../../src/live/liveWalkCache.ts';

const createResult = (memberIds) => ({ rows: [{ geometry: [], memberIds, blockPairs: [] }] });

it('shares one query between concurrent reads', async () => {
  const database = { query: vi.fn().mockResolvedValue(createResult([])) };
  const cache = new LiveWalkCache();

  await Promise.all([cache.getWalk(database, 'walk'), cache.getWalk(database, 'walk')]);

  expect(database.query).toHaveBeenCalledTimes(1);
});

it('discards the result of a query during which the walk was invalidated', async () => {
  const query = vi
    .fn()
    .mockResolvedValueOnce(createResult(['host', 'removed']))
    .mockResolvedValue(createResult(['host']));
  const cache = new LiveWalkCache();

  const walkPromise = cache.getWalk({ query }, 'walk');
  cache.invalidateWalk('walk');

  expect((await walkPromise).memberIds).toEqual(new Set(['host']));
});

it('does not cache a failed query', async () => {
  const query = vi
    .fn()
    .mockRejectedValueOnce(new Error('Connection lost'))
    .mockResolvedValue(createResult(['host']));
  const cache = new LiveWalkCache();
  await expect(cache.getWalk({ query }, 'walk')).rejects.toThrow('Connection lost');

  expect((await cache.getWalk({ query }, 'walk')).memberIds).toEqual(new Set(['host']));
});
