import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createPassageTarget } from '../../domain/saved-items/target';
import type { TextFilter } from '../../domain/saved-items/text-filter';
import { useServices } from '../../services/services-context';
import { Icon } from '../../ui/icon';
import { getPassageHref } from '../../ui/navigation/hrefs';
import { createStylesHook } from '../../ui/theme/theme';
import { Touchable } from '../../ui/touchable';
import { useReportFailure } from '../../ui/use-report-failure';
import { useUserData } from '../../user-data/user-data-context';
import { RemovableRow, type RowAction } from './removable-row';
import { TargetSummary } from './target-summary';
import { useRemoveWithUndo } from './use-remove-with-undo';
import { useTargetDescription } from './use-target-description';

interface ReadingListRowProps {
  passageId: string;
  done: boolean;
  filter?: TextFilter;
  dragHandle?: ReactNode;
  moveActions?: RowAction[];
}

export function ReadingListRow({ passageId, done, filter, dragHandle, moveActions }: ReadingListRowProps) {
  const styles = useStyles();
  const { readingList } = useUserData();
  const { haptics } = useServices();
  const reportFailure = useReportFailure();
  const removeWithUndo = useRemoveWithUndo();
  const description = useTargetDescription(createPassageTarget(passageId));

  function toggleDone() {
    haptics.playLightImpact();
    reportFailure(readingList.setDone(passageId, !done), 'Couldn’t save the change, try again');
  }

  return (
    <RemovableRow
      leading={
        <Touchable
          role="checkbox"
          aria-label={`Done: ${description.citation}`}
          aria-checked={done}
          onPress={toggleDone}
          style={styles.checkbox}
        >
          <View style={[styles.circle, done && styles.checkedCircle]}>
            {done && <Icon icon={Check} size={16} color="onPrimary" />}
          </View>
        </Touchable>
      }
      trailing={dragHandle}
      actions={moveActions}
      onPress={() => router.navigate(getPassageHref(passageId))}
      onRemove={() => removeWithUndo('passage', readingList.removePassages([passageId]))}
    >
      <TargetSummary description={description} lineCount={2} isDimmed={done} filter={filter} />
    </RemovableRow>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  checkbox: { alignSelf: 'stretch', justifyContent: 'center', marginLeft: -6, paddingLeft: 6 },
  circle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  checkedCircle: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
