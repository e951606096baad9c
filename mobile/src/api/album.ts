import type { AlbumSummary, Page, Photo, PhotoComment } from '@sidelight/contracts';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { v4 as createUuid } from 'uuid';
import {
  fetchPhoto,
  getAlbumSummaryKey,
  getPhotoKey,
  getPhotoListsKey,
  invalidateAlbumSummary,
  refreshPhoto,
  removeCachedPhoto,
  trimInactivePhotoLists,
} from './albumCache.ts';
import { api } from './client.ts';
import { usePagedQuery, type PagedQuery } from './pagedQuery.ts';
import { queryClient } from './queryClient.ts';

const PHOTO_DELETION_KEY = ['photoDeletion'];

interface NewComment {
  photo: Photo;
  body: string;
}

export function useAlbumSummary(walkId: string): UseQueryResult<AlbumSummary> {
  return useQuery({
    queryKey: getAlbumSummaryKey(walkId),
    queryFn: () => api.get<AlbumSummary>(`/walks/${walkId}/album`),
  });
}

export function usePhotoList(walkId: string, photographerId: string | undefined): PagedQuery<Page<Photo>> {
  const query = usePagedQuery<Page<Photo>>({
    queryKey: getPhotoListsKey(walkId),
    url: `/walks/${walkId}/photos`,
    params: { photographerId },
  });
  useEffect(() => trimInactivePhotoLists, [photographerId]);
  return query;
}

export function usePhoto(photoId: string, isEnabled: boolean): UseQueryResult<Photo> {
  return useQuery({ queryKey: getPhotoKey(photoId), queryFn: () => fetchPhoto(photoId), enabled: isEnabled });
}

export function useComments(photoId: string): PagedQuery<Page<PhotoComment>> {
  return usePagedQuery({ queryKey: [...getPhotoKey(photoId), 'comments'], url: `/photos/${photoId}/comments` });
}

/** `onDeleted` runs before the photo leaves the cached lists, so that a screen can move to another photo first. */
export function useDeletePhoto(onDeleted: (photo: Photo) => void): UseMutationResult<void, Error, Photo> {
  return useMutation({
    mutationKey: PHOTO_DELETION_KEY,
    mutationFn: (photo) => api.delete(`/photos/${photo.id}`),
    async onSuccess(_result, photo) {
      onDeleted(photo);
      void invalidateAlbumSummary(photo.walkId);
      await removeCachedPhoto(photo.walkId, photo.id);
    },
  });
}

export function isDeletingPhoto(photoId: string): boolean {
  const mutationCount = queryClient.isMutating({
    mutationKey: PHOTO_DELETION_KEY,
    predicate: ({ state }) => (state.variables as Photo).id === photoId,
  });
  return mutationCount > 0;
}

export function useAddComment(): UseMutationResult<PhotoComment, Error, NewComment> {
  // A request can fail after the server saved the comment, so sending the same text again repeats its `clientId`.
  const unacknowledgedClientIds = useRef(new Map<string, string>());

  async function postComment({ photo, body }: NewComment): Promise<PhotoComment> {
    const commentKey = `${photo.id}:${body}`;
    const clientId = unacknowledgedClientIds.current.get(commentKey) ?? createUuid();
    unacknowledgedClientIds.current.set(commentKey, clientId);
    const comment = await api.post<PhotoComment>(`/photos/${photo.id}/comments`, { body, clientId });
    unacknowledgedClientIds.current.delete(commentKey);
    return comment;
  }

  return useMutation({
    mutationFn: postComment,
    onSuccess: (_comment, { photo }) => refreshPhoto(photo.walkId, photo.id),
  });
}

export function useDeleteComment(walkId: string): UseMutationResult<void, Error, PhotoComment> {
  return useMutation({
    mutationFn: (comment) => api.delete(`/comments/${comment.id}`),
    onSuccess: (_result, comment) => refreshPhoto(walkId, comment.photoId),
  });
}
