import type { TopicMatch } from '../../domain/topics/filter-topics';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';

export function TopicRow({ topic, alias, onPress }: TopicMatch & { onPress: () => void }) {
  return (
    <ListRow onPress={onPress}>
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
