import { Dimensions, type ScaledSize } from 'react-native';

export const PHONE_WINDOW: ScaledSize = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const LANDSCAPE_WINDOW: ScaledSize = { width: 844, height: 390, scale: 3, fontScale: 1 };
export const TABLET_WINDOW: ScaledSize = { width: 1024, height: 1366, scale: 2, fontScale: 1 };

/** Sets what `useWindowDimensions` returns for the rest of the test file. */
export function setWindowSize(window: ScaledSize): void {
  Dimensions.set({ window, screen: window });
}
