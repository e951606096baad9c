import { QueryObserver } from '@tanstack/react-query';
import { invalidateQueries, queryClient } from '../../src/api/queryClient.ts';
import { RequestError } from '../../src/api/requestError.ts';

const QUERY_KEY = ['messages'];
const NETWORK_ERROR = new RequestError(null, { code: 'SERVER_UNREACHABLE', message: 'No connection.' });
const REFUSAL = new RequestError(403, { code: 'NOT_A_MEMBER', message: 'Members only.' });

let unsubscribe;

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  unsubscribe();
  queryClient.clear();
  jest.useRealTimers();
});

function observeQuery(queryFn, initialData = undefined) {
  unsubscribe = new QueryObserver(queryClient, { queryKey: QUERY_KEY, queryFn, initialData }).subscribe(jest.fn());
}

/** Fails the first request and its one retry. */
function createFailingQueryFunction() {
  return jest
    .fn()
    .mockRejectedValueOnce(NETWORK_ERROR)
    .mockRejectedValueOnce(NETWORK_ERROR)
    .mockResolvedValue('current');
}

it('repeats a failed refetch', async () => {
  observeQuery(createFailingQueryFunction(), 'outdated');

  await jest.advanceTimersByTimeAsync(10_000);

  expect(queryClient.getQueryData(QUERY_KEY)).toBe('current');
});

it('repeats a failed refetch after a socket event changed the cached data', async () => {
  observeQuery(createFailingQueryFunction(), 'outdated');
  await jest.advanceTimersByTimeAsync(2000);

  queryClient.setQueryData(QUERY_KEY, 'patched');
  await jest.advanceTimersByTimeAsync(10_000);

  expect(queryClient.getQueryData(QUERY_KEY)).toBe('current');
});

it.each([
  ['successful', () => Promise.resolve('current')],
  ['refused', () => Promise.reject(REFUSAL)],
])('does not repeat a %s refetch', async (_description, fetchData) => {
  const queryFn = jest.fn(fetchData);
  observeQuery(queryFn, 'outdated');

  await jest.advanceTimersByTimeAsync(60_000);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('refetches a query that is invalidated during its first request', async () => {
  observeQuery(jest.fn().mockResolvedValueOnce('outdated').mockResolvedValue('current'));

  await invalidateQueries(QUERY_KEY);

  expect(queryClient.getQueryData(QUERY_KEY)).toBe('current');
});
