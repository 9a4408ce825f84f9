import { StyleSheet, View } from 'react-native';

import { countCharacters, MAX_NOTE_LENGTH } from '../../domain/saved-items/note-body';
import type { Note } from '../../domain/saved-items/saved-item';
import { formatDate } from '../../domain/saved-items/timestamp';
import { formatCount, formatNumber } from '../../domain/text/format-count';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { MIN_TOUCH_TARGET, SCREEN_COLUMN } from '../../ui/theme/layout';
import { useAnnounceChanges } from '../../ui/use-announce-changes';

const MIN_LENGTH_FOR_COUNTER = 9_000;

interface NoteStatusBarProps {
  note: Note | undefined;
  body: string;
  isInHeader: boolean;
  onDiscardChanges: () => void;
}

/** Says whether `body` is saved and, near the limit, how long it is. */
export function NoteStatusBar({ note, body, isInHeader, onDiscardChanges }: NoteStatusBarProps) {
  const characterCount = countCharacters(body);
  const isOverLimit = characterCount > MAX_NOTE_LENGTH;
  const hasChanges = body !== (note?.body ?? '');

  function getStatus(): string {
    if (isOverLimit) return `Too long to save: remove ${formatCount(characterCount - MAX_NOTE_LENGTH, 'character')}`;
    if (characterCount >= MIN_LENGTH_FOR_COUNTER) {
      return `${formatNumber(characterCount)} of ${formatCount(MAX_NOTE_LENGTH, 'character')}`;
    }
    if (hasChanges) return 'Unsaved draft';
    return note ? `Edited ${formatDate(note.updatedAt)}` : '';
  }

  useAnnounceChanges(isOverLimit ? 'Too long to save' : '');
  return (
    <View style={[styles.bar, isInHeader ? styles.headerBar : SCREEN_COLUMN]}>
      <Text
        variant={isOverLimit ? 'captionBold' : 'caption'}
        color={isOverLimit ? 'deletion' : 'textSecondary'}
        maxFontSizeMultiplier={1.3}
        style={styles.status}
      >
        {getStatus()}
      </Text>
      {note && hasChanges && (
        <Button variant="text" label="Discard" aria-label="Discard changes" onPress={onDiscardChanges} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 12 },
  headerBar: { maxWidth: '45%', paddingRight: 8 },
  status: { flexGrow: 1, flexShrink: 1 },
});
