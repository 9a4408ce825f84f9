import { type ReactNode, useMemo } from 'react';

import { ThemeContext, useTheme } from '../../../ui/theme/theme';
import { createTypography } from '../../../ui/theme/typography';
import { useSettings } from '../../../user-data/user-data-context';

const FONT_SCALE_INCREASE = 0.5;

/** Enlarges the reading text of `children` beyond the font size setting. */
export function LargeTypeProvider({ isEnabled, children }: { isEnabled: boolean; children: ReactNode }) {
  const theme = useTheme();
  const { fontScale } = useSettings();
  const largeTheme = useMemo(
    () => ({ ...theme, typography: createTypography(fontScale + FONT_SCALE_INCREASE) }),
    [theme, fontScale],
  );
  return <ThemeContext value={isEnabled ? largeTheme : theme}>{children}</ThemeContext>;
}
