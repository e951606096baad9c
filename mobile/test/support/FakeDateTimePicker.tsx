import { TextInput } from 'react-native';

/** A text input labelled with the picker's title. Entering a local time confirms it. */
export function FakeDateTimePicker({ title, initialValue, onConfirm }) {
  return <TextInput aria-label={title} defaultValue={initialValue} onChangeText={onConfirm} />;
}
