import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton.tsx';
import { spacing } from '../../config/theme.ts';
import type { ChatRow } from './chatRows.ts';

/** Floats over a list that is scrolled back, and counts the messages that arrived since it appeared. */
export function NewestMessageButton({ rows, onPress }: { rows: ChatRow[]; onPress: () => void }): ReactElement {
  const sequenceNumbers = rows.filter((row) => row.type === 'message').map((row) => row.message.sequenceNumber);
  const [seenSequenceNumber] = useState(sequenceNumbers.at(0) ?? 0);
  return (
    <IconButton
      icon="chevron-down"
      label="Go to the newest message"
      variant="map"
      unreadCount={sequenceNumbers.filter((sequenceNumber) => sequenceNumber > seenSequenceNumber).length}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.gutter + 2, bottom: spacing.md },
});
