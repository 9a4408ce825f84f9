import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';

import { Button } from '../../../ui/button';
import { READING_COLUMN } from '../../../ui/theme/layout';
import { DoubleTapGuard } from './double-tap-guard';

/** Two buttons of this width share a row on the narrowest phone. With large system text they stack. */
const MIN_BUTTON_WIDTH = 130;

interface SessionFooterProps {
  /** The column of the content above, with which the buttons align. */
  columnStyle?: ViewStyle;
  children: ReactNode;
}

/** A row of buttons. Give each set of buttons its own `key`, so that the double tap guard restarts. */
export function SessionFooter({ columnStyle = READING_COLUMN, children }: SessionFooterProps) {
  return <DoubleTapGuard style={[columnStyle, styles.footer]}>{children}</DoubleTapGuard>;
}

export function FooterButton(props: Omit<ComponentProps<typeof Button>, 'style'>) {
  const { fontScale } = useWindowDimensions();
  return <Button style={[styles.button, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]} {...props} />;
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingVertical: 12 },
  button: { flexGrow: 1, maxWidth: '100%', minHeight: 56, paddingHorizontal: 8, paddingVertical: 6 },
});
