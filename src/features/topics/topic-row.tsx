import type { StyleProp, ViewStyle } from 'react-native';

import type { TopicMatch } from '../../domain/topics/filter-topics';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';

interface TopicRowProps extends TopicMatch {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function TopicRow({ topic, alias, onPress, style }: TopicRowProps) {
  return (
    <ListRow onPress={onPress} style={style}>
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
