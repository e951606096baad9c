import { formatCount, getWalkPhase, isWalkMember, type PublishedWalkSummary } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Badge } from '../../components/Badge.tsx';
import { Button } from '../../components/Button.tsx';
import { CountBadge } from '../../components/CountBadge.tsx';
import { Divider } from '../../components/Divider.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { LiveWalkCard } from '../../components/walk/LiveWalkCard.tsx';
import { getSpotStatus, SPOT_STATUSES, type SpotStatus } from '../../components/walk/spotStatus.ts';
import { WalkCover } from '../../components/walk/WalkCover.tsx';
import { radii, spacing } from '../../config/theme.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import { formatEndTime, formatStartTime, formatWalkDay } from '../../utils/timeFormat.ts';

export const THUMBNAIL_SIZE = 60;

const DIMMED_STATUSES: SpotStatus[] = ['cancelled', 'declined', 'unanswered', 'waitlistExpired'];

interface MyWalkRowProps {
  walk: PublishedWalkSummary;
  now: Date;
}

function formatDetail(walk: PublishedWalkSummary, now: Date): string {
  const phase = getWalkPhase(walk, now);
  const day = formatWalkDay(walk, now);
  if (phase === 'live') return `Live until ${formatEndTime(walk)}`;
  if (phase !== 'ended') return `${day} · ${formatStartTime(walk)}`;
  return walk.photoCount > 0 ? `${day} · ${formatCount(walk.photoCount, 'photo')}` : day;
}

export function MyWalkRow({ walk, now }: MyWalkRowProps): ReactElement {
  const navigation = useAppNavigation();
  const status = getSpotStatus(walk, useCurrentUser().id, now);
  if (isWalkMember(walk) && getWalkPhase(walk, now) === 'live') return <JoinedLiveWalk walk={walk} />;

  const isDimmed = DIMMED_STATUSES.includes(status);
  const detail = formatDetail(walk, now);
  const unreadLabel = walk.unreadMessageCount > 0 ? `, ${formatCount(walk.unreadMessageCount, 'unread message')}` : '';
  return (
    <>
      <Touchable
        aria-label={`${walk.title}, ${SPOT_STATUSES[status].label}, ${detail}${unreadLabel}`}
        onPress={() => navigation.navigate('WalkDetail', { walkId: walk.id })}
        pressedScale={0.98}
        style={styles.row}
      >
        <WalkCover walk={walk} size="thumbnail" style={[styles.thumbnail, isDimmed && styles.dimmed]} />
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <AppText
              variant="strong"
              weight="bold"
              color={isDimmed ? 'secondaryText' : 'text'}
              numberOfLines={1}
              style={styles.title}
            >
              {walk.title}
            </AppText>
            {walk.unreadMessageCount > 0 && <CountBadge count={walk.unreadMessageCount} icon="chatbubble" />}
          </View>
          <View style={styles.statusLine}>
            <Badge {...SPOT_STATUSES[status]} />
            <AppText variant="caption" color="secondaryText">
              {detail}
            </AppText>
          </View>
        </View>
      </Touchable>
      <Divider leftInset={THUMBNAIL_SIZE + spacing.md} />
    </>
  );
}

function JoinedLiveWalk({ walk }: { walk: PublishedWalkSummary }): ReactElement {
  const navigation = useAppNavigation();
  const attendance = walk.checkedInCount > 0 ? `${walk.checkedInCount} here` : `${walk.confirmedCount} going`;
  return (
    <View style={styles.liveWalk}>
      <LiveWalkCard
        walk={walk}
        subtitle={`Until ${formatEndTime(walk)}\n${attendance}`}
        action={
          <Button
            label="Open map"
            icon="map"
            size="small"
            onPress={() => navigation.navigate('LiveMap', { walkId: walk.id })}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 9 },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.field },
  dimmed: { opacity: 0.4 },
  text: { flex: 1, gap: spacing.xs },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  statusLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: 2 },
  liveWalk: { marginTop: 2, marginBottom: spacing.sm },
});
