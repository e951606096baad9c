import { getRemainingCapacity, type PublishedWalkSummary } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge.tsx';
import { Card } from '../../components/Card.tsx';
import { Icon } from '../../components/Icon.tsx';
import { formatRemainingCapacity, getSpotStatus, SPOT_STATUSES } from '../../components/walk/spotStatus.ts';
import { spacing } from '../../config/theme.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import { getServerTime } from '../../utils/serverClock.ts';
import { UpcomingWalkRow } from './UpcomingWalkRow.tsx';

export function NextWalkCard({ walk }: { walk: PublishedWalkSummary }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('WalkDetail', { walkId: walk.id })} style={styles.card}>
      <UpcomingWalkRow
        walk={walk}
        coverSize={76}
        trailing={<Icon name="chevron-forward" size={18} color="secondaryText" />}
      >
        <View style={styles.status}>
          <StatusBadge walk={walk} />
        </View>
      </UpcomingWalkRow>
    </Card>
  );
}

function StatusBadge({ walk }: { walk: PublishedWalkSummary }): ReactElement {
  const status = getSpotStatus(walk, useCurrentUser().id, getServerTime());
  if (status !== 'open') return <Badge {...SPOT_STATUSES[status]} />;
  if (walk.isInvited) return <Badge label="You’re invited" icon="mail" color="primaryTint" />;
  return <Badge label={formatRemainingCapacity(getRemainingCapacity(walk))} />;
}

const styles = StyleSheet.create({
  card: { padding: 10 },
  status: { flexDirection: 'row', marginTop: spacing.xs },
});
