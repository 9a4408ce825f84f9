import { type ReactNode, useMemo } from 'react';

import { ThemeContext, useTheme } from '../../ui/theme/theme';
import { createTypography } from '../../ui/theme/typography';
import { useIsLargeWindow } from '../../ui/theme/use-is-large-window';
import { useSettings } from '../../user-data/user-data-context';

const LARGE_WINDOW_SCALE_INCREASE = 0.4;
const LARGE_TYPE_SCALE_INCREASE = 0.5;

/** Enlarges the reading text of a one-question screen: in a large window, and further with `isLargeType`. */
export function LargeTypeProvider({ isLargeType = false, children }: { isLargeType?: boolean; children: ReactNode }) {
  const theme = useTheme();
  const fontScale =
    useSettings().fontScale +
    (useIsLargeWindow() ? LARGE_WINDOW_SCALE_INCREASE : 0) +
    (isLargeType ? LARGE_TYPE_SCALE_INCREASE : 0);
  const scaledTheme = useMemo(() => ({ ...theme, typography: createTypography(fontScale) }), [theme, fontScale]);
  return <ThemeContext value={scaledTheme}>{children}</ThemeContext>;
}
