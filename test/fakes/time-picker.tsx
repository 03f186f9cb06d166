import { TextInput } from 'react-native';

/** A field labelled with the picker's title. Changing its text confirms that time. */
export function FakeTimePicker({ title, initialTime, onConfirm }) {
  return <TextInput accessibilityLabel={title} value={initialTime} onChangeText={onConfirm} />;
}
