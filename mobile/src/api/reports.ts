import type { ReportInput } from '@sidelight/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from './client.ts';

export function useSendReport(): UseMutationResult<void, Error, ReportInput> {
  return useMutation({ mutationFn: (report) => api.post('/reports', report), meta: { hasInlineError: true } });
}
