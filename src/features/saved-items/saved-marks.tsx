import Bookmark from 'lucide-react-native/icons/bookmark';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { StyleSheet, View } from 'react-native';

import type { Target } from '../../domain/saved-items/target';
import { Icon } from '../../ui/icon';
import { useUserData } from '../../user-data/user-data-context';
import { useNote } from './use-note';
import { useTargetItem } from './use-target-item';

/** A column of small icons for a row, which show that `target` has a bookmark or a note. */
export function SavedMarks({ target }: { target: Target }) {
  const bookmark = useTargetItem(useUserData().bookmarks, target);
  const { latestVersion: note } = useNote(target);
  if (!bookmark && !note) return null;
  const label = [bookmark && 'Bookmarked', note && 'Has a note'].filter(Boolean).join(', ');
  return (
    <View collapsable={false} role="img" aria-label={label} style={styles.marks}>
      {bookmark && <Icon icon={Bookmark} size={16} color="primary" isFilled />}
      {note && <Icon icon={NotebookText} size={16} color="primary" />}
    </View>
  );
}

const styles = StyleSheet.create({ marks: { alignItems: 'center', gap: 6, paddingTop: 5 } });
