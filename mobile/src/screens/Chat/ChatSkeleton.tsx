import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton.tsx';
import { radii, spacing } from '../../config/theme.ts';
import { useBottomPadding } from '../../hooks/useBottomPadding.ts';
import { AVATAR_SIZE, BUBBLE_RADIUS } from './bubbleStyles.ts';

const BUBBLES = [
  { width: '52%', height: 42, isOwn: false },
  { width: '70%', height: 64, isOwn: false },
  { width: '58%', height: 42, isOwn: true },
  { width: '44%', height: 42, isOwn: false },
  { width: '66%', height: 64, isOwn: true },
] as const;

export function ChatSkeleton(): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <Skeleton style={[styles.skeleton, { paddingBottom }]}>
      {BUBBLES.map(({ width, height, isOwn }) => (
        <View key={width} style={[styles.row, isOwn && styles.ownRow]}>
          {!isOwn && <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.round} />}
          <SkeletonBlock width={width} height={height} radius={BUBBLE_RADIUS} />
        </View>
      ))}
      <SkeletonBlock height={48} radius={radii.round} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'flex-end', gap: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  ownRow: { justifyContent: 'flex-end' },
});
