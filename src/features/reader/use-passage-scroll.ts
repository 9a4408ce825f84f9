import { useRef, useState } from 'react';
import { type ScrollView, type ScrollViewProps, useWindowDimensions } from 'react-native';

import type { Proof } from '../../domain/library/passage';
import { containsOffset } from '../../domain/text/text-range';
import { estimateCharacterY, type ParagraphLayout } from '../../ui/estimate-character-y';
import { useIsWideLayout } from '../../ui/theme/layout';

// Positions are fractions of the window height.
/** The lowest position at which tapped words stay clear of the proof sheet. */
const MAX_TAP_POSITION = { narrow: 0.24, wide: 0.38 };
/** The lowest position, from the top of the scroll view, at which the next proof's words need no scrolling. */
const MAX_PROOF_POSITION = 0.16;
const SCROLLED_PROOF_POSITION = 0.08;
/** The lowest position at which a highlight needs no scrolling. */
const MAX_HIGHLIGHT_POSITION = 0.55;
const SCROLLED_HIGHLIGHT_POSITION = 0.24;

interface ScrollRequest {
  y: number;
  animated: boolean;
}

/** Scrolls words of the Reader's page into view. The page's `ScrollView` takes `scrollViewProps`. */
export function usePassageScroll() {
  const { height: windowHeight } = useWindowDimensions();
  const maxTapY = windowHeight * MAX_TAP_POSITION[useIsWideLayout() ? 'wide' : 'narrow'];
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const hasUserScrolledRef = useRef(false);
  const contentHeightRef = useRef(0);
  const pendingRequestRef = useRef<ScrollRequest>(undefined);
  const paragraphsByStartRef = useRef(new Map<number, ParagraphLayout>());
  const [minContentHeight, setMinContentHeight] = useState(0);

  /** `y` is relative to the top of the page. */
  function scrollToHighlight(y: number) {
    if (hasUserScrolledRef.current || y <= windowHeight * MAX_HIGHLIGHT_POSITION) return;
    requestScroll({ y: y - windowHeight * SCROLLED_HIGHLIGHT_POSITION, animated: false });
  }

  /** `tapY` is relative to the top of the window. */
  function scrollAboveProofSheet(tapY: number) {
    if (tapY > maxTapY) requestScroll({ y: scrollOffsetRef.current + tapY - maxTapY, animated: true });
  }

  /** Brings the start of the words that `proof` supports into the space above the proof sheet. */
  function scrollToProof({ field, proofSpan: { start } }: Proof) {
    const paragraph = [...paragraphsByStartRef.current.values()].find(({ range }) => containsOffset(range, start));
    const y = field === 'body' && paragraph ? estimateCharacterY(paragraph, start) : 0;
    const visibleY = y - scrollOffsetRef.current;
    if (visibleY >= 0 && visibleY <= windowHeight * MAX_PROOF_POSITION) return;
    requestScroll({ y: Math.max(0, y - windowHeight * SCROLLED_PROOF_POSITION), animated: true });
  }

  function recordParagraphLayout(paragraph: ParagraphLayout) {
    paragraphsByStartRef.current.set(paragraph.range.start, paragraph);
  }

  // An offset is clamped to the content, so a short page grows first. It keeps that height, or it would jump back.
  function requestScroll(request: ScrollRequest) {
    pendingRequestRef.current = request;
    applyPendingRequest();
    if (pendingRequestRef.current) setMinContentHeight(Math.ceil(request.y + windowHeight) + 1);
  }

  function applyPendingRequest() {
    const request = pendingRequestRef.current;
    if (!request || contentHeightRef.current < request.y + windowHeight) return;
    pendingRequestRef.current = undefined;
    scrollViewRef.current?.scrollTo(request);
  }

  function handleContentSizeChange(_width: number, height: number) {
    contentHeightRef.current = height;
    applyPendingRequest();
  }

  const scrollViewProps: ScrollViewProps = {
    contentContainerStyle: { minHeight: minContentHeight },
    onContentSizeChange: handleContentSizeChange,
    onScroll: ({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y),
    onScrollBeginDrag: () => (hasUserScrolledRef.current = true),
    scrollEventThrottle: 50,
  };
  return {
    scrollViewRef,
    scrollViewProps,
    scrollToHighlight,
    scrollAboveProofSheet,
    scrollToProof,
    recordParagraphLayout,
  };
}
