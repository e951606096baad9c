import { useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../mobile/src/components/AppText.tsx';
import { colors, fonts, radii, sizes, spacing } from '../../../mobile/src/config/theme.ts';
import type { DateTimePickerProps } from '../../../mobile/src/device/dateTimePicker/dateTimePickerProps.ts';
import { DateTimePickerSheet } from '../../../mobile/src/device/dateTimePicker/DateTimePickerSheet.tsx';
import { MonthCalendar } from './MonthCalendar.tsx';

const TIME_INPUT_STYLE: CSSProperties = {
  height: sizes.touchTarget,
  padding: `0 ${spacing.lg}px`,
  border: 0,
  borderRadius: radii.smallButton,
  background: colors.surfaceRaised,
  color: colors.text,
  font: `17px ${fonts.semibold}`,
};

/** Has the layout of the inline picker of iOS: a calendar above a time field. */
export function BrowserDateTimePicker({ title, initialValue, onConfirm, onClose }: DateTimePickerProps): ReactElement {
  const [initialDate, initialTime] = initialValue.split('T');
  const [date, setDate] = useState(initialDate);
  const [time, setTime] = useState(initialTime);

  return (
    <DateTimePickerSheet
      title={title}
      isValid={time !== ''}
      onConfirm={() => onConfirm(`${date}T${time}`)}
      onClose={onClose}
    >
      <MonthCalendar selectedDate={date} onSelect={setDate} />
      <View style={styles.timeRow}>
        <AppText variant="strong">Time</AppText>
        <input
          type="time"
          aria-label="Time"
          value={time}
          onChange={(event) => setTime(event.target.value)}
          style={TIME_INPUT_STYLE}
        />
      </View>
    </DateTimePickerSheet>
  );
}

const styles = StyleSheet.create({
  timeRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
