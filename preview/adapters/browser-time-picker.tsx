import { getTimeOfDay, setTimeOfDay } from '../../src/domain/learn/reminder';
import type { TimePickerProps } from '../../src/services/time-picker';
import { useTheme } from '../../src/ui/theme/theme';
import { FONTS } from '../../src/ui/theme/typography';

export function BrowserTimePicker({ label, value, isDark, onChange }: TimePickerProps) {
  const { colors } = useTheme();
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={getTimeOfDay(value)}
      onChange={({ target }) => target.value !== '' && onChange(setTimeOfDay(value, target.value))}
      style={{
        padding: 14,
        border: 'none',
        borderRadius: 13,
        font: `17px ${FONTS.sansMedium}`,
        color: colors.text,
        backgroundColor: colors.surfaceVariant,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
