import BottomSheet, { BottomSheetFlatList, type BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { AppText } from '../../components/AppText.tsx';
import { Icon } from '../../components/Icon.tsx';
import { SheetBackground, SheetHandle } from '../../components/SheetChrome.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { spacing, springs } from '../../config/theme.ts';
import { GuidanceSummary } from './GuidanceSummary.tsx';
import type { LiveWalk } from './useLiveWalk.ts';
import { WalkerRow } from './WalkerRow.tsx';
import type { Walker } from './walkers.ts';

/** The height of `SheetHandle` with its margins. */
const HANDLE_HEIGHT = 23;

interface LiveDrawerProps {
  liveWalk: LiveWalk;
  collapsedHeight: number;
  expandedHeight: number;
  isExpanded: boolean;
  /** Receives the drawer's distance from the top of its parent. */
  animatedTop: SharedValue<number>;
  onCollapsedHeightChange: (height: number) => void;
  onExpandedChange: (isExpanded: boolean) => void;
  onSelect: (userId: string) => void;
}

/** Collapsed, it shows the guidance. Expanded, it also lists everyone on the walk. */
export function LiveDrawer({
  liveWalk,
  collapsedHeight,
  expandedHeight,
  isExpanded,
  animatedTop,
  onCollapsedHeightChange,
  onExpandedChange,
  onSelect,
}: LiveDrawerProps): ReactElement {
  const { walkers, sharerCount, snapshotQuery } = liveWalk;
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  const snapPoints = useMemo(() => [collapsedHeight, expandedHeight], [collapsedHeight, expandedHeight]);
  const isCountKnown = walkers.length > 0 && snapshotQuery.data !== undefined;

  useEffect(() => {
    if (!isExpanded) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isExpanded]);

  const header = (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && onCollapsedHeightChange(Math.round(layout.height) + HANDLE_HEIGHT)
      }
      style={styles.header}
    >
      <GuidanceSummary liveWalk={liveWalk} />
      <Touchable
        aria-expanded={isExpanded}
        pressedScale={0.98}
        onPress={() => onExpandedChange(!isExpanded)}
        style={styles.listHeading}
      >
        <AppText variant="strong" weight="bold" maxFontSizeMultiplier={1.2} style={styles.listTitle}>
          Walking with you
        </AppText>
        {isCountKnown && (
          <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.2}>
            {sharerCount} of {walkers.length} sharing
          </AppText>
        )}
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={16} color="secondaryText" />
      </Touchable>
    </View>
  );

  return (
    <BottomSheet
      index={isExpanded ? 1 : 0}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      animationConfigs={springs.sheet}
      animatedPosition={animatedTop}
      onChange={(index) => onExpandedChange(index === 1)}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetFlatList
        ref={listRef}
        data={walkers}
        keyExtractor={({ user }: Walker) => user.id}
        renderItem={({ item }: { item: Walker }) => <WalkerRow {...item} onSelect={onSelect} />}
        windowSize={3}
        ListHeaderComponent={header}
        ListEmptyComponent={<AppText color="secondaryText">Nobody else has a spot on this walk.</AppText>}
        contentContainerStyle={styles.list}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  header: { paddingTop: spacing.xs },
  listHeading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 48 },
  listTitle: { flex: 1 },
});
