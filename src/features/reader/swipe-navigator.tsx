import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '../../ui/theme/layout';

const ACTIVATION_DISTANCE = 16;
const COMMIT_DISTANCE = 72;
const FADE_DISTANCE = 320;
/** How far ahead a release is projected along its velocity, so that a short flick counts. */
const PROJECTION_SECONDS = 0.1;
/** The share of the finger's movement that the page follows when there is no page in that direction. */
const RESISTANCE = 0.2;
/** Left to the system's back gesture. */
const EDGE_WIDTH = 24;

interface SwipeNavigatorProps {
  onPrevious: (() => void) | undefined;
  onNext: (() => void) | undefined;
  children: ReactNode;
}

/** Lets one page be swiped away. Give it the page's `key`, so that the next page starts at rest. */
export function SwipeNavigator({ onPrevious, onNext, children }: SwipeNavigatorProps) {
  const offset = useSharedValue(0);
  const pan = Gesture.Pan()
    .withTestId('page-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .hitSlop({ left: -EDGE_WIDTH })
    .onUpdate(({ translationX }) => {
      const navigate = translationX > 0 ? onPrevious : onNext;
      offset.set(navigate ? translationX : translationX * RESISTANCE);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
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
