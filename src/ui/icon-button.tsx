import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Pick<TouchableProps, 'onPress' | 'disabled'> {
  icon: LucideIcon;
  /** The accessibility label. It says what a press does, so it changes with `isActive`. */
  label: string;
  isActive?: boolean;
  isFilled?: boolean;
}

export function IconButton({ icon, label, isActive = false, isFilled, ...props }: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <Icon icon={icon} color={isActive ? 'primary' : 'text'} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
