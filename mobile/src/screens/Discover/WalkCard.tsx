import { getRemainingCapacity, type NearbyWalk } from '@sidelight/contracts';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Badge } from '../../components/Badge.tsx';
import { Card } from '../../components/Card.tsx';
import { LightBadge } from '../../components/light/LightBadge.tsx';
import { RouteOutline } from '../../components/map/RouteOutline.tsx';
import { AvatarButton } from '../../components/people/AvatarButton.tsx';
import { CoverScrim } from '../../components/walk/CoverScrim.tsx';
import { formatRemainingCapacity, SPOT_STATUSES, type SpotStatus } from '../../components/walk/spotStatus.ts';
import { WalkCover } from '../../components/walk/WalkCover.tsx';
import { colors, radii, spacing, type ColorName } from '../../config/theme.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { formatDistance } from '../../utils/numberFormat.ts';
import { formatStartTime } from '../../utils/timeFormat.ts';

export const COVER_HEIGHT = 192;
const AVATAR_SIZE = 28;
const LOW_REMAINING_CAPACITY = 2;
const OUTLINE_INSETS = { top: 48, right: 24, bottom: 66, left: '52%' } as const;

interface WalkCardProps {
  walk: NearbyWalk;
  status: SpotStatus;
  /** False when `walk.distanceM` is measured from the centre of a searched city. */
  isNearDevice: boolean;
}

function getCapacityColor(remainingCapacity: number): ColorName {
  if (remainingCapacity === 0) return 'secondaryText';
  return remainingCapacity <= LOW_REMAINING_CAPACITY ? 'warning' : 'text';
}

export const WalkCard = memo(function WalkCard({ walk, status, isNearDevice }: WalkCardProps): ReactElement {
  const navigation = useAppNavigation();
  const remainingCapacity = getRemainingCapacity(walk);
  const hasParticipation = status !== 'open' && status !== 'full';

  return (
    <View>
      <Card isPadded={false} onPress={() => navigation.navigate('WalkDetail', { walkId: walk.id })} style={styles.card}>
        <WalkCover walk={walk} size="full" outlineInsets={OUTLINE_INSETS} style={styles.cover}>
          <CoverScrim color="surface" height="62%" />
          <View style={styles.coverHeader}>
            <View style={styles.badges}>
              <Badge label={formatStartTime(walk)} isOverlay />
              {hasParticipation && <Badge {...SPOT_STATUSES[status]} isOverlay />}
              {!hasParticipation && walk.lightKind !== 'daylight' && <LightBadge kind={walk.lightKind} />}
            </View>
            {walk.coverUrl !== null && (
              <View style={styles.routeTile}>
                <RouteOutline coordinates={walk.routeOutline} width={48} height={48} strokeWidth={2} />
              </View>
            )}
          </View>
          <AppText variant="title" numberOfLines={2} style={styles.title}>
            {walk.title}
          </AppText>
        </WalkCover>
        <View style={styles.footer}>
          <View style={styles.host}>
            <AppText variant="caption" weight="semibold" numberOfLines={1} style={styles.hostName}>
              {walk.host.displayName}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {formatDistance(walk.distanceM)} {isNearDevice ? 'away' : 'from centre'}
            </AppText>
          </View>
          <AppText variant="caption" weight="bold" color={getCapacityColor(remainingCapacity)}>
            {formatRemainingCapacity(remainingCapacity)}
          </AppText>
        </View>
      </Card>
      {/* A sibling of the card, because a screen reader cannot reach a button inside a button. */}
      <AvatarButton user={walk.host} size={AVATAR_SIZE} style={styles.avatar} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderWidth: 0 },
  cover: { minHeight: COVER_HEIGHT, justifyContent: 'space-between', gap: spacing.sm, padding: spacing.md },
  coverHeader: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  routeTile: { padding: 6, borderRadius: radii.field, backgroundColor: colors.overlay },
  title: { paddingHorizontal: spacing.xs, fontSize: 21, lineHeight: 25 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingLeft: spacing.lg + AVATAR_SIZE + spacing.sm,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
  },
  avatar: { position: 'absolute', left: spacing.lg, bottom: spacing.md },
  host: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  hostName: { maxWidth: '100%' },
});
