import { useEffect } from 'react';

/** Long enough for a screen to be drawn and its transition to end, and shorter than it takes to act on the screen. */
const PRELOAD_DELAY_MS = 400;

/** Calls `preload` shortly after mounting, so that the user's next action finds its work done. */
export function usePreload(preload: () => void): void {
  useEffect(() => {
    const timeoutId = setTimeout(preload, PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [preload]);
}
