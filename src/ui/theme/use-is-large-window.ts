import { useWindowDimensions } from 'react-native';

import { useIsWideLayout } from './layout';

const MIN_LARGE_WINDOW_HEIGHT = 600;

/** True on a tablet. A phone in landscape has a wide layout too, but no height to spare. */
export function useIsLargeWindow(): boolean {
  const { height } = useWindowDimensions();
  return useIsWideLayout() && height >= MIN_LARGE_WINDOW_HEIGHT;
}
