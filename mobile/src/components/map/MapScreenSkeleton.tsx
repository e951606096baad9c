import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { mapColors, radii, sizes, spacing } from '../../config/theme.ts';
import { Skeleton, SkeletonBlock } from '../Skeleton.tsx';
import { MapPanel } from './MapPanel.tsx';
import { MapTitleBar } from './MapTitleBar.tsx';

export function MapScreenSkeleton({ title }: { title: string }): ReactElement {
  return (
    <View style={styles.screen}>
      <MapTitleBar title={title} />
      <MapPanel>
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock width="75%" height={24} />
          <SkeletonBlock width="45%" height={14} />
          <SkeletonBlock height={6} />
          <SkeletonBlock width="40%" height={18} />
          <SkeletonBlock height={sizes.field} radius={radii.field} />
        </Skeleton>
      </MapPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: mapColors.land },
  skeleton: { gap: spacing.lg },
});
