import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoverTopBar } from '../../components/CoverTopBar.tsx';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton.tsx';
import { CoverScrim } from '../../components/walk/CoverScrim.tsx';
import { colors, radii, sizes, spacing } from '../../config/theme.ts';

export function WalkDetailSkeleton(): ReactElement {
  return (
    <View style={styles.screen}>
      <CoverTopBar />
      <Skeleton style={styles.screen}>
        <View style={styles.cover}>
          <CoverScrim color="background" height="70%" />
        </View>
        <View style={styles.content}>
          <SkeletonBlock width={112} height={28} radius={radii.round} />
          <SkeletonBlock width="92%" height={22} />
          <SkeletonBlock width="60%" height={22} />
          <View style={styles.host}>
            <SkeletonBlock width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.round} />
            <SkeletonBlock width="50%" height={14} />
          </View>
          <SkeletonBlock height={168} radius={radii.card} />
          <SkeletonBlock height={240} radius={radii.card} />
        </View>
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  cover: { height: '32%', backgroundColor: colors.surfaceRaised },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  host: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginVertical: spacing.sm },
});
