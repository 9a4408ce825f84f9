import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { useTheme } from './theme/theme';
import { Touchable, type TouchableProps } from './touchable';

interface ButtonProps extends Pick<TouchableProps, 'onPress' | 'disabled' | 'style' | 'aria-label'> {
  label: string;
  icon?: LucideIcon;
  /** `text` has no background or side padding, so it aligns with the text around it. */
  variant?: 'primary' | 'tonal' | 'text';
}

export function Button({ label, icon, variant = 'primary', style, ...props }: ButtonProps) {
  const { colors } = useTheme();
  const color = variant === 'primary' ? 'onPrimary' : 'primary';
  const backgroundColor = variant === 'primary' ? colors.primary : colors.primaryContainer;
  return (
    <Touchable style={[styles.button, variant !== 'text' && [styles.filled, { backgroundColor }], style]} {...props}>
      {icon && <Icon icon={icon} size={19} color={color} />}
      <Text variant="label" color={color} style={[styles.label, variant === 'text' && styles.textLabel]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  filled: { minHeight: 50, paddingHorizontal: 20, paddingVertical: 8, borderRadius: 14 },
  label: { flexShrink: 1, textAlign: 'center' },
  textLabel: { fontSize: 15 },
});
