import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowListSkeleton, Skeleton, SkeletonBlock } from '../../components/Skeleton.tsx';
import { radii, sizes, spacing } from '../../config/theme.ts';

export function ConnectionListSkeleton(): ReactElement {
  return (
    <View>
      <Skeleton style={styles.prints}>
        <SkeletonBlock width="28%" height={164} radius={12} />
        <SkeletonBlock width="35%" height={192} radius={12} />
        <SkeletonBlock width="28%" height={164} radius={12} />
      </Skeleton>
      <RowListSkeleton rowCount={5} />
    </View>
  );
}

export function ConnectionDetailSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.detail}>
      <SkeletonBlock width={188} height={104} radius={radii.round} />
      <SkeletonBlock width={90} height={14} />
      <SkeletonBlock width={240} height={34} />
      <SkeletonBlock height={74} radius={radii.card} />
      <SkeletonBlock height={160} radius={radii.card} />
      <SkeletonBlock height={sizes.field} radius={radii.field} />
    </Skeleton>
  );
}

export function TimelineSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.prints}>
      <SkeletonBlock width="44%" height={200} radius={12} />
      <SkeletonBlock width="44%" height={200} radius={12} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  prints: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingVertical: spacing.xl,
  },
  detail: { alignItems: 'center' },
});
