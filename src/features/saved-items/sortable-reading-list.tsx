import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactNode, useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { type NativeScrollEvent, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams, type SortableGridRenderItem } from 'react-native-sortables';

import { useServices } from '../../services/services-context';
import { Icon } from '../../ui/icon';
import { useHasBeenFocused } from '../../ui/navigation/use-has-been-focused';
import { useShowSnackbar } from '../../ui/snackbar';
import { ANIMATION_DURATION_MS, MIN_TOUCH_TARGET } from '../../ui/theme/layout';
import { useVisibleRowCount } from '../../ui/use-visible-row-count';
import { useUserData } from '../../user-data/user-data-context';
import { ReadingListRow } from './reading-list-row';
import type { ReadingListEntry } from './saved-entries';
import { LIST_BOTTOM_PADDING, TYPICAL_ROW_HEIGHT } from './segment-list';

/** How many screenfuls of rows are kept mounted below the viewport, which is as far as one drag reaches. */
const LOOKAHEAD_PAGE_COUNT = 4;

/**
 * The sortable grid is slow to mount and not virtualized. One screenful of plain rows comes first, the grid replaces
 * them in a deferred render once the tab has been opened, and more rows follow as it scrolls.
 */
export function SortableReadingList({ entries, header }: { entries: ReadingListEntry[]; header: ReactNode }) {
  const { readingList } = useUserData();
  const { haptics } = useServices();
  const showSnackbar = useShowSnackbar();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const isDraggingRef = useRef(false);
  const pageSize = useVisibleRowCount(TYPICAL_ROW_HEIGHT);
  const lookaheadRowCount = LOOKAHEAD_PAGE_COUNT * pageSize;
  const [targetRowCount, setTargetRowCount] = useState(pageSize + lookaheadRowCount);
  const rowCount = useDeferredValue(targetRowCount);
  const isGridMounted = useDeferredValue(useHasBeenFocused(), false);
  // The grid keeps the dropped order itself, so only a new key returns it to the stored order.
  const [failedMoveCount, setFailedMoveCount] = useState(0);
  const mountedEntries = useMemo(() => entries.slice(0, rowCount), [entries, rowCount]);

  function mountRowsNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const isNearEnd = contentOffset.y + (LOOKAHEAD_PAGE_COUNT + 1) * layoutMeasurement.height > contentSize.height;
    // New data would reset the order of a drag in progress.
    if (isNearEnd && !isDraggingRef.current)
      setTargetRowCount((count) => Math.max(count, mountedEntries.length + pageSize));
  }

  const movePassage = useCallback(
    (passageId: string, toIndex: number) => {
      haptics.playLightImpact();
      readingList.movePassage(passageId, toIndex).catch(() => {
        setFailedMoveCount((count) => count + 1);
        showSnackbar({ message: 'Couldn’t save the new order, try again' });
      });
    },
    [haptics, readingList, showSnackbar],
  );

  function startDrag() {
    isDraggingRef.current = true;
    haptics.playLightImpact();
  }

  function endDrag({ data, fromIndex, toIndex }: SortableGridDragEndParams<ReadingListEntry>) {
    isDraggingRef.current = false;
    setTargetRowCount((count) => Math.max(count, toIndex + lookaheadRowCount));
    const entry = data[toIndex];
    if (entry && fromIndex !== toIndex) movePassage(entry.target.targetId, toIndex);
  }

  const renderItem = useCallback<SortableGridRenderItem<ReadingListEntry>>(
    ({ item: { target, done, index } }) => (
      <SortableRow passageId={target.targetId} done={done} index={index} onMove={movePassage} />
    ),
    [movePassage],
  );

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      onScroll={({ nativeEvent }) => mountRowsNearEnd(nativeEvent)}
      scrollEventThrottle={100}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    >
      {header}
      {isGridMounted ? (
        <Sortable.Grid
          key={failedMoveCount}
          data={mountedEntries}
          renderItem={renderItem}
          scrollableRef={scrollViewRef}
          customHandle
          overDrag="vertical"
          dragActivationDelay={0}
          enableActiveItemSnap={false}
          activeItemScale={1.02}
          inactiveItemOpacity={1}
          activationAnimationDuration={ANIMATION_DURATION_MS}
          dropAnimationDuration={ANIMATION_DURATION_MS}
          itemEntering={null}
          itemExiting={null}
          onDragStart={startDrag}
          onDragEnd={endDrag}
        />
      ) : (
        <PlainRows entries={entries.slice(0, pageSize)} />
      )}
    </Animated.ScrollView>
  );
}

function PlainRows({ entries }: { entries: ReadingListEntry[] }) {
  return entries.map(({ key, target, done }) => (
    <ReadingListRow
      key={key}
      passageId={target.targetId}
      done={done}
      dragHandle={<View style={[styles.handleFrame, styles.handle]} />}
    />
  ));
}

interface SortableRowProps {
  passageId: string;
  done: boolean;
  index: number;
  onMove: (passageId: string, toIndex: number) => void;
}

const SortableRow = memo(function SortableRow({ passageId, done, index, onMove }: SortableRowProps) {
  return (
    <ReadingListRow
      passageId={passageId}
      done={done}
      moveActions={[
        { label: 'Move up', onActivate: () => onMove(passageId, index - 1) },
        { label: 'Move down', onActivate: () => onMove(passageId, index + 1) },
      ]}
      dragHandle={
        <Sortable.Handle style={styles.handleFrame}>
          <View testID="drag-handle" style={styles.handle}>
            <Icon icon={GripVertical} size={20} color="textSecondary" />
          </View>
        </Sortable.Handle>
      }
    />
  );
});

const styles = StyleSheet.create({
  list: { paddingBottom: LIST_BOTTOM_PADDING },
  handleFrame: { marginRight: -14 },
  handle: { width: MIN_TOUCH_TARGET, height: 64, alignItems: 'center', justifyContent: 'center' },
});
