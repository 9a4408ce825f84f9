import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { createStylesHook } from './theme/theme';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon?: LucideIcon;
  /** Inverts the colors. A selectable chip also passes a `role` and its `aria-checked` or `aria-selected`. */
  isSelected?: boolean;
}

/** A 36-point pill inside a 44-point touch target, so rows of chips need no vertical gap. */
export function Chip({ label, icon, isSelected = false, ...props }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable style={styles.target} {...props}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text variant="control" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Lays chips out in rows that wrap. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createStylesHook(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: 4 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 18,
    backgroundColor: colors.surfaceVariant,
  },
  selectedPill: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
}));
