import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { KeyboardAvoidingScreen } from '../../../ui/keyboard-avoiding-screen';
import { Screen } from '../../../ui/screen';
import { useIsLandscapePhone } from '../../../ui/theme/use-is-landscape-phone';
import { SIDE_FOOTER_WIDTH } from './session-footer';

interface SessionScreenProps {
  header: ReactNode;
  /** A `SessionFooter`. */
  footer: ReactNode;
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

/** The frame of a screen with a `SessionFooter`, which goes beside `children` on a phone in landscape. */
export function SessionScreen({ header, footer, avoidsKeyboard = false, children }: SessionScreenProps) {
  const isLandscapePhone = useIsLandscapePhone();
  const Frame = avoidsKeyboard ? KeyboardAvoidingScreen : Screen;
  const bottomFooter = !isLandscapePhone && footer;
  return (
    <Frame header={header} footer={bottomFooter} isFooterRaised={Boolean(bottomFooter)}>
      <View style={[styles.body, isLandscapePhone && styles.narrowBody]}>{children}</View>
      {isLandscapePhone && footer}
    </Frame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  narrowBody: { marginRight: SIDE_FOOTER_WIDTH },
});
