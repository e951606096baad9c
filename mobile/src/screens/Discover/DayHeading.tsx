import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { formatDayName, formatLongDate } from '../../components/walk/walkDateFormat.ts';
import { spacing } from '../../config/theme.ts';
import { formatDate, type WalkTimes } from '../../utils/timeFormat.ts';

/** Compares the calendar days at the meeting points. */
export function isSameWalkDay(first: WalkTimes, second: WalkTimes): boolean {
  const getDayKey = (walk: WalkTimes): string => formatDate(walk.startAt, 'yyyy-MM-dd', walk.startUtcOffsetMinutes);
  return getDayKey(first) === getDayKey(second);
}

export function DayHeading({ walk, now }: { walk: WalkTimes; now: Date }): ReactElement {
  return (
    <AppText role="heading" variant="heading" style={styles.heading}>
      {formatDayName(walk, now)}{' '}
      <AppText variant="heading" weight="medium" color="secondaryText">
        {formatLongDate(walk, now)}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
});
