import type { Walk } from '@sidelight/contracts';
import { useQuery, type FetchQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { api } from './client.ts';
import { invalidateQueries } from './queryClient.ts';
import { getWalkKey, WALK_LISTS_KEY } from './walkKeys.ts';

export function getWalkQuery(walkId: string): FetchQueryOptions<Walk> {
  return { queryKey: getWalkKey(walkId), queryFn: () => api.get<Walk>(`/walks/${walkId}`) };
}

export function useWalk(walkId: string): UseQueryResult<Walk> {
  return useQuery(getWalkQuery(walkId));
}

export async function invalidateWalk(walkId: string): Promise<void> {
  await Promise.all([invalidateQueries(getWalkKey(walkId)), invalidateQueries(WALK_LISTS_KEY)]);
}
