import type { Attendee, HostDecision, Page, Participation } from '@sidelight/contracts';
import {
  useMutation,
  useQuery,
  type FetchQueryOptions,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from './client.ts';
import { queryClient } from './queryClient.ts';
import { isRefusal } from './requestError.ts';
import { getWalkKey } from './walkKeys.ts';
import { invalidateWalk } from './walks.ts';

function getAttendeesKey(walkId: string): QueryKey {
  return [...getWalkKey(walkId), 'attendees'];
}

/** Reads every page, because the tabs and their counts are views of one list. */
async function fetchAttendees(walkId: string, cursor?: string): Promise<Attendee[]> {
  const { items, nextCursor } = await api.get<Page<Attendee>>(`/walks/${walkId}/participations`, { cursor });
  return nextCursor === null ? items : [...items, ...(await fetchAttendees(walkId, nextCursor))];
}

function getAttendeesQuery(walkId: string): FetchQueryOptions<Attendee[]> {
  return { queryKey: getAttendeesKey(walkId), queryFn: () => fetchAttendees(walkId) };
}

/** A refusal means that the screen was out of date. After any other failure a refetch would only delay the error. */
async function refreshAfterWrite(walkId: string, error: Error | null): Promise<void> {
  if (error === null || isRefusal(error)) await invalidateWalk(walkId);
}

function storeParticipation(participation: Participation): void {
  queryClient.setQueryData<Attendee[]>(getAttendeesKey(participation.walkId), (attendees) =>
    attendees?.map((attendee) => (attendee.id === participation.id ? { ...attendee, ...participation } : attendee)),
  );
}

export function useAttendees(walkId: string): UseQueryResult<Attendee[]> {
  return useQuery(getAttendeesQuery(walkId));
}

export function prefetchAttendees(walkId: string): Promise<void> {
  return queryClient.prefetchQuery(getAttendeesQuery(walkId));
}

/** `onSuccess` runs even when the new state has already unmounted the caller. */
export function useRequestSpot(walkId: string, onSuccess: () => void): UseMutationResult<Participation, Error, void> {
  return useMutation({
    mutationFn: () => api.post<Participation>(`/walks/${walkId}/participations`),
    onSuccess,
    onSettled: (_participation, error) => refreshAfterWrite(walkId, error),
  });
}

export function useWithdraw(walkId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.delete(`/walks/${walkId}/participations/me`),
    onSettled: (_result, error) => refreshAfterWrite(walkId, error),
  });
}

export function useDecideParticipation({
  id,
  walkId,
}: Participation): UseMutationResult<Participation, Error, HostDecision> {
  return useMutation({
    mutationFn: (state) => api.patch<Participation>(`/participations/${id}`, { state }),
    onSuccess: storeParticipation,
    onSettled: (_participation, error) => void refreshAfterWrite(walkId, error),
    meta: { hasInlineError: true },
  });
}

export function useCheckIn({ id, walkId }: Participation): UseMutationResult<Participation, Error, boolean> {
  return useMutation({
    // Sends quick toggles of one person in order.
    scope: { id },
    mutationFn: (checkedIn) => api.patch<Participation>(`/participations/${id}`, { checkedIn }),
    onSuccess: storeParticipation,
    onSettled: (_participation, error) => void refreshAfterWrite(walkId, error),
  });
}
