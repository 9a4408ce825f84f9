import { useRef, useState } from 'react';
import { type ScrollView, type ScrollViewProps, useWindowDimensions } from 'react-native';

import { useIsWideLayout } from '../../ui/theme/layout';

// Positions are fractions of the window height.
/** The lowest position at which tapped words stay clear of the proof sheet. */
const MAX_TAP_POSITION = { narrow: 0.24, wide: 0.38 };
/** The lowest position at which a highlight needs no scrolling. */
const MAX_HIGHLIGHT_POSITION = 0.55;
const SCROLLED_HIGHLIGHT_POSITION = 0.24;

/** Scrolls words of the Reader's page into view. The page's `ScrollView` takes `scrollViewProps`. */
export function usePassageScroll() {
  const { height: windowHeight } = useWindowDimensions();
  const maxTapY = windowHeight * MAX_TAP_POSITION[useIsWideLayout() ? 'wide' : 'narrow'];
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const hasUserScrolledRef = useRef(false);
  const contentHeightRef = useRef(0);
  const pendingOffsetRef = useRef<number>(undefined);
  const [minContentHeight, setMinContentHeight] = useState(0);

  /** `y` is relative to the top of the page. It changes when deferred proof markers reflow the text. */
  function scrollToHighlight(y: number) {
    if (hasUserScrolledRef.current || y <= windowHeight * MAX_HIGHLIGHT_POSITION) return;
    scrollViewRef.current?.scrollTo({ y: y - windowHeight * SCROLLED_HIGHLIGHT_POSITION, animated: false });
  }

  /** `tapY` is relative to the top of the window. */
  function scrollAboveProofSheet(tapY: number) {
    if (tapY <= maxTapY) return;
    const offset = scrollOffsetRef.current + tapY - maxTapY;
    const requiredHeight = Math.floor(offset + windowHeight);
    if (requiredHeight <= Math.ceil(contentHeightRef.current)) return scrollViewRef.current?.scrollTo({ y: offset });

    // An offset is clamped to the content, so the page grows first. It keeps that height, or it would jump on close.
    pendingOffsetRef.current = offset;
    setMinContentHeight(requiredHeight);
  }

  function handleContentSizeChange(_width: number, height: number) {
    contentHeightRef.current = height;
    if (pendingOffsetRef.current !== undefined) scrollViewRef.current?.scrollTo({ y: pendingOffsetRef.current });
    pendingOffsetRef.current = undefined;
  }

  const scrollViewProps: ScrollViewProps = {
    contentContainerStyle: { minHeight: minContentHeight },
    onContentSizeChange: handleContentSizeChange,
    onScroll: ({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y),
    onScrollBeginDrag: () => (hasUserScrolledRef.current = true),
    scrollEventThrottle: 50,
  };
  return { scrollViewRef, scrollViewProps, scrollToHighlight, scrollAboveProofSheet };
}
