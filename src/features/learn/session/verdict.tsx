import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';

interface VerdictProps {
  isCorrect: boolean;
  text: string;
  /** What the screen shows by styling alone. A screen reader reads it after `text`. */
  spokenDetail?: string;
}

/** Says whether an answer was right, and announces it. */
export function Verdict({ isCorrect, text, spokenDetail = '' }: VerdictProps) {
  const color = isCorrect ? 'insertion' : 'deletion';
  const label = `${text}.${spokenDetail}`;
  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);
  return (
    <View accessible role="group" aria-label={label} style={styles.verdict}>
      <Icon icon={isCorrect ? CircleCheck : CircleX} color={color} />
      <Text variant="label" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
});
