import { StyleSheet } from 'react-native';

import type { ChangeStatus } from '../../domain/compare/comparison';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme/colors';
import { STATUS_LABELS } from './compare-labels';

const EMPHASIS_COLORS: Partial<Record<ChangeStatus, ColorName>> = { added: 'insertion', omitted: 'deletion' };

export function StatusLabel({ status, text = STATUS_LABELS[status] }: { status: ChangeStatus; text?: string }) {
  const emphasisColor = EMPHASIS_COLORS[status];
  return (
    <Text
      variant={emphasisColor ? 'captionBold' : 'caption'}
      color={emphasisColor ?? 'textSecondary'}
      style={styles.label}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { textAlign: 'right' } });
