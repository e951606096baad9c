import type { OwnMilestone } from '@sidelight/contracts';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { applyOpacity, colors, spacing } from '../../config/theme.ts';
import { formatAchievement } from './milestoneText.ts';
import { SHARE_CARD_ASPECT_RATIO, ShareCard } from './ShareCard.tsx';

const MIN_CARD_WIDTH = 80;
const MAX_CARD_WIDTH = 320;
const ENTRANCE_SPRING = { damping: 12, stiffness: 120, mass: 1 };

/** The share card, framed and as large as the remaining space allows. */
export function CelebrationCard({ milestone }: { milestone: OwnMilestone }): ReactElement {
  const [cardWidth, setCardWidth] = useState(MAX_CARD_WIDTH);
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(progress.get(), [0, 1], [0.5, 1]) },
      { rotate: `${interpolate(progress.get(), [0, 1], [10, -2]).toFixed(2)}deg` },
    ],
  }));

  useEffect(() => progress.set(withSpring(1, ENTRANCE_SPRING)), [progress]);

  function fitCard({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const availableWidth = Math.min(layout.width, layout.height * SHARE_CARD_ASPECT_RATIO);
    setCardWidth(Math.max(MIN_CARD_WIDTH, Math.min(MAX_CARD_WIDTH, availableWidth)));
  }

  return (
    <View onLayout={fitCard} style={styles.area}>
      <Animated.View
        accessible
        role="img"
        aria-label={`Share card: ${formatAchievement(milestone)}, ${milestone.stockName}`}
        style={[styles.frame, entranceStyle]}
      >
        <ShareCard milestone={milestone} width={cardWidth} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', marginVertical: spacing.gutter },
  frame: {
    position: 'absolute',
    borderRadius: 28,
    borderWidth: 1,
    borderColor: applyOpacity(colors.highlight, 0.6),
    backgroundColor: colors.background,
    boxShadow: `0 20px 48px ${applyOpacity(colors.black, 0.5)}`,
    overflow: 'hidden',
  },
});
