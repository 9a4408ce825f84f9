import { useEffect } from 'react';

import { useUserData } from '../user-data/user-data-context';

/** Long enough for the first screen to be drawn, and shorter than it takes to reach a screen that needs the data. */
const PRELOAD_DELAY_MS = 400;

/** Loads the saved items and card states after launch, so that a screen has them in its first render. */
export function UserDataPreloader() {
  const { bookmarks, notes, readingList, cardStates } = useUserData();
  useEffect(() => {
    // The first subscription starts a load that outlives it. A failure is published through the value.
    const startLoading = () => {
      for (const liveValue of [cardStates, bookmarks, readingList, notes, notes.drafts]) {
        const unsubscribe = liveValue.subscribe(() => undefined);
        unsubscribe();
      }
    };
    const timeoutId = setTimeout(startLoading, PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [bookmarks, cardStates, notes, readingList]);
  return null;
}
