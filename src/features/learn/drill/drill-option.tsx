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
  /** `open` before the user has answered; `closed` afterwards, for an option that is neither correct nor chosen. */
  status: 'open' | 'closed' | keyof typeof MARKS;
  onPress: () => void;
}

export function DrillOption({ topic, status, onPress }: DrillOptionProps) {
  const styles = useStyles();
  const mark = status === 'correct' || status === 'wrong' ? MARKS[status] : undefined;
  const name = (
    <Text variant="label" color={mark?.color ?? (status === 'open' ? 'text' : 'textSecondary')} style={styles.name}>
      {topic.name}
    </Text>
  );

  if (status === 'open') {
    return (
      <TouchableCard testID="drill-option" onPress={onPress} style={styles.option}>
        {name}
      </TouchableCard>
    );
  }
  return (
    <Card
      accessible
      role="group"
      aria-label={mark ? `${topic.name}, ${mark.description}` : topic.name}
      style={[styles.option, styles[status]]}
    >
      {name}
      {mark && <Icon icon={mark.icon} color={mark.color} />}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 14, borderRadius: 14 },
  name: { flex: 1 },
  correct: { borderColor: colors.insertion, backgroundColor: colors.insertionBackground },
  wrong: { borderColor: colors.deletion, backgroundColor: colors.deletionBackground },
  closed: { backgroundColor: colors.background },
}));
