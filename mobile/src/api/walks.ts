import type { Walk } from '@sidelight/contracts';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { api } from './client.ts';
import { queryClient } from './queryClient.ts';

/** Prefix of the key of every query that lists walks. */
export const WALK_LISTS_KEY: QueryKey = ['walkLists'];

/** The walk's own key, and the prefix of queries that change with the walk, such as its participations. */
export function getWalkKey(walkId: string): QueryKey {
  return ['walk', walkId];
}

export function fetchWalk(walkId: string): Promise<Walk> {
  return api.get(`/walks/${walkId}`);
}

export function useWalk(walkId: string): UseQueryResult<Walk> {
  return useQuery({ queryKey: getWalkKey(walkId), queryFn: () => fetchWalk(walkId) });
}

export async function invalidateWalk(walkId: string): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: getWalkKey(walkId) }),
    queryClient.invalidateQueries({ queryKey: WALK_LISTS_KEY }),
  ]);
}
