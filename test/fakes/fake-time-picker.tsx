import { TextInput } from 'react-native';

import { getTimeOfDay, setTimeOfDay } from '../../src/domain/learn/reminder';
import type { TimePickerProps } from '../../src/services/time-picker';

/** A text field that takes "HH:MM". */
export function FakeTimePicker({ label, value, onChange }: TimePickerProps) {
  return (
    <TextInput
      aria-label={label}
      value={getTimeOfDay(value)}
      onChangeText={(timeOfDay) => onChange(setTimeOfDay(value, timeOfDay))}
    />
  );
}
