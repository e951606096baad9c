import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { toLocalTime, type LocalTime } from '@sidelight/contracts';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { colors } from '../../config/theme.ts';
import { getDevice } from '../device.ts';
import type { DateTimePickerProps } from './dateTimePickerProps.ts';
import { DateTimePickerSheet } from './DateTimePickerSheet.tsx';

// The system pickers run in the phone's zone, so that they mark the right day as today. Only the wall-clock fields
// of their dates are used.
function getWallClockTime(date: Date): LocalTime {
  return toLocalTime(date, -date.getTimezoneOffset());
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'ios' ? <IosDateTimePicker {...props} /> : <AndroidDateTimePicker {...props} />;
}

/** Uses the inline calendar, because the sheet's drag gesture would compete with the wheels of a spinner. */
function IosDateTimePicker({ title, initialValue, onConfirm, onClose }: DateTimePickerProps): ReactElement {
  const [date, setDate] = useState(() => parseISO(initialValue));
  return (
    <DateTimePickerSheet title={title} onConfirm={() => onConfirm(getWallClockTime(date))} onClose={onClose}>
      <SystemPicker
        mode="datetime"
        display="inline"
        themeVariant="dark"
        accentColor={colors.primary}
        value={date}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.picker}
      />
    </DateTimePickerSheet>
  );
}

/** Android has no combined picker, so its date dialog is followed by its time dialog. */
function AndroidDateTimePicker({ initialValue, onConfirm, onClose }: DateTimePickerProps): null {
  function openDialog(mode: 'date' | 'time', value: Date, onSelect: (date: Date) => void): void {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: getDevice().system.is24HourClock(),
      onValueChange: (_event, selectedDate) => onSelect(selectedDate),
      onDismiss: onClose,
      onError: onClose,
    });
  }

  const openDialogs = useEffectEvent(() => {
    openDialog('date', parseISO(initialValue), (date) => {
      openDialog('time', date, (dateTime) => onConfirm(getWallClockTime(dateTime)));
    });
  });

  useEffect(() => openDialogs(), []);

  return null;
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
