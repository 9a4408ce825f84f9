import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';

import type { Topic } from '../../../domain/library/topic';
import { Card, TouchableCard } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { createStylesHook } from '../../../ui/theme/theme';

const MARKS = {
  correct: { icon: Check, color: 'insertion', description: 'correct answer' },
  wrong: { icon: X, color: 'deletion', description: 'your answer' },
} as const;

interface DrillOptionProps {
  topic: Topic;
  /** `open` until the user has answered. */
  status: 'open' | keyof typeof MARKS;
  onPress: () => void;
}

export function DrillOption({ topic, status, onPress }: DrillOptionProps) {
  const styles = useStyles();
  if (status === 'open') {
    return (
      <TouchableCard testID="drill-option" onPress={onPress} style={styles.option}>
        <Text variant="label" style={styles.name}>
          {topic.name}
        </Text>
      </TouchableCard>
    );
  }

  const { icon, color, description } = MARKS[status];
  return (
    <Card accessible role="group" aria-label={`${topic.name}, ${description}`} style={[styles.option, styles[status]]}>
      <Text variant="label" color={color} style={styles.name}>
        {topic.name}
      </Text>
      <Icon icon={icon} color={color} />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 14, borderRadius: 14 },
  name: { flex: 1 },
  correct: { borderColor: colors.insertion, backgroundColor: colors.insertionBackground },
  wrong: { borderColor: colors.deletion, backgroundColor: colors.deletionBackground },
}));
