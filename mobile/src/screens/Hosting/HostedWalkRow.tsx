import type { WalkSummary } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { WalkCover } from '../../components/walk/WalkCover.tsx';
import { applyOpacity, colors, radii, sizes, spacing } from '../../config/theme.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { formatHostedWalkSubtitle, getHostedWalkStatus, getPendingReview } from './hostedWalkText.ts';

export const THUMBNAIL_SIZE = 76;

export function HostedWalkRow({ walk, now }: { walk: WalkSummary; now: Date }): ReactElement {
  const navigation = useAppNavigation();
  const status = getHostedWalkStatus(walk, now);
  const review = getPendingReview(walk, now);

  function openWalk(): void {
    navigation.navigate(walk.status === 'draft' ? 'WalkEditor' : 'WalkDetail', { walkId: walk.id });
  }

  return (
    <Card isPadded={false}>
      <Touchable onPress={openWalk} pressedScale={0.98} style={styles.row}>
        <WalkCover walk={walk} size="thumbnail" style={styles.thumbnail} />
        <View style={styles.text}>
          <AppText variant="strong" numberOfLines={2}>
            {walk.title}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {formatHostedWalkSubtitle(walk, now)}
          </AppText>
          <View style={styles.status}>
            <Icon name={status.icon} size={15} color={status.color ?? 'secondaryText'} />
            <AppText variant="caption" weight="semibold" color={status.color} style={styles.label}>
              {status.label}
            </AppText>
          </View>
        </View>
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </Touchable>
      {review && (
        <Touchable
          aria-label={`Review ${review.label}`}
          onPress={() => navigation.navigate('Attendees', { walkId: walk.id, tab: review.tab })}
          pressedScale={1.03}
          style={styles.review}
        >
          <Icon name={review.tab === 'requested' ? 'person-add' : 'hourglass'} size={16} color="primaryTint" />
          <AppText variant="label" style={styles.label}>
            {review.label}
          </AppText>
          <AppText variant="label" weight="bold" color="primaryTint">
            Review
          </AppText>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: 9, paddingRight: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.field },
  text: { flex: 1, marginLeft: spacing.md, marginRight: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 5 },
  label: { flex: 1 },
  review: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: applyOpacity(colors.primary, 0.12),
  },
});
