import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText.tsx';
import { LiveBadge } from '../Badge.tsx';
import { MAP_CONTROL_STYLE } from './mapControlStyle.ts';
import { MapTopBar } from './MapTopBar.tsx';
import { spacing } from '../../config/theme.ts';

export function MapTitleBar({ title, isLive = false }: { title: string; isLive?: boolean }): ReactElement {
  return (
    <MapTopBar>
      <View style={[styles.capsule, isLive && styles.withBadge]}>
        {isLive && <LiveBadge />}
        <AppText role="heading" weight="bold" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      </View>
    </MapTopBar>
  );
}

const styles = StyleSheet.create({
  capsule: { ...MAP_CONTROL_STYLE, flex: 1, gap: 10, paddingLeft: spacing.lg, paddingRight: spacing.lg },
  withBadge: { paddingLeft: spacing.sm },
  title: { flex: 1 },
});
