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

interface SessionHeaderProps {
  progress?: SessionProgress;
  /** A control before the progress bar. Only a window in landscape has the width for one. */
  control?: ReactNode;
  actions?: ReactNode;
}

/** The header of a review, a practice or a drill round. */
export function SessionHeader({ progress, control, actions }: SessionHeaderProps) {
  return (
    <ScreenHeader
      leading={<IconButton icon={X} label="Close" onPress={goBack} />}
      title={
        <View style={styles.title}>
          {control && <View style={styles.control}>{control}</View>}
          {progress && progress.totalCount > 1 && <ProgressIndicator {...progress} />}
        </View>
      }
      actions={actions}
    />
  );
}

function ProgressIndicator({ finishedCount, totalCount }: SessionProgress) {
  return (
    <>
      <View style={styles.bar}>
        <ProgressBar fraction={finishedCount / totalCount} />
      </View>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.position}>
        {`${finishedCount + 1} of ${totalCount}`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  control: { width: 360, maxWidth: '70%' },
  title: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingRight: 6 },
  bar: { flex: 1 },
  position: { fontVariant: ['tabular-nums'] },
});
