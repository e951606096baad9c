import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoverTopBar } from '../../components/CoverTopBar.tsx';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton.tsx';
import { colors, radii, sizes, spacing } from '../../config/theme.ts';
import { COLUMN_COUNT, TILE_GAP, TILE_RADIUS, useCoverHeight, useTileSize } from './gridLayout.ts';

const ROW_COUNT = 4;

export function AlbumSkeleton(): ReactElement {
  const coverHeight = useCoverHeight();
  return (
    <View style={styles.screen}>
      <CoverTopBar />
      <Skeleton style={[styles.content, { paddingTop: coverHeight }]}>
        <SkeletonBlock width="40%" height={12} />
        <SkeletonBlock width="70%" height={30} />
        <SkeletonBlock width="60%" height={18} />
        <SkeletonBlock width="85%" height={sizes.chip} radius={radii.round} />
        <TileBlocks />
      </Skeleton>
    </View>
  );
}

export function GridSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.content}>
      <TileBlocks />
    </Skeleton>
  );
}

function TileBlocks(): ReactElement {
  const tileSize = useTileSize();
  return (
    <View style={styles.grid}>
      {Array.from({ length: ROW_COUNT }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: COLUMN_COUNT }, (_tile, columnIndex) => (
            <SkeletonBlock key={columnIndex} width={tileSize} height={tileSize} radius={TILE_RADIUS} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background, overflow: 'hidden' },
  content: { paddingHorizontal: spacing.gutter },
  grid: { gap: TILE_GAP },
  row: { flexDirection: 'row', gap: TILE_GAP },
});
