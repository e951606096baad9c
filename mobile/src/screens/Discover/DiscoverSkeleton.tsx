import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton.tsx';
import { colors, radii, spacing } from '../../config/theme.ts';
import { COVER_HEIGHT } from './WalkCard.tsx';

export function DiscoverSkeleton(): ReactElement {
  return (
    <Skeleton>
      <DaySkeleton />
      <DaySkeleton />
    </Skeleton>
  );
}

function DaySkeleton(): ReactElement {
  return (
    <>
      <View style={styles.heading}>
        <SkeletonBlock width={92} height={18} radius={radii.round} />
        <SkeletonBlock width={76} height={18} radius={radii.round} />
      </View>
      <View style={styles.card}>
        <View style={styles.cover}>
          <View style={styles.coverHeader}>
            <SkeletonBlock width={58} height={28} radius={radii.round} />
            <SkeletonBlock width={60} height={60} radius={radii.field} />
          </View>
          <SkeletonBlock width="86%" height={17} />
          <SkeletonBlock width="58%" height={17} />
        </View>
        <View style={styles.footer}>
          <SkeletonBlock width={28} height={28} radius={radii.round} />
          <View style={styles.host}>
            <SkeletonBlock width="70%" height={12} />
          </View>
          <SkeletonBlock width={72} height={12} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  card: { paddingHorizontal: 14, borderRadius: radii.card, backgroundColor: colors.surface },
  cover: { height: COVER_HEIGHT, gap: spacing.sm, paddingVertical: spacing.md },
  coverHeader: { flex: 1, flexDirection: 'row', justifyContent: 'space-between' },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  host: { flex: 1 },
});
