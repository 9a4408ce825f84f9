import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';

export const SCREEN_MARGIN = 20;
export const READING_MARGIN = 24;
export const MAX_LINE_WIDTH = 680;
export const MIN_TOUCH_TARGET = 44;
export const CARD_RADIUS = 16;
export const ANIMATION_DURATION_MS = 200;

const MIN_WIDE_LAYOUT_WIDTH = 768;

function createColumnStyle(margin: number): ViewStyle {
  return { width: '100%', maxWidth: MAX_LINE_WIDTH + 2 * margin, alignSelf: 'center', paddingHorizontal: margin };
}

/** Centered columns, with the screen's margins and the Reader's. */
export const { SCREEN_COLUMN, READING_COLUMN } = StyleSheet.create({
  SCREEN_COLUMN: createColumnStyle(SCREEN_MARGIN),
  READING_COLUMN: createColumnStyle(READING_MARGIN),
});

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_LAYOUT_WIDTH;
}
