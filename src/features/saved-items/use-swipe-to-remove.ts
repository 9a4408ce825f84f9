import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createPagingGesture, PROJECTION_SECONDS } from '../../ui/paging-gesture';
import { ANIMATION_DURATION_MS } from '../../ui/theme/layout';

const COMMIT_DISTANCE = 96;
const TIMING = { duration: ANIMATION_DURATION_MS };

/**
 * Slides a row out to the left and calls `onRemove`, and slides it back if that resolves with false. Gesture Handler's
 * `Swipeable` would add a second gesture, several animated views and its hidden action to every row's first render.
 */
export function useSwipeToRemove(onRemove: () => Promise<boolean>) {
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);

  function slideBack() {
    offset.set(
      withTiming(0, TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(setIsSwiping, false);
      }),
    );
  }

  async function removeRow() {
    if (!(await onRemove())) slideBack();
  }

  const gesture = createPagingGesture()
    .onStart(() => {
      'worklet';
      scheduleOnRN(setIsSwiping, true);
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      offset.set(Math.min(0, translationX));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      'worklet';
      if (isCompleted && translationX + velocityX * PROJECTION_SECONDS < -COMMIT_DISTANCE) {
        offset.set(
          withTiming(-width, TIMING, (isFinished) => {
            if (isFinished) scheduleOnRN(removeRow);
          }),
        );
      } else {
        scheduleOnRN(slideBack);
      }
    });

  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return { gesture, slideStyle, isSwiping };
}
