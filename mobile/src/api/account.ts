import type { Contact } from '@sidelight/contracts';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useSessionStore } from '../stores/sessionStore.ts';
import { showSuccessToast } from '../stores/toastStore.ts';
import { api } from './client.ts';

export function useContact(): UseQueryResult<Contact> {
  return useQuery({ queryKey: ['contact'], queryFn: () => api.get<Contact>('/contact') });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.delete('/me'),
    onSuccess() {
      useSessionStore.setState({ session: null });
      showSuccessToast('Your account is deleted. Thanks for walking with us.');
    },
  });
}
