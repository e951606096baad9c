import type { Photo } from '@sidelight/contracts';
import { useState } from 'react';
import { useAddComment } from '../../api/album.ts';

export interface CommentDrafts {
  hasUnsentText: boolean;
  isSending: boolean;
  getDraft: (photo: Photo) => string;
  setDraft: (photo: Photo, text: string) => void;
  sendDraft: (photo: Photo) => void;
}

/** Keeps a draft per photo, so that a swipe or a failed send loses no text. */
export function useCommentDrafts(): CommentDrafts {
  const [draftsByPhotoId, setDraftsByPhotoId] = useState<Record<string, string>>({});
  const addComment = useAddComment();

  function sendDraft(photo: Photo): void {
    const body = draftsByPhotoId[photo.id];
    // Text that is typed during the request stays in the field.
    const removeSentText = (): void =>
      setDraftsByPhotoId((drafts) => ({ ...drafts, [photo.id]: drafts[photo.id].replace(body, '') }));
    addComment.mutate({ photo, body }, { onSuccess: removeSentText });
  }

  return {
    hasUnsentText: !addComment.isPending && Object.values(draftsByPhotoId).some((text) => text.trim() !== ''),
    isSending: addComment.isPending,
    getDraft: (photo) => draftsByPhotoId[photo.id] ?? '',
    setDraft: (photo, text) => setDraftsByPhotoId((drafts) => ({ ...drafts, [photo.id]: text })),
    sendDraft,
  };
}
