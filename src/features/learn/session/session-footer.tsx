import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';

import { Button } from '../../../ui/button';
import { READING_COLUMN, SCREEN_MARGIN } from '../../../ui/theme/layout';
import { useIsLandscapePhone } from '../../../ui/theme/use-is-landscape-phone';
import { DoubleTapGuard } from './double-tap-guard';

/** Two buttons of this width share a row on the narrowest phone. With large system text they stack. */
const MIN_BUTTON_WIDTH = 130;
export const SIDE_FOOTER_WIDTH = 192;

interface SessionFooterProps {
  /** The column of the content above, with which the buttons align. */
  columnStyle?: ViewStyle;
  children: ReactNode;
}

/**
 * A row of buttons, or on a phone in landscape a column at the right edge. Give each set of buttons its own `key`,
 * so that the double tap guard restarts.
 */
export function SessionFooter({ columnStyle = READING_COLUMN, children }: SessionFooterProps) {
  const style = useIsLandscapePhone() ? styles.sideFooter : [columnStyle, styles.footer];
  return <DoubleTapGuard style={style}>{children}</DoubleTapGuard>;
}

export function FooterButton(props: Omit<ComponentProps<typeof Button>, 'style'>) {
  const { fontScale } = useWindowDimensions();
  const rowStyle = !useIsLandscapePhone() && { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale };
  return <Button style={[styles.button, rowStyle]} {...props} />;
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingVertical: 12 },
  sideFooter: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: SIDE_FOOTER_WIDTH,
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 12,
    paddingRight: SCREEN_MARGIN,
  },
  button: { maxWidth: '100%', minHeight: 56, paddingHorizontal: 8, paddingVertical: 6 },
});
