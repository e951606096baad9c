import type { CurrentUser, UserProfile } from '@sidelight/contracts';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { PickedPhoto } from '../device/photos/photoAdapter.ts';
import { api } from './client.ts';
import { applyUserChange } from './currentUser.ts';
import { uploadAvatar } from './imageUpload.ts';

export function useUserProfile(userId: string): UseQueryResult<UserProfile> {
  return useQuery({ queryKey: ['profile', userId], queryFn: () => api.get<UserProfile>(`/users/${userId}`) });
}

/** The mutation takes the new photo, or null to remove the current one. */
export function useChangeAvatar(): UseMutationResult<void, Error, PickedPhoto | null> {
  return useMutation({
    mutationFn: (photo) => (photo ? uploadAvatar(photo) : api.delete<CurrentUser>('/me/avatar').then(applyUserChange)),
  });
}
