import type { CurrentUser, UserUpdate } from '@sidelight/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { setCurrentUser } from '../stores/sessionStore.ts';
import { api } from './client.ts';
import { invalidateQueries } from './queryClient.ts';

/** Stores the changed user and refetches every query, since a name or avatar can appear in any of them. */
export function applyUserChange(user: CurrentUser): void {
  setCurrentUser(user);
  void invalidateQueries();
}

export async function refreshCurrentUser(): Promise<void> {
  setCurrentUser(await api.get<CurrentUser>('/me'));
}

export function useUpdateCurrentUser(): UseMutationResult<CurrentUser, Error, UserUpdate> {
  return useMutation({
    mutationFn: (update) => api.patch<CurrentUser>('/me', update),
    onSuccess: applyUserChange,
    meta: { hasInlineError: true },
  });
}
