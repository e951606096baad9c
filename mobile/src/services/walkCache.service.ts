import { getWalkPhase, isWalkMember, type MyWalkPage, type MyWalkSection } from '@sidelight/contracts';
import { HOSTED_WALKS_QUERY } from '../api/hosting.ts';
import { fetchPagedQuery, getPagedItems } from '../api/pagedQuery.ts';
import { prefetchAttendees } from '../api/participations.ts';
import { queryClient } from '../api/queryClient.ts';
import { getMyWalksQuery } from '../api/walkLists.ts';
import { fetchWalk, getWalkKey } from '../api/walks.ts';
import { clearDiscoverState, restoreDiscoverState } from '../stores/discoverStore.ts';
import { getServerTime } from '../utils/serverClock.ts';
import type { FeatureService } from './featureService.ts';

/** Fetches the user's walk lists and confirmed walks ahead of use, so that they open offline. */
export const walkCacheService: FeatureService = {
  start(socket) {
    void restoreDiscoverState();
    let queueTail: Promise<unknown> = Promise.resolve();

    // Sequential, so that a weak connection stays available for the open screen. After a failure the previous copy
    // stays until the next connection.
    function enqueueFetch(fetchData: () => Promise<unknown>): void {
      queueTail = queueTail.then(() => (socket.connected ? fetchData() : undefined)).catch(() => undefined);
    }

    function enqueueWalk(walkId: string): void {
      enqueueFetch(() => cacheWalk(walkId));
    }

    socket.on('connect', () => {
      enqueueFetch(async () => (await fetchConfirmedWalkIds('upcoming', Infinity)).forEach(enqueueWalk));
      enqueueFetch(async () => (await fetchConfirmedWalkIds('past')).filter(isMissingFromCache).forEach(enqueueWalk));
      enqueueFetch(() => fetchPagedQuery(HOSTED_WALKS_QUERY));
    });

    socket.on('walk:changed', ({ walkId }) => {
      enqueueWalk(walkId);
      enqueueFetch(() => fetchPagedQuery(getMyWalksQuery('upcoming')));
    });
  },
  clearUserData: clearDiscoverState,
};

async function cacheWalk(walkId: string): Promise<void> {
  const walk = await queryClient.fetchQuery({ queryKey: getWalkKey(walkId), queryFn: () => fetchWalk(walkId) });
  // Not during the walk, when each check-in would make every member download the attendees again.
  if (isWalkMember(walk) && getWalkPhase(walk, getServerTime()) === 'upcoming') await prefetchAttendees(walkId);
}

/** Also caches the section's list. Without `pageCount`, fetches as many pages as are cached, and at least one. */
async function fetchConfirmedWalkIds(section: MyWalkSection, pageCount?: number): Promise<string[]> {
  const walks = getPagedItems(await fetchPagedQuery<MyWalkPage>(getMyWalksQuery(section), pageCount));
  return walks.filter(isWalkMember).map((walk) => walk.id);
}

function isMissingFromCache(walkId: string): boolean {
  return queryClient.getQueryData(getWalkKey(walkId)) === undefined;
}
