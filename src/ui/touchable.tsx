import type { Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_TARGET } from './theme/layout';

/** iOS has no trait for a tab, so VoiceOver would not say that it can be pressed. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  /** Marks the current item of a list. */
  isCurrent?: boolean;
}

/** The base of every control: a role, the minimum touch target, and pressed and disabled states. */
export function Touchable({ role = 'button', style, disabled, isCurrent, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      aria-current={isCurrent}
      accessibilityState={isCurrent ? { selected: true } : undefined}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET },
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.35 },
});
