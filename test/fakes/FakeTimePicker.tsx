import { TextInput } from 'react-native';

import type { TimePickerProps } from '../../src/services/Services';

export function FakeTimePicker({ time, label, onChange }: TimePickerProps) {
  return <TextInput aria-label={label} value={time} onChangeText={onChange} />;
}
