import { usePreload } from '../ui/use-preload';
import { useUserData } from '../user-data/user-data-context';

/** Loads the saved items and card states after launch, so that a screen has them in its first render. */
export function UserDataPreloader() {
  const { bookmarks, notes, readingList, cardStates } = useUserData();
  usePreload(() => {
    // The first subscription starts a load that outlives it. A failure is published through the value.
    for (const liveValue of [cardStates, bookmarks, readingList, notes, notes.drafts]) {
      const unsubscribe = liveValue.subscribe(() => undefined);
      unsubscribe();
    }
  });
  return null;
}
