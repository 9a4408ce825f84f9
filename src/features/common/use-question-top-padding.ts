import { useIsLargeWindow } from '../../ui/theme/use-is-large-window';

/** Returns the padding above the content of a one-question screen, in points. */
export function useQuestionTopPadding(): number {
  return useIsLargeWindow() ? 72 : 16;
}
