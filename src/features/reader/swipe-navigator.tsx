import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createPagingGesture, OVERSCROLL_RESISTANCE, PROJECTION_SECONDS } from '../../ui/paging-gesture';
import { ANIMATION_DURATION_MS } from '../../ui/theme/layout';

const COMMIT_DISTANCE = 72;
const FADE_DISTANCE = 320;

interface SwipeNavigatorProps {
  onPrevious: (() => void) | undefined;
  onNext: (() => void) | undefined;
  children: ReactNode;
}

/** Lets one page be swiped away. Give it the page's `key`, so that the next page starts at rest. */
export function SwipeNavigator({ onPrevious, onNext, children }: SwipeNavigatorProps) {
  const offset = useSharedValue(0);
  const pan = createPagingGesture()
    .withTestId('page-swipe')
    .onUpdate(({ translationX }) => {
      'worklet';
      const navigate = translationX > 0 ? onPrevious : onNext;
      offset.set(navigate ? translationX : translationX * OVERSCROLL_RESISTANCE);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      'worklet';
      const navigate = translationX > 0 ? onPrevious : onNext;
      const direction = Math.sign(translationX);
      const isCommitted = (translationX + velocityX * PROJECTION_SECONDS) * direction > COMMIT_DISTANCE;
      if (isCompleted && isCommitted && navigate) {
        offset.set(withTiming(direction * FADE_DISTANCE, { duration: ANIMATION_DURATION_MS }));
        scheduleOnRN(navigate);
      } else {
        offset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
      }
    });

  const pageStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(1, Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <View style={styles.viewport}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.page, pageStyle]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  page: { flex: 1 },
});
