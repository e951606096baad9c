import { formatCount, getWalkPhase, type WalkSummary } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Badge } from '../../components/Badge.tsx';
import { Card } from '../../components/Card.tsx';
import { Icon } from '../../components/Icon.tsx';
import { WalkCover } from '../../components/walk/WalkCover.tsx';
import { radii, spacing } from '../../config/theme.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { formatHostedWalkSubtitle, getHostedWalkStatus } from './hostedWalkText.ts';

export const THUMBNAIL_SIZE = 76;

export function HostedWalkRow({ walk, now }: { walk: WalkSummary; now: Date }): ReactElement {
  const navigation = useAppNavigation();
  const status = getHostedWalkStatus(walk, now);
  const hasOpenRequests = getWalkPhase(walk, now) === 'upcoming' && walk.requestCount > 0;

  function openWalk(): void {
    navigation.navigate(walk.status === 'draft' ? 'WalkEditor' : 'WalkDetail', { walkId: walk.id });
  }

  return (
    <Card onPress={openWalk} isPadded={false} style={styles.row}>
      <WalkCover walk={walk} size="thumbnail" style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={2}>
          {walk.title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {formatHostedWalkSubtitle(walk, now)}
        </AppText>
        <View style={styles.footer}>
          <View style={styles.status}>
            <Icon name={status.icon} size={15} color={status.color ?? 'secondaryText'} />
            <AppText variant="caption" weight="semibold" color={status.color} style={styles.statusLabel}>
              {status.label}
            </AppText>
          </View>
          {hasOpenRequests && <Badge label={formatCount(walk.requestCount, 'request')} color="primaryTint" />}
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color="secondaryText" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: 9, paddingRight: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.field },
  text: { flex: 1, marginLeft: spacing.md, marginRight: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    marginTop: 5,
  },
  status: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  statusLabel: { flexShrink: 1 },
});
