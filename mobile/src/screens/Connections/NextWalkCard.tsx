import { formatCount, getRemainingCapacity, isWalkMember, type PublishedWalkSummary } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge.tsx';
import { Card } from '../../components/Card.tsx';
import { Icon } from '../../components/Icon.tsx';
import { spacing } from '../../config/theme.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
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
  if (isWalkMember(walk)) return <Badge label="You’re going" icon="checkmark-circle" color="success" />;
  if (walk.isInvited && !walk.participation) return <Badge label="You’re invited" icon="mail" color="primaryTint" />;
  const remainingCapacity = getRemainingCapacity(walk);
  return <Badge label={remainingCapacity === 0 ? 'Full' : `${formatCount(remainingCapacity, 'spot')} left`} />;
}

const styles = StyleSheet.create({
  card: { padding: 10 },
  status: { flexDirection: 'row', marginTop: spacing.xs },
});
