import { DAY_MS } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../mobile/src/components/AppText.tsx';
import { IconButton } from '../../../mobile/src/components/IconButton.tsx';
import { Touchable } from '../../../mobile/src/components/Touchable.tsx';
import { colors, radii, sizes, spacing } from '../../../mobile/src/config/theme.ts';
import { formatDate } from '../../../mobile/src/utils/timeFormat.ts';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const COLUMN_WIDTH_PERCENT = 14.28;
const ISO_DATE_PATTERN = 'yyyy-MM-dd';

interface MonthCalendarProps {
  /** An ISO date, such as `2027-06-11`. */
  selectedDate: string;
  onSelect: (date: string) => void;
}

/** Midnight UTC on the first day of the month that is `monthOffset` months after that of `date`. */
function getMonthStart(date: Date, monthOffset: number): Date {
  return new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset));
}

export function MonthCalendar({ selectedDate, onSelect }: MonthCalendarProps): ReactElement {
  const [monthStart, setMonthStart] = useState(() => getMonthStart(new Date(selectedDate), 0));
  const [today] = useState(() => formatDate(new Date(), ISO_DATE_PATTERN));
  const dayCount = (getMonthStart(monthStart, 1).getTime() - monthStart.getTime()) / DAY_MS;
  const days = Array.from({ length: dayCount }, (_, index) => new Date(monthStart.getTime() + index * DAY_MS));
  const firstColumnIndex = (monthStart.getUTCDay() + 6) % 7;

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="strong" style={styles.monthName}>
          {formatDate(monthStart, 'MMMM yyyy', 0)}
        </AppText>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </View>
      <View style={styles.grid}>
        {WEEKDAY_NAMES.map((name) => (
          <AppText key={name} variant="overline" color="secondaryText" isCentered style={styles.weekday}>
            {name}
          </AppText>
        ))}
        <View style={{ width: `${firstColumnIndex * COLUMN_WIDTH_PERCENT}%` }} />
        {days.map((day) => {
          const date = formatDate(day, ISO_DATE_PATTERN, 0);
          const isSelected = date === selectedDate;
          return (
            <Touchable
              key={date}
              role="radio"
              aria-checked={isSelected}
              aria-label={formatDate(day, 'd MMMM yyyy', 0)}
              onPress={() => onSelect(date)}
              style={styles.cell}
            >
              <View style={[styles.day, date === today && styles.today, isSelected && styles.selected]}>
                <AppText
                  variant="strong"
                  weight={isSelected ? 'bold' : 'medium'}
                  color={isSelected ? 'onPrimary' : 'text'}
                >
                  {day.getUTCDate()}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  monthName: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: `${COLUMN_WIDTH_PERCENT}%`, paddingTop: spacing.md, paddingBottom: spacing.xs },
  cell: {
    width: `${COLUMN_WIDTH_PERCENT}%`,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  today: { borderWidth: 1, borderColor: colors.overlayBorder },
  selected: { backgroundColor: colors.primary },
});
