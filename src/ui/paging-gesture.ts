import { Gesture, type PanGesture } from 'react-native-gesture-handler';

/** How far ahead a release is projected along its velocity, so that a short flick counts. */
export const PROJECTION_SECONDS = 0.1;
/** The share of the finger's movement that a page follows when there is no page in that direction. */
export const OVERSCROLL_RESISTANCE = 0.2;

const ACTIVATION_DISTANCE = 16;
/** Left to the system's back gesture. */
const EDGE_WIDTH = 24;

/**
 * Returns a horizontal pan that yields to vertical scrolling and to the back gesture. Its callbacks need the
 * `'worklet'` directive: Babel adds it only in a call chain that starts with `Gesture`.
 */
export function createPagingGesture(): PanGesture {
  return Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .hitSlop({ left: -EDGE_WIDTH });
}
