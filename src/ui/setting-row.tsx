import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';

interface SettingRowProps {
  label: string;
  description?: string;
  /** The control. It wraps below the label when large text leaves no room beside it. */
  children: ReactNode;
}

export function SettingRow({ label, description, children }: SettingRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text variant="label">{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
  labels: { flexGrow: 1, flexBasis: 90, gap: 2 },
});
