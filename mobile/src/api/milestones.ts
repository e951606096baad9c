import type { Milestone, MilestoneKey, OwnMilestonePage, Page } from '@sidelight/contracts';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { api } from './client.ts';
import { queryClient } from './queryClient.ts';

const OWN_MILESTONES_KEY = ['ownMilestones'];

export function useOwnMilestones(): UseQueryResult<OwnMilestonePage> {
  return useQuery({ queryKey: OWN_MILESTONES_KEY, queryFn: () => api.get<OwnMilestonePage>('/me/milestones') });
}

export function useUserMilestones(userId: string): UseQueryResult<Page<Milestone>> {
  return useQuery({
    queryKey: ['milestones', userId],
    queryFn: () => api.get<Page<Milestone>>(`/users/${userId}/milestones`),
  });
}

export async function invalidateOwnMilestones(): Promise<void> {
  // An invalidation alone would reuse a first request that is still in flight, whose response can predate the award.
  await queryClient.cancelQueries({ queryKey: OWN_MILESTONES_KEY });
  await queryClient.invalidateQueries({ queryKey: OWN_MILESTONES_KEY });
}

export function useAwardSecretMilestone(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => api.post('/me/milestones/secret'), onSuccess: invalidateOwnMilestones });
}

export function markMilestonesSeen(keys: MilestoneKey[]): Promise<void> {
  return api.post('/me/milestones/seen', { keys });
}
