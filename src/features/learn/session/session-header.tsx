import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../ui/icon-button';
import { goBack } from '../../../ui/navigation/go-back';
import { ProgressBar } from '../../../ui/progress-bar';
import { ScreenHeader } from '../../../ui/screen-header';
import { Text } from '../../../ui/text';

export interface SessionProgress {
  finishedCount: number;
  totalCount: number;
}

/** The header of a review, a practice or a drill round. */
export function SessionHeader({ progress, actions }: { progress?: SessionProgress; actions?: ReactNode }) {
  return (
    <ScreenHeader
      leading={<IconButton icon={X} label="Close" onPress={goBack} />}
      title={progress && progress.totalCount > 1 ? <ProgressIndicator {...progress} /> : undefined}
      actions={actions}
    />
  );
}

function ProgressIndicator({ finishedCount, totalCount }: SessionProgress) {
  return (
    <View style={styles.indicator}>
      <View style={styles.bar}>
        <ProgressBar fraction={finishedCount / totalCount} />
      </View>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.position}>
        {`${finishedCount + 1} of ${totalCount}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingRight: 6 },
  bar: { flex: 1 },
  position: { fontVariant: ['tabular-nums'] },
});
