import type { InvitableWalk, Page, WalkInvitations } from '@sidelight/contracts';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { api } from './client.ts';
import { getWalkKey, WALK_LISTS_KEY } from './walkKeys.ts';
import { invalidateWalk } from './walks.ts';

export function useWalkInvitations(walkId: string): UseQueryResult<WalkInvitations> {
  return useQuery({
    queryKey: [...getWalkKey(walkId), 'invitations'],
    queryFn: () => api.get<WalkInvitations>(`/walks/${walkId}/invitations`),
  });
}

export function useInvitableWalks(userId: string): UseQueryResult<Page<InvitableWalk>> {
  return useQuery({
    queryKey: [...WALK_LISTS_KEY, 'invitable', userId],
    queryFn: () => api.get<Page<InvitableWalk>>(`/me/connections/${userId}/invitable-walks`),
    meta: { isTransient: true },
  });
}

/** The mutation takes the ids of the people to invite. */
export function useSendInvitations(walkId: string): UseMutationResult<void, Error, string[]> {
  return useMutation({
    mutationFn: (userIds) => api.post(`/walks/${walkId}/invitations`, { userIds }),
    onSuccess: () => invalidateWalk(walkId),
  });
}
