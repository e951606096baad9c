import { MILESTONE_KEYS, type Milestone, type MilestoneKey } from '@sidelight/contracts';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { applyOpacity, colors, MAX_FONT_SCALE, spacing } from '../../config/theme.ts';
import { Canister } from './artwork/Canister.tsx';
import { formatAchievement } from './milestoneText.ts';
import { StorySheet } from './StorySheet.tsx';

const MAX_COLUMN_COUNT = 4;
/** Fits the longest caption, "Kodachrome", at the default text size. */
const MIN_CELL_WIDTH = 78;
const BOARD_GRADIENT = [applyOpacity(colors.track, 0), applyOpacity(colors.track, 0.8)] as const;

function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = MIN_CELL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  return Math.max(2, Math.min(MAX_COLUMN_COUNT, Math.floor((width - 2 * spacing.gutter) / cellWidth)));
}

export function ShelfGrid({ milestones }: { milestones: Milestone[] }): ReactElement {
  const [selectedKey, setSelectedKey] = useState<MilestoneKey | null>(null);
  const selectedMilestone = milestones.find(({ key }) => key === selectedKey);
  const columnCount = useColumnCount();
  const rows = Array.from({ length: Math.ceil(milestones.length / columnCount) }, (_, rowIndex) =>
    milestones.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

  return (
    <View style={styles.grid}>
      {rows.map((row) => (
        <View key={row[0].key} style={styles.row}>
          <LinearGradient colors={BOARD_GRADIENT} style={styles.board}>
            <View style={styles.boardEdge} />
          </LinearGradient>
          {row.map((milestone) => (
            <View key={milestone.key} style={{ width: `${100 / columnCount}%` }}>
              <ShelfCell milestone={milestone} onPress={() => setSelectedKey(milestone.key)} />
            </View>
          ))}
        </View>
      ))}
      {selectedMilestone && <StorySheet milestone={selectedMilestone} onClose={() => setSelectedKey(null)} />}
    </View>
  );
}

function ShelfCell({ milestone, onPress }: { milestone: Milestone; onPress: () => void }): ReactElement {
  const { stockName, shortName, isEarned } = milestone;
  const achievement = formatAchievement(milestone);
  return (
    <Touchable
      aria-label={`${stockName}, ${achievement}, ${isEarned ? 'earned' : 'not earned yet'}`}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={styles.canister}>
        <Canister milestone={milestone} width={76} leader="short" />
      </View>
      <AppText variant="badge" color={isEarned ? 'text' : 'secondaryText'} numberOfLines={1}>
        {shortName}
      </AppText>
      <AppText variant="badge" weight="medium" color={isEarned ? 'highlight' : 'secondaryText'} style={styles.caption}>
        {achievement}
      </AppText>
    </Touchable>
  );
}

export function ShelfGridSkeleton(): ReactElement {
  const columnCount = useColumnCount();
  return (
    <Skeleton style={styles.skeleton}>
      {MILESTONE_KEYS.map((key) => (
        <View key={key} style={[styles.cell, styles.grid, { width: `${Math.floor(100 / columnCount)}%` }]}>
          <SkeletonBlock width={48} height={90} radius={12} />
          <SkeletonBlock width={58} height={12} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.md },
  row: { flexDirection: 'row', justifyContent: 'center', paddingHorizontal: 6 },
  board: { position: 'absolute', top: 63, left: 0, right: 0, height: 32, justifyContent: 'flex-end' },
  boardEdge: { height: 4, backgroundColor: colors.borderStrong },
  cell: { alignItems: 'center' },
  // The margin moves the body, which is left of the artwork's centre, towards the centre of its caption.
  canister: { marginLeft: spacing.lg, marginBottom: 14 },
  caption: { fontSize: 11 },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, rowGap: spacing.xxl, paddingBottom: spacing.lg },
});
