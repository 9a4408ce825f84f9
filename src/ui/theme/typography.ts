import type { TextStyle } from 'react-native';

/** One family for each face: Android does not select a weight or style within a font loaded at run time. */
export const FONTS = {
  serif: 'Literata-Regular',
  serifItalic: 'Literata-Italic',
  serifBold: 'Literata-SemiBold',
  sans: 'Inter-Regular',
  sansMedium: 'Inter-Medium',
  sansBold: 'Inter-SemiBold',
};

export const MAX_SYSTEM_FONT_SCALE = 2;

/** Returns the text presets. `fontScale`, the font size setting, applies to reading text only. */
export function createTypography(fontScale: number) {
  const createStyle = (fontFamily: string, fontSize: number, lineHeight: number, scale = 1): TextStyle => ({
    fontFamily,
    fontSize: Math.round(fontSize * scale),
    lineHeight: Math.round(lineHeight * scale),
  });
  return {
    display: createStyle(FONTS.serifBold, 32, 40),
    headline: createStyle(FONTS.serifBold, 24, 31),
    title: createStyle(FONTS.serifBold, 17, 23),
    excerpt: createStyle(FONTS.serif, 16, 25, fontScale),
    quotation: createStyle(FONTS.serifItalic, 16, 24, fontScale),
    passageTitle: createStyle(FONTS.serifBold, 24, 31, fontScale),
    compactPassageTitle: createStyle(FONTS.serifBold, 17, 23, fontScale),
    passage: createStyle(FONTS.serif, 19, 31, fontScale),
    compactPassage: createStyle(FONTS.serif, 17, 28, fontScale),
    note: createStyle(FONTS.sans, 16, 25, fontScale),
    label: createStyle(FONTS.sansBold, 16, 22),
    body: createStyle(FONTS.sans, 15, 21),
    control: createStyle(FONTS.sansMedium, 14, 20),
    caption: createStyle(FONTS.sans, 13, 18),
    captionBold: createStyle(FONTS.sansBold, 13, 18),
    overline: { ...createStyle(FONTS.sansBold, 12, 16), letterSpacing: 0.9, textTransform: 'uppercase' },
  } satisfies Record<string, TextStyle>;
}

export type Typography = ReturnType<typeof createTypography>;
export type TextVariant = keyof Typography;
