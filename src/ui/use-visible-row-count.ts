import { useWindowDimensions } from 'react-native';

/** The height of a tab screen's title, controls and tab bar. */
const SCREEN_CHROME_HEIGHT = 250;

/** Estimates how many rows of `rowHeight` points fill the list of a tab screen. */
export function useVisibleRowCount(rowHeight: number): number {
  return Math.max(1, Math.ceil((useWindowDimensions().height - SCREEN_CHROME_HEIGHT) / rowHeight));
}
