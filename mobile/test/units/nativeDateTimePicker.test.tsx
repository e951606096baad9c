import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { NativeDateTimePicker } from '../../src/device/dateTimePicker/NativeDateTimePicker.tsx';
import { registerDevice } from '../../src/device/device.ts';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="system-picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn() },
  };
});

const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

const systemPicker = Platform.select({
  ios: {
    getValue: () => screen.getByTestId('system-picker').props.value,
    selectDate: (date) => fireEvent(screen.getByTestId('system-picker'), 'valueChange', {}, date),
    confirmTime(date) {
      fireEvent(screen.getByTestId('system-picker'), 'valueChange', {}, date);
      fireEvent.press(screen.getByRole('button', { name: 'Set time' }));
    },
  },
  android: {
    getValue: () => getOpenDialog().value,
    selectDate: (date) => getOpenDialog().onValueChange({}, date),
    confirmTime: (date) => getOpenDialog().onValueChange({}, date),
  },
});

function renderPicker() {
  const onConfirm = jest.fn();
  registerDevice({ system: { is24HourClock: () => true } });
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <NativeDateTimePicker
        title="Start of the walk"
        initialValue="2027-02-12T16:45"
        onConfirm={onConfirm}
        onClose={jest.fn()}
      />
    </SafeAreaInsetsContext>,
  );
  return onConfirm;
}

it('opens at the initial wall-clock time', () => {
  renderPicker();

  expect(systemPicker.getValue()).toEqual(new Date(2027, 1, 12, 16, 45));
});

it('confirms nothing when only the date is selected', () => {
  const onConfirm = renderPicker();

  systemPicker.selectDate(new Date(2027, 5, 11, 16, 45));

  expect(onConfirm).not.toHaveBeenCalled();
});

it('confirms the wall-clock time of a date with another UTC offset', () => {
  const onConfirm = renderPicker();

  systemPicker.selectDate(new Date(2027, 5, 11, 16, 45));
  systemPicker.confirmTime(new Date(2027, 5, 11, 19, 30));

  expect(onConfirm).toHaveBeenCalledWith('2027-06-11T19:30');
});
