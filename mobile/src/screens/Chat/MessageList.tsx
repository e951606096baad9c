import type { Message, Walk } from '@sidelight/contracts';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { useLoadOlderMessages } from '../../api/messages.ts';
import { Button } from '../../components/Button.tsx';
import { colors, spacing } from '../../config/theme.ts';
import { usePendingMessageStore } from '../../stores/pendingMessageStore.ts';
import type { ChatRow } from './chatRows.ts';
import { DaySeparator, UnreadSeparator } from './ChatSeparators.tsx';
import { MessageRow } from './MessageRow.tsx';
import { NewestMessageButton } from './NewestMessageButton.tsx';
import { PendingMessageRow } from './PendingMessageRow.tsx';

/** Within this scroll offset the list follows new messages; beyond it, it holds the reader's position. */
const AUTOSCROLL_THRESHOLD = 160;
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD };

interface MessageListProps {
  walk: Walk;
  viewerId: string;
  rows: ChatRow[];
  hasOlderMessages: boolean;
  onSelectMessage: (message: Message) => void;
}

export function MessageList({
  walk,
  viewerId,
  rows,
  hasOlderMessages,
  onSelectMessage,
}: MessageListProps): ReactElement {
  const listRef = useRef<FlatList<ChatRow>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const olderPage = useLoadOlderMessages(walk.id);

  // Sending a message returns to the newest one from any scroll position.
  useEffect(
    () =>
      usePendingMessageStore.subscribe(({ queue }, { queue: previousQueue }) => {
        if (queue.length > previousQueue.length) listRef.current?.scrollToOffset({ offset: 0, animated: false });
      }),
    [],
  );

  function handleEndReached(): void {
    if (hasOlderMessages && !olderPage.isPending && !olderPage.isError) olderPage.mutate();
  }

  function renderRow({ item: row }: ListRenderItemInfo<ChatRow>): ReactElement {
    switch (row.type) {
      case 'day':
        return <DaySeparator date={row.date} />;
      case 'unreadMarker':
        return <UnreadSeparator />;
      case 'pending':
        return <PendingMessageRow message={row.message} canRetry={walk.status === 'published'} />;
      case 'message':
        return (
          <MessageRow
            message={row.message}
            isOwn={row.message.userId === viewerId}
            isFromHost={row.message.userId === walk.hostId}
            isFirstInGroup={row.isFirstInGroup}
            isLastInGroup={row.isLastInGroup}
            onSelect={onSelectMessage}
          />
        );
    }
  }

  function renderOlderPageStatus(): ReactElement | null {
    if (!hasOlderMessages) return null;
    if (olderPage.isPending) {
      return <ActivityIndicator aria-label="Loading earlier messages" color={colors.primary} style={styles.spinner} />;
    }
    const label = olderPage.isError ? 'Couldn’t load earlier messages. Retry' : 'Show earlier messages';
    return <Button label={label} variant="link" size="small" onPress={() => olderPage.mutate()} />;
  }

  return (
    <>
      <FlatList
        ref={listRef}
        role="group"
        aria-label="Messages"
        inverted
        data={rows}
        renderItem={renderRow}
        initialNumToRender={20}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => setIsScrolledBack(nativeEvent.contentOffset.y > AUTOSCROLL_THRESHOLD)}
        onEndReached={handleEndReached}
        onEndReachedThreshold={1}
        ListFooterComponent={renderOlderPageStatus()}
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <NewestMessageButton rows={rows} onPress={() => listRef.current?.scrollToOffset({ offset: 0 })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: 10 },
  spinner: { marginVertical: spacing.md },
});
