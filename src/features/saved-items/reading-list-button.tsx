import { router } from 'expo-router';
import ListCheck from 'lucide-react-native/icons/list-check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useSyncExternalStore } from 'react';

import { createPassageTarget, getTargetKey } from '../../domain/saved-items/target';
import { formatCount } from '../../domain/text/format-count';
import { useServices } from '../../services/services-context';
import { useShowSnackbar } from '../../ui/snackbar';
import { useReportFailure } from '../../ui/use-report-failure';
import { useUserData } from '../../user-data/user-data-context';
import { ItemButton } from './item-button';

const VIEW_ACTION = {
  label: 'View',
  onPress: () => router.dismissTo({ pathname: '/saved', params: { segment: 'readingList' } }),
};

interface ReadingListButtonProps {
  passageIds: string[];
  /** Names a group of passages in the accessibility label: "Chapter 11". */
  groupLabel?: string;
}

export function ReadingListButton({ passageIds, groupLabel }: ReadingListButtonProps) {
  const { readingList } = useUserData();
  const { haptics } = useServices();
  const showSnackbar = useShowSnackbar();
  const reportFailure = useReportFailure();
  const isListed = useSyncExternalStore(readingList.subscribe, () =>
    passageIds.every((passageId) => readingList.getValue().items?.has(getTargetKey(createPassageTarget(passageId)))),
  );

  async function addPassages() {
    const addedCount = await readingList.addPassages(passageIds);
    if (addedCount === 0) return showSnackbar({ message: 'Already in reading list', action: VIEW_ACTION });
    haptics.playLightImpact();
    const subject = passageIds.length === 1 ? 'Added' : `${formatCount(addedCount, 'passage')} added`;
    showSnackbar({ message: `${subject} to reading list`, action: VIEW_ACTION });
  }

  return (
    <ItemButton
      liveItems={readingList}
      icon={isListed ? ListCheck : ListPlus}
      label={groupLabel ? `Add ${groupLabel} to reading list` : 'Add to reading list'}
      isActive={isListed}
      onPress={() => reportFailure(addPassages(), 'Couldn’t add to the reading list, try again')}
    />
  );
}
