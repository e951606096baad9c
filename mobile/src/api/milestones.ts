import type { Milestone, MilestoneKey, OwnMilestonePage, Page } from '@sidelight/contracts';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { api } from './client.ts';
import { invalidateQueries } from './queryClient.ts';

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

export function invalidateOwnMilestones(): Promise<void> {
  return invalidateQueries(OWN_MILESTONES_KEY);
}

export function useAwardSecretMilestone(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => api.post('/me/milestones/secret'), onSuccess: invalidateOwnMilestones });
}

export function markMilestonesSeen(keys: MilestoneKey[]): Promise<void> {
  return api.post('/me/milestones/seen', { keys });
}
