import type { Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from './theme/theme';
import { MAX_SYSTEM_FONT_SCALE } from './theme/typography';

/** A text input whose placeholder, caret, selection and keyboard follow the theme. */
export function TextField(props: TextInputProps & { 'aria-label': string; ref?: Ref<TextInput> }) {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      // On iOS this also colors the caret, and is translucent behind text. Android draws it opaque.
      selectionColor={Platform.OS === 'ios' ? colors.primary : colors.primaryMuted}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_SYSTEM_FONT_SCALE}
      disableFullscreenUI
      {...props}
    />
  );
}
