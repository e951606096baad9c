import { serializeQueryCache } from '../../src/api/queryCacheSerializer.ts';

function createQuery(queryKey, dataUpdatedAt, fields = {}) {
  return { queryKey, state: { dataUpdatedAt, data: { padding: 'x'.repeat(400_000), ...fields } } };
}

function getStoredKeys(queries) {
  const { clientState } = JSON.parse(serializeQueryCache({ clientState: { queries } }));
  return clientState.queries.map((query) => query.queryKey);
}

it('keeps the most recent query when the cache is over its size limit', () => {
  expect(getStoredKeys([createQuery(['older'], 1), createQuery(['newer'], 2)])).toEqual([['newer']]);
});

it('keeps an upcoming confirmed walk before a more recent query', () => {
  const walk = {
    status: 'published',
    startAt: '2100-01-01T10:00:00Z',
    endAt: '2100-01-01T12:00:00Z',
    participation: { state: 'confirmed' },
  };

  expect(getStoredKeys([createQuery(['newer'], 2), createQuery(['walk', 'id'], 1, walk)])).toEqual([['walk', 'id']]);
});
