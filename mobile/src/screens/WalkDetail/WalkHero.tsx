import { getRemainingCapacity, getWalkPhase, isWalkMember, type Walk } from '@sidelight/contracts';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText.tsx';
import { Badge, LiveBadge } from '../../components/Badge.tsx';
import { LightBadge } from '../../components/light/LightBadge.tsx';
import { CoverScrim } from '../../components/walk/CoverScrim.tsx';
import { SPOT_STATUSES, type SpotStatus } from '../../components/walk/spotStatus.ts';
import { WalkCover } from '../../components/walk/WalkCover.tsx';
import { applyOpacity, colors, spacing } from '../../config/theme.ts';
import { formatDistance } from '../../utils/numberFormat.ts';
import { formatEndTime } from '../../utils/timeFormat.ts';

/** How far the badges and the title reach up into the cover. */
const TEXT_OVERLAP = 88;
const MIN_COVER_HEIGHT = 250;
const STATUS_BAR_SCRIM = [applyOpacity(colors.background, 0.6), applyOpacity(colors.background, 0)] as const;

interface HeroBadgesProps {
  walk: Walk;
  status: SpotStatus;
  now: Date;
}

interface WalkHeroProps extends HeroBadgesProps {
  scrollOffset: SharedValue<number>;
}

export function WalkHero({ walk, status, now, scrollOffset }: WalkHeroProps): ReactElement {
  const { top } = useSafeAreaInsets();
  // A member's cover is lower, so that the map, the chat and the album are visible without scrolling.
  const coverHeight = Math.max(MIN_COVER_HEIGHT, useWindowDimensions().height * (isWalkMember(walk) ? 0.34 : 0.44));
  const outlineInsets = { top: top + 56, right: 56, bottom: TEXT_OVERLAP + spacing.md, left: 56 };

  // On iOS the offset is negative during a pull, and the cover stretches to fill the gap.
  const stretchStyle = useAnimatedStyle(() => {
    const pullDistance = Math.max(0, -scrollOffset.get());
    return { transform: [{ translateY: -pullDistance / 2 }, { scale: 1 + pullDistance / coverHeight }] };
  });

  return (
    <View>
      <Animated.View style={stretchStyle}>
        <WalkCover walk={walk} size="full" outlineInsets={outlineInsets} style={{ height: Math.round(coverHeight) }}>
          {status === 'cancelled' && <View style={[StyleSheet.absoluteFill, styles.dimmed]} />}
          <LinearGradient colors={STATUS_BAR_SCRIM} style={{ height: top + spacing.xxl }} />
          <CoverScrim color="background" height={TEXT_OVERLAP * 1.8} />
        </WalkCover>
      </Animated.View>
      <View style={styles.text}>
        <View style={styles.badges}>
          <HeroBadges walk={walk} status={status} now={now} />
        </View>
        <AppText role="heading" variant="title" style={styles.title}>
          {walk.title}
        </AppText>
      </View>
    </View>
  );
}

function HeroBadges({ walk, status, now }: HeroBadgesProps): ReactElement {
  const phase = getWalkPhase(walk, now);
  if (walk.status === 'published' && phase === 'live') {
    return (
      <>
        <LiveBadge />
        {status === 'confirmed' && <Badge {...SPOT_STATUSES.confirmed} color="text" iconColor="success" isOverlay />}
        <Badge label={`Until ${formatEndTime(walk)}`} isOverlay />
      </>
    );
  }
  return (
    <>
      {phase === 'upcoming' && getRemainingCapacity(walk) === 0 && <Badge label="Full" isOverlay />}
      <LightBadge kind={walk.lightKind} />
      {walk.routeDistanceM > 0 && <Badge label={formatDistance(walk.routeDistanceM)} icon="footsteps" isOverlay />}
    </>
  );
}

const styles = StyleSheet.create({
  dimmed: { backgroundColor: applyOpacity(colors.background, 0.55) },
  text: { gap: spacing.md, marginTop: -TEXT_OVERLAP, paddingHorizontal: spacing.gutter },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, minHeight: 28 },
  title: { fontSize: 26, lineHeight: 31, letterSpacing: -0.8 },
});
