import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { createStylesHook } from './theme/theme';
import { Touchable, type TouchableProps } from './touchable';

const CHEVRON = <Chevron />;

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  leading?: ReactNode;
  /** A chevron by default. */
  trailing?: ReactNode;
  children: ReactNode;
}

/** A tappable row with a rule beneath it. */
export function ListRow({ leading, trailing = CHEVRON, children, style, ...props }: ListRowProps) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {leading}
      <View style={styles.content}>{children}</View>
      {trailing}
    </Touchable>
  );
}

export function Chevron() {
  return <Icon icon={ChevronRight} size={18} color="textSecondary" />;
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  content: { flex: 1, gap: 2 },
}));
