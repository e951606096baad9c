import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { Icon } from '../../components/Icon.tsx';
import { applyOpacity, colors, gradients, spacing } from '../../config/theme.ts';
import { useIsOffline } from '../../stores/connectivityStore.ts';
import { dequeueMessage, setPendingMessageError, type PendingMessage } from '../../stores/pendingMessageStore.ts';
import { bubbleStyles } from './bubbleStyles.ts';

/** On a good connection the acknowledgement arrives sooner, and the label would only make the list jump. */
const PENDING_LABEL_DELAY_MS = 700;

export function PendingMessageRow({ message, canRetry }: { message: PendingMessage; canRetry: boolean }): ReactElement {
  const { clientId, body, errorMessage } = message;
  return (
    <View style={styles.row}>
      <View
        style={[bubbleStyles.bubble, bubbleStyles.ownBubble, styles.bubble, errorMessage !== null && styles.refused]}
      >
        <AppText>{body}</AppText>
      </View>
      {errorMessage === null ? (
        <PendingLabel />
      ) : (
        <>
          <View accessible role="alert" style={styles.status}>
            <Icon name="alert-circle" size={14} color="danger" />
            <AppText variant="badge" weight="medium" color="danger" style={styles.errorText}>
              {`Not sent. ${errorMessage}`}
            </AppText>
          </View>
          <View style={styles.actions}>
            <Button label="Discard" variant="link" size="small" onPress={() => dequeueMessage(clientId)} />
            {canRetry && (
              <Button
                label="Retry"
                variant="link"
                size="small"
                onPress={() => setPendingMessageError(clientId, null)}
              />
            )}
          </View>
        </>
      )}
    </View>
  );
}

function PendingLabel(): ReactElement | null {
  const isOffline = useIsOffline();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), PENDING_LABEL_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isOffline && !hasDelayElapsed) return null;
  return (
    <View style={styles.status}>
      <Icon name="time-outline" size={14} color="secondaryText" />
      <AppText variant="badge" weight="medium" color="secondaryText">
        pending
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 10 },
  bubble: {
    paddingHorizontal: 13,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: applyOpacity(colors.blueHour, 0.45),
    backgroundColor: applyOpacity(gradients.ownMessage[0], 0.3),
  },
  refused: { borderColor: applyOpacity(colors.danger, 0.5), backgroundColor: applyOpacity(colors.danger, 0.12) },
  status: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  errorText: { flexShrink: 1 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.lg },
});
