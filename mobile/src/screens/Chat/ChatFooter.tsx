import { MAX_MESSAGE_LENGTH, type Walk } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { BottomBar } from '../../components/BottomBar.tsx';
import { Composer } from '../../components/Composer.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { setChatDraft, useChatDraft } from '../../stores/chatDraftStore.ts';
import { enqueueMessage } from '../../stores/pendingMessageStore.ts';

const READ_ONLY_REASONS = {
  cancelled: 'This walk was cancelled, so the chat is read-only.',
  draft: 'The chat opens when you publish.',
};

/** Owns the draft, so that typing does not render the message list. */
export function ChatFooter({ walk }: { walk: Walk }): ReactElement {
  const draft = useChatDraft(walk.id);

  function sendDraft(): void {
    enqueueMessage(walk.id, draft.trim());
    setChatDraft(walk.id, '');
  }

  if (walk.status !== 'published') {
    return (
      <BottomBar>
        <IconTile icon="lock-closed" />
        <AppText variant="label" weight="medium" color="secondaryText" style={styles.reason}>
          {READ_ONLY_REASONS[walk.status]}
        </AppText>
      </BottomBar>
    );
  }

  return (
    <Composer
      label="Message"
      placeholder="Message the group"
      value={draft}
      maxLength={MAX_MESSAGE_LENGTH}
      onChangeText={(text) => setChatDraft(walk.id, text)}
      onSend={sendDraft}
    />
  );
}

const styles = StyleSheet.create({
  reason: { flex: 1 },
});
