import { useEffect } from 'react';

import { useUserData } from '../../user-data/user-data-context';

/** Long enough for the first screen to be drawn, and shorter than it takes to reach a screen that shows saved items. */
const PRELOAD_DELAY_MS = 400;

/** Loads the saved items after launch, so that a screen has them in its first render. */
export function SavedItemsPreloader() {
  const { bookmarks, notes, readingList } = useUserData();
  useEffect(() => {
    // A failure is published through each collection's state.
    const loadItems = () =>
      Promise.allSettled([bookmarks, notes, notes.drafts, readingList].map((liveItems) => liveItems.loadItems()));
    const timeoutId = setTimeout(() => void loadItems(), PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [bookmarks, notes, readingList]);
  return null;
}
