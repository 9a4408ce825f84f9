import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useWindowDimensions } from 'react-native';

import type { Topic } from '../../../domain/library/topic';
import { Card, TouchableCard } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { createStylesHook } from '../../../ui/theme/theme';

const TILE_HEIGHT_FRACTION = 0.13;

const MARKS = {
  correct: { icon: Check, color: 'insertion', description: 'correct answer' },
  wrong: { icon: X, color: 'deletion', description: 'your answer' },
} as const;

interface DrillOptionProps {
  topic: Topic;
  /** `open` until the user has answered. */
  status: 'open' | keyof typeof MARKS;
  /** The layout of the parent. A grid has two columns. */
  layout: 'list' | 'grid' | 'largeGrid';
  onPress: () => void;
}

export function DrillOption({ topic, status, layout, onPress }: DrillOptionProps) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const isTile = layout === 'largeGrid';
  const optionStyle = [
    styles.option,
    layout !== 'list' && styles.cell,
    isTile && [styles.tile, { minHeight: height * TILE_HEIGHT_FRACTION }],
  ];
  const nameStyle = [styles.name, isTile && styles.tileName];
  if (status === 'open') {
    return (
      <TouchableCard testID="drill-option" onPress={onPress} style={optionStyle}>
        <Text variant="label" style={nameStyle}>
          {topic.name}
        </Text>
      </TouchableCard>
    );
  }

  const { icon, color, description } = MARKS[status];
  return (
    <Card accessible role="group" aria-label={`${topic.name}, ${description}`} style={[optionStyle, styles[status]]}>
      <Text variant="label" color={color} style={nameStyle}>
        {topic.name}
      </Text>
      <Icon icon={icon} color={color} />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 14, borderRadius: 14 },
  cell: { flexGrow: 1, flexBasis: '40%' },
  tile: { paddingHorizontal: 28 },
  name: { flex: 1 },
  tileName: { fontSize: 22, lineHeight: 30 },
  correct: { borderColor: colors.insertion, backgroundColor: colors.insertionBackground },
  wrong: { borderColor: colors.deletion, backgroundColor: colors.deletionBackground },
}));
