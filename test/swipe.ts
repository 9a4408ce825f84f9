import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushUpdates } from './render-app';

/** Drags the pan gesture with `gestureTestId` by `translationX` points and releases it at rest. */
export async function swipe(gestureTestId: string, translationX: number) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
  await flushUpdates();
}
