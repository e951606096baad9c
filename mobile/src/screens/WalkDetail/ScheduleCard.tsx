import { MINUTE_MS, type Walk } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { LightTimeline } from '../../components/light/LightTimeline.tsx';
import { formatDayName, formatLongDate } from '../../components/walk/walkDateFormat.ts';
import { colors, radii, sizes, spacing } from '../../config/theme.ts';
import { formatDuration } from '../../utils/numberFormat.ts';
import { formatDate, formatTimeWindow, getRelativeDayName, type WalkTimes } from '../../utils/timeFormat.ts';

/** A draft can lack either time, or end before it starts. */
function hasTimeWindow(walk: Walk): walk is Walk & WalkTimes {
  return walk.startAt !== null && walk.endAt !== null && Date.parse(walk.startAt) < Date.parse(walk.endAt);
}

export function ScheduleCard({ walk, now }: { walk: Walk; now: Date }): ReactElement | null {
  if (!hasTimeWindow(walk)) return null;

  const durationMinutes = Math.round((Date.parse(walk.endAt) - Date.parse(walk.startAt)) / MINUTE_MS);
  const isDayRelative = getRelativeDayName(walk.startAt, now, walk.startUtcOffsetMinutes) !== null;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View aria-hidden style={styles.dateTile}>
          <AppText variant="overline" color="secondaryText" allowFontScaling={false}>
            {formatDate(walk.startAt, 'MMM', walk.startUtcOffsetMinutes)}
          </AppText>
          <AppText variant="heading" weight="extrabold" allowFontScaling={false} style={styles.dayNumber}>
            {formatDate(walk.startAt, 'd', walk.startUtcOffsetMinutes)}
          </AppText>
        </View>
        <View style={styles.text}>
          <View accessible style={styles.title}>
            <AppText variant="strong">{formatDayName(walk, now)},</AppText>
            <AppText variant="strong" style={styles.timeWindow}>
              {formatTimeWindow(walk)}
            </AppText>
          </View>
          <AppText variant="caption" color="secondaryText">
            {isDayRelative && formatDate(walk.startAt, 'EEEE ', walk.startUtcOffsetMinutes)}
            {formatLongDate(walk, now)} · {formatDuration(durationMinutes)}
          </AppText>
        </View>
      </View>
      <LightTimeline walk={walk} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  dateTile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.smallButton,
    backgroundColor: colors.surfaceRaised,
  },
  dayNumber: { lineHeight: 20 },
  text: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  timeWindow: { flexShrink: 1 },
});
