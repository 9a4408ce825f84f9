import { type ReactNode, useDeferredValue, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Card } from '../../ui/card';
import { createPagingGesture, OVERSCROLL_RESISTANCE, PROJECTION_SECONDS } from '../../ui/paging-gesture';
import { ANIMATION_DURATION_MS, SCREEN_MARGIN } from '../../ui/theme/layout';
import { COLUMN_GAP, getDistanceFromViewport, type PagerLayout } from './use-pager-layout';

const SNAP_ANIMATION = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };
/** The share of a column's width that a swipe must cover to turn to the next one. */
const COMMIT_FRACTION = 0.25;

export interface ColumnState {
  /** A column that is out of view must keep its controls out of the tab order. */
  isVisible: boolean;
  /** A press while the columns are moving belongs to the swipe, and must be ignored. */
  isPagerAtRest: () => boolean;
}

interface ColumnPagerProps {
  layout: PagerLayout;
  onSelect: (index: number) => void;
  renderColumn: (index: number, state: ColumnState) => ReactNode;
}

/** A row of cards that snaps to whole columns. Only the columns in view and their two neighbors have content. */
export function ColumnPager({ layout, onSelect, renderColumn }: ColumnPagerProps) {
  const { columnCount, columnWidth, firstVisibleIndex, lastVisibleIndex, maxFirstVisibleIndex } = layout;
  const stride = columnWidth + COLUMN_GAP;
  const visibleCount = lastVisibleIndex - firstVisibleIndex + 1;
  // The neighbors' content and the cards out of view mount in a second render, so that the first one is small.
  const maxMountedDistance = useDeferredValue(1, 0);
  const cardCount = Math.min(columnCount, useDeferredValue(columnCount, lastVisibleIndex + 2));

  /** The scroll position, in columns. */
  const position = useSharedValue(firstVisibleIndex);
  const dragStartPosition = useSharedValue(0);
  useEffect(() => position.set(withTiming(firstVisibleIndex, SNAP_ANIMATION)), [position, firstVisibleIndex]);
  const isPagerAtRest = () => Number.isInteger(position.get());

  const pan = createPagingGesture()
    .withTestId('column-swipe')
    .onStart(() => {
      'worklet';
      dragStartPosition.set(position.get());
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      const dragPosition = dragStartPosition.get() - translationX / stride;
      const boundedPosition = clamp(dragPosition, 0, maxFirstVisibleIndex);
      position.set(boundedPosition + (dragPosition - boundedPosition) * OVERSCROLL_RESISTANCE);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      'worklet';
      const distance = isCompleted ? -(translationX + velocityX * PROJECTION_SECONDS) / stride : 0;
      const stepCount = Math.min(Math.ceil(Math.abs(distance) - COMMIT_FRACTION), visibleCount);
      const index = clamp(
        Math.round(dragStartPosition.get()) + Math.sign(distance) * stepCount,
        0,
        maxFirstVisibleIndex,
      );
      position.set(withTiming(index, SNAP_ANIMATION));
      scheduleOnRN(onSelect, index);
    });

  const trackStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * stride }] }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.track, { width: columnCount * stride }, trackStyle]}>
          {Array.from({ length: cardCount }, (_, index) => {
            const distance = getDistanceFromViewport(index, layout);
            return (
              <Card key={index} aria-hidden={distance > 0} style={[styles.column, { width: columnWidth }]}>
                {distance <= maxMountedDistance && renderColumn(index, { isVisible: distance === 0, isPagerAtRest })}
              </Card>
            );
          })}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  track: { flex: 1, flexDirection: 'row', gap: COLUMN_GAP, marginLeft: SCREEN_MARGIN, marginBottom: COLUMN_GAP },
  column: { padding: 0, overflow: 'hidden' },
});
