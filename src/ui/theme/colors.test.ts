import { type ColorName, COLORS } from './colors';

const TEXT_BACKGROUNDS: [ColorName, ColorName[]][] = [
  [
    'text',
    ['background', 'surface', 'surfaceVariant', 'surfaceRaised', 'primaryContainer', 'primaryMuted', 'highlight'],
  ],
  ['textSecondary', ['background', 'surface', 'surfaceVariant', 'primaryContainer']],
  ['primary', ['background', 'surface', 'surfaceVariant', 'primaryContainer', 'highlight']],
  ['onPrimary', ['primary']],
  ['primaryInverse', ['text']],
  ['insertion', ['insertionBackground', 'background']],
  ['deletion', ['deletionBackground', 'background', 'surface']],
];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

it.each(Object.entries(COLORS))('gives text a contrast of at least 4.5 in the %s theme', (_name, colors) => {
  const lowContrastPairs = TEXT_BACKGROUNDS.flatMap(([text, backgrounds]) =>
    backgrounds
      .filter((background) => getContrastRatio(colors[text], colors[background]) < 4.5)
      .map((background) => `${text} on ${background}`),
  );

  expect(lowContrastPairs).toEqual([]);
});
