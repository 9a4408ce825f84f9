import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { TimePicker, TimePickerProps } from '../services/time-picker';

function InlineTimePicker({ label, value, isDark, onChange }: TimePickerProps) {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      accessibilityLabel={label}
      themeVariant={isDark ? 'dark' : 'light'}
      value={value}
      onValueChange={(_event, time) => onChange(time)}
      style={styles.spinner}
    />
  );
}

/** Uses the imperative API, because the library's component resets the open dialog when its props change. */
function DialogTimePicker({ value, onChange, onClose }: TimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value,
      onValueChange: (_event, time) => {
        onChange(time);
        onClose();
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

export const NativeTimePicker: TimePicker = Platform.OS === 'android' ? DialogTimePicker : InlineTimePicker;

const styles = StyleSheet.create({ spinner: { maxWidth: '100%', alignSelf: 'center' } });
