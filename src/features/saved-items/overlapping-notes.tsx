import { useMemo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { listOverlappingRanges } from '../../domain/saved-items/list-overlapping-ranges';
import { createVerseTarget } from '../../domain/saved-items/target';
import { formatReference, formatReferenceId, type ScriptureReference } from '../../domain/scripture/reference';
import { useLiveValue } from '../../user-data/live-value';
import { useUserData } from '../../user-data/user-data-context';
import { NoteCard } from './note-card';

interface OverlappingNotesProps {
  reference: ScriptureReference;
  cardStyle: StyleProp<ViewStyle>;
}

/** The notes on other ranges and chapters that share a verse with `reference`. */
export function OverlappingNotes({ reference, cardStyle }: OverlappingNotesProps) {
  const userData = useUserData();
  const notes = useLiveValue(userData.notes).items;
  const drafts = useLiveValue(userData.notes.drafts).items;
  const ranges = useMemo(
    () => listOverlappingRanges([...(notes?.values() ?? []), ...(drafts?.values() ?? [])], reference),
    [drafts, notes, reference],
  );
  return ranges.map((range) => (
    <NoteCard
      key={formatReferenceId(range)}
      target={createVerseTarget(range)}
      title={`My note on\n${formatReference(range)}`}
      maxLineCount={2}
      style={cardStyle}
    />
  ));
}
