import { useEffect, useEffectEvent } from 'react';

/** Long enough for a screen to be drawn and its transition to end, and shorter than it takes to act on the screen. */
const PRELOAD_DELAY_MS = 400;
/** The browser can postpone an idle callback indefinitely. React Native runs it as soon as its queue is empty. */
const IDLE_TIMEOUT_MS = 2_000;

/**
 * Calls `preload` once, shortly after mounting, so that the user's next action finds its work done. Each call is an
 * idle task of its own, so input and rendering come first.
 */
export function usePreload(preload: () => void): void {
  const handleIdle = useEffectEvent(preload);
  useEffect(() => {
    let idleCallbackId: number | undefined;
    const timeoutId = setTimeout(() => {
      idleCallbackId = requestIdleCallback(() => handleIdle(), { timeout: IDLE_TIMEOUT_MS });
    }, PRELOAD_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      if (idleCallbackId !== undefined) cancelIdleCallback(idleCallbackId);
    };
  }, []);
}
