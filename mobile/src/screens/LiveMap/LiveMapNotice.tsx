import { onlineManager } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Notice } from '../../components/Notice.tsx';
import { spacing } from '../../config/theme.ts';
import { useIsOffline } from '../../stores/connectivityStore.ts';
import type { LiveWalk } from './useLiveWalk.ts';

interface LiveMapNoticeProps {
  liveWalk: LiveWalk;
  onOpenChat: () => void;
}

/** Says why the map shows nobody, or only old positions. */
export function LiveMapNotice({ liveWalk, onOpenChat }: LiveMapNoticeProps): ReactElement | null {
  const { sharerCount, snapshotQuery } = liveWalk;
  const isOffline = useIsOffline();

  // The socket cannot connect, but polling works.
  if (isOffline && onlineManager.isOnline() && snapshotQuery.isSuccess) {
    return (
      <Notice
        icon="cellular"
        color="warning"
        title="Weak signal"
        message="Positions update less often"
        style={styles.notice}
      />
    );
  }
  if (isOffline) {
    const message = sharerCount > 0 ? 'Showing where everyone was last seen' : 'The route is saved on your phone';
    return (
      <Notice icon="cloud-offline" color="warning" title="You’re offline" message={message} style={styles.notice} />
    );
  }
  if (sharerCount > 0 || snapshotQuery.isPending) return null;
  if (snapshotQuery.isError) {
    return (
      <Notice
        icon="alert-circle"
        color="warning"
        title="Positions didn’t load"
        action={<Button label="Retry" variant="secondary" size="small" onPress={() => void snapshotQuery.refetch()} />}
        style={styles.notice}
      />
    );
  }
  return (
    <Notice
      icon="people"
      color="primaryTint"
      title="Nobody else is sharing"
      message="Ask where the group is"
      action={<Button label="Chat" accessibilityLabel="Ask in Chat" size="small" onPress={onOpenChat} />}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.sm },
});
