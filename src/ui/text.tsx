import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from './theme/colors';
import { createStylesHook } from './theme/theme';
import { MAX_SYSTEM_FONT_SCALE, type TextVariant } from './theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

const useVariantStyles = createStylesHook(({ typography }) => typography);
const useColorStyles = createStylesHook(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  const variantStyles = useVariantStyles();
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SYSTEM_FONT_SCALE}
      style={[variantStyles[variant], colorStyles[color], style]}
      {...props}
    />
  );
}

/** A heading for screen readers. Level 1 names the screen. */
export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }) {
  return <Text role="heading" aria-level={level} {...props} />;
}

/** A run inside a `Text`, which inherits its style. On the phone it takes no padding, radius or layout event. */
export const Span = NativeText;
