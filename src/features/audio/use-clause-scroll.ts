import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { containsClause, type FieldRange } from '../../domain/audio/audio-track';
import { estimateCharacterY, type ParagraphLayout } from '../../ui/estimate-character-y';

/** How far down the viewport the middle of the spoken clause is kept. */
const CLAUSE_VIEWPORT_FRACTION = 0.45;

type ParagraphLayouts = Record<string, ParagraphLayout<FieldRange>>;

/** Scrolls `clause` into view, or to the top without one. */
export function useClauseScroll(clause: FieldRange | undefined) {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [paragraphs, setParagraphs] = useState<ParagraphLayouts>({});
  const scrollY = Math.max(0, getClauseMiddleY(clause, paragraphs) - viewportHeight * CLAUSE_VIEWPORT_FRACTION);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: scrollY, animated: !isMotionReduced });
  }, [scrollY, isMotionReduced]);

  /** `layout` must be relative to the scroll view's content. */
  function recordParagraphLayout(range: FieldRange, layout: LayoutRectangle) {
    const paragraphKey = `${range.field}:${range.start}`;
    setParagraphs((previous) => ({ ...previous, [paragraphKey]: { range, layout } }));
  }

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      onLayout: ({ nativeEvent }: LayoutChangeEvent) => setViewportHeight(nativeEvent.layout.height),
    },
    recordParagraphLayout,
  };
}

function getClauseMiddleY(clause: FieldRange | undefined, paragraphs: ParagraphLayouts): number {
  const paragraph = clause && Object.values(paragraphs).find(({ range }) => containsClause(range, clause));
  return paragraph ? estimateCharacterY(paragraph, (clause.start + clause.end) / 2) : 0;
}
