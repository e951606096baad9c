import type { MyWalkPage, MyWalkSection, NearbyWalkPage, Point, SearchRadiusKm } from '@sidelight/contracts';
import { usePagedQuery, type PagedQuery, type PagedQueryOptions } from './pagedQuery.ts';
import { queryClient } from './queryClient.ts';
import { WALK_LISTS_KEY } from './walkKeys.ts';

const NEARBY_WALKS_KEY = [...WALK_LISTS_KEY, 'nearby'];

export function useNearbyWalks({ lat, lng }: Point, radiusKm: SearchRadiusKm): PagedQuery<NearbyWalkPage> {
  return usePagedQuery({ queryKey: NEARBY_WALKS_KEY, url: '/walks', params: { lat, lng, radiusKm } });
}

/** Cached queries never expire, so the results of earlier search areas would fill the offline copy. */
export function removeUnusedNearbyWalks(): void {
  queryClient.removeQueries({ queryKey: NEARBY_WALKS_KEY, type: 'inactive' });
}

export function getMyWalksQuery(section: MyWalkSection): PagedQueryOptions {
  return { queryKey: [...WALK_LISTS_KEY, 'mine'], url: '/me/walks', params: { section } };
}

export function useMyWalks(section: MyWalkSection): PagedQuery<MyWalkPage> {
  return usePagedQuery(getMyWalksQuery(section));
}
