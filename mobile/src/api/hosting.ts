import type { LightPreview, LightQuery, Page, Walk, WalkSummary, WalkUpdate } from '@sidelight/contracts';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { PickedPhoto } from '../device/photos/photoAdapter.ts';
import { api } from './client.ts';
import { uploadCover } from './imageUpload.ts';
import { usePagedQuery, type PagedQuery } from './pagedQuery.ts';
import { invalidateQueries, queryClient } from './queryClient.ts';
import { getErrorMessage, RequestError } from './requestError.ts';
import { getWalkKey, WALK_LISTS_KEY } from './walkKeys.ts';
import { invalidateWalk } from './walks.ts';

/** A new cover, null to remove the cover, or undefined to keep it. */
export type CoverChange = PickedPhoto | null | undefined;

interface WalkSaveRequest {
  /** Undefined for a new walk. */
  walkId: string | undefined;
  /** Identifies a new walk across attempts, so that a retry creates no second draft. */
  clientId: string;
  update: WalkUpdate;
  coverChange: CoverChange;
  isPublishing: boolean;
}

export const HOSTED_WALKS_QUERY = { queryKey: [...WALK_LISTS_KEY, 'hosted'], url: '/me/hosted-walks' };

export function useHostedWalks(): PagedQuery<Page<WalkSummary>> {
  return usePagedQuery(HOSTED_WALKS_QUERY);
}

export function useLightPreview(query: LightQuery | null): UseQueryResult<LightPreview> {
  return useQuery({
    queryKey: ['light', query],
    queryFn: () => api.get<LightPreview>('/light', { ...query }),
    enabled: query !== null,
    staleTime: Infinity,
    meta: { isTransient: true },
  });
}

/** Saves the fields, then the cover, then publishes. Each step can be repeated after a failure of a later one. */
export function useSaveWalk(): UseMutationResult<Walk, Error, WalkSaveRequest> {
  return useMutation({
    mutationFn: async ({ walkId, clientId, update, coverChange, isPublishing }) => {
      const request = walkId
        ? api.patch<Walk>(`/walks/${walkId}`, update)
        : api.post<Walk>('/walks', { ...update, clientId });
      const walk = cacheWalk(await request);
      await saveCover(walk.id, coverChange);
      return isPublishing ? cacheWalk(await api.post<Walk>(`/walks/${walk.id}/publish`)) : walk;
    },
    meta: { hasInlineError: true },
  });
}

export function useCancelWalk(walkId: string): UseMutationResult<Walk, Error, { note: string }> {
  return useMutation({
    mutationFn: async (cancellation) => cacheWalk(await api.post<Walk>(`/walks/${walkId}/cancel`, cancellation)),
  });
}

export function useDeleteDraft(walkId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.delete(`/walks/${walkId}`),
    onSuccess: () => invalidateQueries(WALK_LISTS_KEY),
  });
}

/** Resolves with the new draft. */
export async function hostWalkAgain(walkId: string): Promise<Walk> {
  return cacheWalk(await api.post<Walk>(`/walks/${walkId}/host-again`));
}

function cacheWalk(walk: Walk): Walk {
  queryClient.setQueryData(getWalkKey(walk.id), walk);
  void invalidateQueries(WALK_LISTS_KEY);
  return walk;
}

/** Reports any failure as an error of the field `cover`. */
async function saveCover(walkId: string, coverChange: CoverChange): Promise<void> {
  try {
    if (coverChange) await uploadCover(walkId, coverChange);
    if (coverChange === null) await removeCover(walkId);
  } catch (error) {
    const message = getErrorMessage(error);
    throw new RequestError(null, { code: 'COVER_NOT_SAVED', message, fieldErrors: { cover: message } });
  }
}

async function removeCover(walkId: string): Promise<void> {
  await api.delete(`/walks/${walkId}/cover`);
  await invalidateWalk(walkId);
}
