import type { BlockedUserPage } from '@sidelight/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from './client.ts';
import { usePagedQuery, type PagedQuery } from './pagedQuery.ts';
import { invalidateQueries } from './queryClient.ts';

/** A block changes walk lists, chats, albums and connections alike. */
function invalidateAllQueries(): void {
  void invalidateQueries();
}

export function useBlockedUsers(): PagedQuery<BlockedUserPage> {
  return usePagedQuery({ queryKey: ['blockedUsers'], url: '/me/blocks' });
}

export function useBlockUser(userId: string): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => api.put(`/me/blocks/${userId}`), onSuccess: invalidateAllQueries });
}

export function useUnblockUser(userId: string): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => api.delete(`/me/blocks/${userId}`), onSuccess: invalidateAllQueries });
}
