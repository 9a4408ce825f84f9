import Bookmark from 'lucide-react-native/icons/bookmark';

import type { Target } from '../../domain/saved-items/target';
import { useServices } from '../../services/services-context';
import { useReportFailure } from '../../ui/use-report-failure';
import { useUserData } from '../../user-data/user-data-context';
import { ItemButton } from './item-button';
import { useRemoveWithUndo } from './use-remove-with-undo';
import { useTargetItem } from './use-target-item';

export function BookmarkButton({ target }: { target: Target }) {
  const { bookmarks } = useUserData();
  const { haptics } = useServices();
  const reportFailure = useReportFailure();
  const removeWithUndo = useRemoveWithUndo();
  const isBookmarked = useTargetItem(bookmarks, target) !== undefined;

  function toggleBookmark() {
    haptics.playLightImpact();
    if (isBookmarked) void removeWithUndo('bookmark', bookmarks.removeBookmark(target));
    else reportFailure(bookmarks.addBookmark(target), 'Couldn’t save the bookmark, try again');
  }

  return (
    <ItemButton
      liveItems={bookmarks}
      icon={Bookmark}
      label={isBookmarked ? 'Remove bookmark' : 'Add bookmark'}
      isActive={isBookmarked}
      isFilled={isBookmarked}
      onPress={toggleBookmark}
    />
  );
}
