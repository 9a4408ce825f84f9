import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import NotebookText from 'lucide-react-native/icons/notebook-text';

import type { Target } from '../../domain/saved-items/target';
import { useUserData } from '../../user-data/user-data-context';
import { ItemButton } from './item-button';
import { getNoteHref } from './target-hrefs';
import { useNote } from './use-note';

export function NoteButton({ target }: { target: Target }) {
  const { notes } = useUserData();
  const hasNote = useNote(target).latestVersion !== undefined;
  return (
    <ItemButton
      liveItems={notes}
      icon={hasNote ? NotebookText : NotebookPen}
      label={hasNote ? 'Edit note' : 'Add note'}
      isActive={hasNote}
      // Unlike `push`, `navigate` opens one editor on a double tap.
      onPress={() => router.navigate(getNoteHref(target))}
    />
  );
}
