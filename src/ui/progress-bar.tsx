import { View } from 'react-native';

import { createStylesHook } from './theme/theme';

/** A decorative bar filled to `fraction` (0 to 1). Text beside it states the value. */
export function ProgressBar({ fraction }: { fraction: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      {fraction > 0 && <View style={[styles.fill, { width: `${Math.min(1, fraction) * 100}%` }]} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { height: 4, borderRadius: 2, backgroundColor: colors.border },
  fill: { height: 4, minWidth: 4, borderRadius: 2, backgroundColor: colors.primary },
}));
