import type { LucideIcon } from 'lucide-react-native';

import type { ColorName } from './theme/colors';
import { useTheme } from './theme/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  strokeWidth?: number;
}

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ icon: Glyph, size = 22, color = 'text', isFilled = false, strokeWidth = 1.75 }: IconProps) {
  const { colors } = useTheme();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      strokeWidth={strokeWidth}
    />
  );
}
