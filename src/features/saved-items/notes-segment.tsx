import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useMemo } from 'react';

import type { Note, NoteDraft } from '../../domain/saved-items/saved-item';
import { getMatchingExcerpt, type TextFilter } from '../../domain/saved-items/text-filter';
import { formatDate } from '../../domain/saved-items/timestamp';
import { Text } from '../../ui/text';
import type { ItemsByKey } from '../../user-data/item-store';
import { useUserData } from '../../user-data/user-data-context';
import { RemovableRow } from './removable-row';
import { createNoteEntries, type NoteEntry } from './saved-entries';
import { SegmentList } from './segment-list';
import { getNoteHref } from './target-hrefs';
import { FilterMatches, TargetSummary } from './target-summary';
import { useRemoveWithUndo } from './use-remove-with-undo';
import { useTargetDescription } from './use-target-description';

const EMPTY_STATE = {
  icon: NotebookPen,
  title: 'No notes yet',
  message: 'Tap the notebook under any passage or above any verse to write a note.',
};

export function NotesSegment({ notes, drafts }: { notes: ItemsByKey<Note>; drafts: ItemsByKey<NoteDraft> }) {
  const entries = useMemo(() => createNoteEntries(notes, drafts), [notes, drafts]);
  return (
    <SegmentList
      entries={entries}
      filterLabel="Filter notes"
      emptyState={EMPTY_STATE}
      renderRow={(entry, filter) => <NoteRow entry={entry} filter={filter} />}
    />
  );
}

function NoteRow({ entry, filter }: { entry: NoteEntry; filter: TextFilter }) {
  const { target, body, updatedAt, isDraft } = entry;
  const { notes } = useUserData();
  const removeWithUndo = useRemoveWithUndo();
  const description = useTargetDescription(target);
  return (
    <RemovableRow
      onPress={() => router.navigate(getNoteHref(target))}
      onRemove={() => removeWithUndo('note', notes.removeNote(target))}
    >
      <TargetSummary
        description={description}
        lineCount={1}
        caption={isDraft ? 'Unsaved draft' : formatDate(updatedAt)}
        filter={filter}
      />
      <Text numberOfLines={3}>
        <FilterMatches text={getMatchingExcerpt(filter, body)} filter={filter} />
      </Text>
    </RemovableRow>
  );
}
