import type { LayoutRectangle } from 'react-native';

import type { TextRange } from '../domain/text/text-range';

export interface ParagraphLayout<Range extends TextRange = TextRange> {
  range: Range;
  layout: LayoutRectangle;
}

/**
 * Returns the vertical position of the character at `offset`. A nested span has no layout on the phone, so the position
 * is interpolated within the paragraph, which is right to about a line.
 */
export function estimateCharacterY({ range, layout }: ParagraphLayout, offset: number): number {
  return layout.y + (layout.height * (offset - range.start)) / (range.end - range.start);
}
