import { MINUTE_MS } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Icon } from '../../components/Icon.tsx';
import { spacing } from '../../config/theme.ts';
import { formatDistance, formatKilometers } from '../../utils/numberFormat.ts';
import { RouteProgressBar } from './RouteProgressBar.tsx';
import type { LiveWalk } from './useLiveWalk.ts';

export function GuidanceSummary({ liveWalk }: { liveWalk: LiveWalk }): ReactElement {
  const { walk, guidance, hostText, now } = liveWalk;
  const hasMeetingNote = now < new Date(walk.startAt) && walk.meetingPoint.note !== '';

  return (
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.2} style={styles.title}>
          {guidance.title}
        </AppText>
        {guidance.distanceM !== null && (
          <AppText variant="title" color="primaryTint" maxFontSizeMultiplier={1.2} style={styles.distance}>
            {formatDistance(guidance.distanceM)}
          </AppText>
        )}
      </View>
      {hasMeetingNote && (
        <AppText variant="caption" weight="regular" color="bodyText" numberOfLines={2}>
          {walk.meetingPoint.note}
        </AppText>
      )}
      <View style={styles.factRow}>
        <Icon name="star" size={14} />
        <AppText variant="label" color="bodyText" style={styles.hostText}>
          {hostText}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {getProgressText(liveWalk)}
        </AppText>
      </View>
      {guidance.progressM !== null && <RouteProgressBar route={walk.route} progressM={guidance.progressM} />}
    </View>
  );
}

function getProgressText({ walk, guidance, now }: LiveWalk): string {
  const minutesUntilStart = Math.ceil((Date.parse(walk.startAt) - now.getTime()) / MINUTE_MS);
  if (minutesUntilStart > 0) return `Starts in ${minutesUntilStart} min`;
  const lengthText = `${formatKilometers(walk.route.distanceM)} km`;
  return guidance.progressM === null
    ? `${lengthText} route`
    : `${formatKilometers(guidance.progressM)} of ${lengthText}`;
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, fontSize: 21, lineHeight: 26 },
  distance: { fontSize: 21, lineHeight: 26 },
  factRow: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: spacing.xs },
  hostText: { flex: 1 },
});
