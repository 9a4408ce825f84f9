import { useWindowDimensions } from 'react-native';

import { useIsShortWindow } from './use-is-short-window';

const MIN_LANDSCAPE_PHONE_WIDTH = 640;

/** True in a short window whose header is wide enough to hold the screen's controls. A split screen is too narrow. */
export function useIsLandscapePhone(): boolean {
  const { width } = useWindowDimensions();
  return useIsShortWindow() && width >= MIN_LANDSCAPE_PHONE_WIDTH;
}
