import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText.tsx';
import { Icon } from '../Icon.tsx';

/** "Walked with you once", "Walked with you twice" or "Walked with you 3 times"; `sharedWalkCount` is at least 1. */
export function formatSharedWalkCount(sharedWalkCount: number): string {
  return `Walked with you ${['once', 'twice'][sharedWalkCount - 1] ?? `${sharedWalkCount} times`}`;
}

/** Renders nothing when `sharedWalkCount` is 0. */
export function SharedHistory({ sharedWalkCount }: { sharedWalkCount: number }): ReactElement | null {
  if (sharedWalkCount === 0) return null;
  return (
    <View style={styles.row}>
      <Icon name="footsteps" size={13} color="primaryTint" />
      <AppText variant="caption" color="primaryTint" style={styles.text}>
        {formatSharedWalkCount(sharedWalkCount)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flexShrink: 1 },
});
