import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../domain/text/format-count';
import { Text } from '../../ui/text';
import { Toggle } from '../../ui/toggle';
import { useAnnounceChanges } from '../../ui/use-announce-changes';

const LABEL = 'Hide unchanged';

export interface UnchangedFilterProps {
  isHidingUnchanged: boolean;
  onChangeHidingUnchanged: (isHidingUnchanged: boolean) => void;
}

interface UnchangedToggleProps extends UnchangedFilterProps {
  hiddenCount: number;
  /** What the list beside the toggle holds. */
  itemNoun: 'chapter' | 'paragraph';
}

export function UnchangedToggle({
  isHidingUnchanged,
  onChangeHidingUnchanged,
  hiddenCount,
  itemNoun,
}: UnchangedToggleProps) {
  const status = hiddenCount === 0 ? `Every ${itemNoun} has changes` : `${formatCount(hiddenCount, itemNoun)} hidden`;
  useAnnounceChanges(isHidingUnchanged ? status : '');
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text variant="captionBold" style={styles.label}>
          {LABEL}
        </Text>
        {isHidingUnchanged && (
          <Text variant="caption" color="textSecondary" style={styles.label}>
            {status}
          </Text>
        )}
      </View>
      <Toggle label={LABEL} value={isHidingUnchanged} onChange={onChangeHidingUnchanged} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexBasis: 190, flexDirection: 'row', alignItems: 'center', gap: 8 },
  labels: { flex: 1 },
  label: { textAlign: 'right' },
});
