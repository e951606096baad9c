import { MAX_MESSAGE_LENGTH, type Walk } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { Composer } from '../../components/Composer.tsx';
import { ReadOnlyBar } from '../../components/people/ReadOnlyBar.tsx';
import { setComposerDraft, useComposerDraft } from '../../stores/composerDraftStore.ts';
import { enqueueMessage } from '../../stores/pendingMessageStore.ts';

const READ_ONLY_REASONS = {
  cancelled: 'This walk was cancelled, so the chat is read-only.',
  draft: 'The chat opens when you publish.',
};

/** Owns the draft, so that typing does not render the message list. */
export function ChatFooter({ walk }: { walk: Walk }): ReactElement {
  const draft = useComposerDraft(walk.id);

  function sendDraft(): void {
    enqueueMessage(walk.id, draft.trim());
    setComposerDraft(walk.id, '');
  }

  if (walk.status !== 'published') return <ReadOnlyBar reason={READ_ONLY_REASONS[walk.status]} />;
  return (
    <Composer
      label="Message"
      placeholder="Message the group"
      value={draft}
      maxLength={MAX_MESSAGE_LENGTH}
      onChangeText={(text) => setComposerDraft(walk.id, text)}
      onSend={sendDraft}
    />
  );
}
