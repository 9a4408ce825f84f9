import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Target } from '../../domain/saved-items/target';
import { formatDate } from '../../domain/saved-items/timestamp';
import { TouchableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme/theme';
import { getNoteHref } from './target-hrefs';
import { useNote } from './use-note';

interface NoteCardProps {
  target: Target;
  title?: string;
  maxLineCount?: number;
  style?: StyleProp<ViewStyle>;
}

/** The note of `target`, which opens the editor. Renders nothing when there is none. */
export function NoteCard({ target, title = 'My note', maxLineCount = 10, style }: NoteCardProps) {
  const { typography } = useTheme();
  const { draft, latestVersion } = useNote(target);
  if (!latestVersion) return null;
  return (
    <TouchableCard onPress={() => router.navigate(getNoteHref(target))} style={[styles.card, style]}>
      <View style={styles.header}>
        <Text variant="overline" color="primary" style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" style={styles.status}>
          {draft ? 'Unsaved draft' : formatDate(latestVersion.updatedAt)}
        </Text>
        <Icon icon={Pencil} size={15} color="textSecondary" />
      </View>
      <Text numberOfLines={maxLineCount} style={typography.note}>
        {latestVersion.body.trim()}
      </Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  status: { maxWidth: '45%' },
});
