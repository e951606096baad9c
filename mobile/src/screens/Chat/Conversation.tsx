import type { Message, Walk } from '@sidelight/contracts';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MessageHistory } from '../../api/messages.ts';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import { ChatFooter } from './ChatFooter.tsx';
import { EmptyChat } from './EmptyChat.tsx';
import { MessageActions, type MessageSelection } from './MessageActions.tsx';
import { MessageList } from './MessageList.tsx';
import { useChatRows } from './useChatRows.ts';
import { useKeyboardDismissOnDrag } from './useKeyboardDismissOnDrag.ts';
import { useReadPosition } from './useReadPosition.ts';

export function Conversation({ walk, history }: { walk: Walk; history: MessageHistory }): ReactElement {
  const viewer = useCurrentUser();
  const rows = useChatRows(walk.id, viewer.id, history);
  const dragHandlers = useKeyboardDismissOnDrag();
  const [selection, setSelection] = useState<MessageSelection | null>(null);
  const selectMessage = useCallback((message: Message) => setSelection({ message, sheet: 'menu' }), []);
  const hasPendingMessage = rows.some((row) => row.type === 'pending' && row.message.errorMessage === null);
  useReadPosition(walk.id, viewer.id, history);

  return (
    <>
      <View testID="message-area" style={styles.messages} {...dragHandlers}>
        {rows.length === 0 ? (
          <EmptyChat walk={walk} isLoaded={!history.hasOlderMessages} />
        ) : (
          <MessageList
            walk={walk}
            viewerId={viewer.id}
            rows={rows}
            hasOlderMessages={history.hasOlderMessages}
            onSelectMessage={selectMessage}
          />
        )}
      </View>
      <OfflineBanner
        message={hasPendingMessage ? 'We’ll send it when you’re back.' : 'We’ll catch up when you’re back.'}
        style={styles.offlineBanner}
      />
      <ChatFooter walk={walk} />
      {selection && (
        <MessageActions selection={selection} viewerId={viewer.id} hostId={walk.hostId} onChange={setSelection} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  messages: { flex: 1 },
  offlineBanner: { marginBottom: 0 },
});
