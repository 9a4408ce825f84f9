import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from './theme/layout';
import { createStylesHook } from './theme/theme';
import { Touchable } from './touchable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  /** The accessibility label. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch in the theme's colors, with a full-size touch target, which the platform switches lack. */
export function Toggle({ label, value, onChange }: ToggleProps) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, value && styles.activeThumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  target: { justifyContent: 'center' },
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: colors.outline },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: isDark ? colors.text : colors.surface,
    boxShadow: `0 1px 2px ${colors.scrim}`,
  },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
