import { isWalkActive, isWalkMember, type MyWalkPage, type MyWalkSection } from '@sidelight/contracts';
import { HOSTED_WALKS_QUERY } from '../api/hosting.ts';
import { fetchPagedQuery, getPagedItems } from '../api/pagedQuery.ts';
import { prefetchAttendees } from '../api/participations.ts';
import { queryClient } from '../api/queryClient.ts';
import { ignoreError } from '../api/requestError.ts';
import { getWalkKey } from '../api/walkKeys.ts';
import { getMyWalksQuery } from '../api/walkLists.ts';
import { getWalkQuery } from '../api/walks.ts';
import { getServerTime } from '../utils/serverClock.ts';
import type { FeatureService } from './featureService.ts';
import { createWalkRefreshThrottle } from './walkRefreshThrottle.ts';

/** Fetches the user's walk lists and confirmed walks ahead of use, so that they open offline. */
export const walkCacheService: FeatureService = {
  start(socket) {
    let queueTail: Promise<unknown> = Promise.resolve();

    // Sequential, so that a weak connection stays available for the open screen. After a failure the previous copy
    // stays until the next connection.
    function enqueueFetch(fetchData: () => Promise<unknown>): void {
      queueTail = queueTail.then(() => (socket.connected ? fetchData() : undefined)).catch(ignoreError);
    }

    function enqueueWalk(walkId: string): void {
      enqueueFetch(() => cacheWalk(walkId));
    }

    socket.on('connect', () => {
      enqueueFetch(async () => (await fetchConfirmedWalkIds('upcoming', Infinity)).forEach(enqueueWalk));
      enqueueFetch(async () => (await fetchConfirmedWalkIds('past')).filter(isMissingFromCache).forEach(enqueueWalk));
      enqueueFetch(() => fetchPagedQuery(HOSTED_WALKS_QUERY));
    });

    const { requestRefresh, cancelRefreshes } = createWalkRefreshThrottle((walkId) => {
      enqueueWalk(walkId);
      enqueueFetch(() => fetchPagedQuery(getMyWalksQuery('upcoming')));
    });
    socket.on('walk:changed', requestRefresh);
    return cancelRefreshes;
  },
};

async function cacheWalk(walkId: string): Promise<void> {
  const walk = await queryClient.fetchQuery(getWalkQuery(walkId));
  if (isWalkMember(walk) && isWalkActive(walk, getServerTime())) await prefetchAttendees(walkId);
}

/** Also caches the section's list. Without `pageCount`, fetches as many pages as are cached, and at least one. */
async function fetchConfirmedWalkIds(section: MyWalkSection, pageCount?: number): Promise<string[]> {
  const walks = getPagedItems(await fetchPagedQuery<MyWalkPage>(getMyWalksQuery(section), pageCount));
  return walks.filter(isWalkMember).map((walk) => walk.id);
}

function isMissingFromCache(walkId: string): boolean {
  return queryClient.getQueryData(getWalkKey(walkId)) === undefined;
}
