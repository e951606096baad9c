import { createWalkRefreshThrottle } from '../../src/services/walkRefreshThrottle.ts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function requestRefreshes(walkIds) {
  const refreshedWalkIds = [];
  const { requestRefresh, cancelRefreshes } = createWalkRefreshThrottle((walkId) => refreshedWalkIds.push(walkId));
  for (const walkId of walkIds) requestRefresh({ walkId });
  return { refreshedWalkIds, cancelRefreshes };
}

it('refreshes each walk at once on its first event', () => {
  const { refreshedWalkIds } = requestRefreshes(['walk-1', 'walk-1', 'walk-2']);

  expect(refreshedWalkIds).toEqual(['walk-1', 'walk-2']);
});

it('refreshes twice for a burst of 100 events', () => {
  const { refreshedWalkIds } = requestRefreshes(Array(100).fill('walk-1'));

  jest.runAllTimers();

  expect(refreshedWalkIds).toEqual(['walk-1', 'walk-1']);
});

it('drops a pending refresh when it is cancelled', () => {
  const { refreshedWalkIds, cancelRefreshes } = requestRefreshes(['walk-1', 'walk-1']);

  cancelRefreshes();
  jest.runAllTimers();

  expect(refreshedWalkIds).toEqual(['walk-1']);
});
