import { MAX_COMMENT_LENGTH, type Photo } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { useAddComment } from '../../api/album.ts';
import { ignoreError } from '../../api/requestError.ts';
import { Composer } from '../../components/Composer.tsx';
import { removeSentText, setComposerDraft, useComposerDraft } from '../../stores/composerDraftStore.ts';

/** Owns the photo's draft, so that typing renders neither the photo nor its comments. */
export function CommentComposer({ photo, onSend }: { photo: Photo; onSend: () => void }): ReactElement {
  const draft = useComposerDraft(photo.id);
  const addComment = useAddComment();

  // Unlike a callback of `mutate`, the promise also settles after the screen has closed. The mutation shows its error.
  function sendDraft(): void {
    onSend();
    addComment
      .mutateAsync({ photo, body: draft })
      .then(() => removeSentText(photo.id, draft))
      .catch(ignoreError);
  }

  return (
    <Composer
      label="Comment"
      placeholder="Add a comment"
      value={draft}
      maxLength={MAX_COMMENT_LENGTH}
      onChangeText={(text) => setComposerDraft(photo.id, text)}
      onSend={sendDraft}
      isBusy={addComment.isPending}
    />
  );
}
