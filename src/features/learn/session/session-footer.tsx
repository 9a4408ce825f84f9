import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../ui/button';
import { SCREEN_COLUMN } from '../../../ui/theme/layout';
import { DoubleTapGuard } from './double-tap-guard';

/** A row of buttons. Give each set of buttons its own `key`, so that the double tap guard restarts. */
export function SessionFooter({ children }: { children: ReactNode }) {
  return <DoubleTapGuard style={[SCREEN_COLUMN, styles.footer]}>{children}</DoubleTapGuard>;
}

export function FooterButton(props: Omit<ComponentProps<typeof Button>, 'style'>) {
  return <Button style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: 16, paddingTop: 8, paddingBottom: 12 },
  button: { flexGrow: 1, maxWidth: '100%', minHeight: 56, paddingHorizontal: 14 },
});
