import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { findPassage } from '../../content/passage-queries';
import { formatCitation } from '../../domain/library/passage';
import { sortReadingList } from '../../domain/saved-items/reading-list';
import type { ReadingListItem } from '../../domain/saved-items/saved-item';
import { createPassageTarget, getTargetKey } from '../../domain/saved-items/target';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { getPagingParams } from '../../ui/navigation/hrefs';
import { useShowSnackbar } from '../../ui/snackbar';
import { Text } from '../../ui/text';
import { useReportFailure } from '../../ui/use-report-failure';
import type { ItemsByKey } from '../../user-data/item-store';
import { useLiveValue } from '../../user-data/live-value';
import { useUserData } from '../../user-data/user-data-context';

const FAILURE_MESSAGE = 'Couldn’t save the change, try again';

/** Marks the Reader's passage done and opens the next one. Renders nothing unless it is an unfinished item. */
export function ReadingListProgress({ passageId }: { passageId: string }) {
  const { items } = useLiveValue(useUserData().readingList);
  const item = items?.get(getTargetKey(createPassageTarget(passageId)));
  return items && item && !item.done ? <ProgressCard items={items} item={item} /> : null;
}

function ProgressCard({ items, item }: { items: ItemsByKey<ReadingListItem>; item: ReadingListItem }) {
  const { readingList } = useUserData();
  const { haptics } = useServices();
  const showSnackbar = useShowSnackbar();
  const reportFailure = useReportFailure();
  const nextPassage = useNextPassage(items, item.position);
  const doneCount = [...items.values()].filter(({ done }) => done).length;

  function markDone(onMarked: () => void) {
    haptics.playLightImpact();
    reportFailure(readingList.setDone(item.passageId, true).then(onMarked), FAILURE_MESSAGE);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="overline" color="primary">
          Reading list
        </Text>
        <Text variant="caption" color="textSecondary">
          {doneCount} of {items.size} done
        </Text>
      </View>
      {nextPassage && (
        <Button
          label={`Next: ${nextPassage.citation}`}
          onPress={() => markDone(() => router.setParams(getPagingParams(nextPassage.id)))}
        />
      )}
      <Button
        variant="tonal"
        icon={Check}
        label="Mark done"
        onPress={() => markDone(() => showSnackbar({ message: 'Marked done in your reading list' }))}
      />
    </Card>
  );
}

/** Returns the first unfinished passage after `position` that this library has. */
function useNextPassage(items: ItemsByKey<ReadingListItem>, position: number) {
  const { database, getDocument } = useContent();
  return useMemo(() => {
    const laterItems = sortReadingList(items.values()).filter((item) => item.position > position && !item.done);
    for (const { passageId } of laterItems) {
      const passage = findPassage(database, passageId);
      if (passage) return { id: passageId, citation: formatCitation(getDocument(passage.documentId), passage) };
    }
    return undefined;
  }, [database, getDocument, items, position]);
}

const styles = StyleSheet.create({
  card: { gap: 10, marginTop: 20 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
});
