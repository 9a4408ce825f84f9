import { StyleSheet } from 'react-native';

import type { TopicMatch } from '../../domain/topics/filter-topics';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';

interface TopicRowProps extends TopicMatch {
  onPress: () => void;
  /** A grid cell has no chevron, which would point at the neighboring cell. */
  isInGrid?: boolean;
}

export function TopicRow({ topic, alias, onPress, isInGrid }: TopicRowProps) {
  return (
    <ListRow onPress={onPress} trailing={isInGrid ? null : undefined} style={isInGrid && styles.gridRow}>
      <Text variant="title">{topic.name}</Text>
      {alias !== undefined && (
        <Text variant="captionBold" color="primary">
          Matches “{alias}”
        </Text>
      )}
      <Text variant="caption" color="textSecondary">
        {topic.description}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  // Neighboring rows grow to the same height, so that both their names and their separators align.
  gridRow: { flexGrow: 1, alignItems: 'flex-start' },
});
