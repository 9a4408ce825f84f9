import Hourglass from 'lucide-react-native/icons/hourglass';
import { View } from 'react-native';

import { getRecitalRemainingMs, moveToAnswer } from '../../domain/audio/playhead';
import { formatCount } from '../../domain/text/format-count';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { StatusText } from '../../ui/status-text';
import { Text } from '../../ui/text';
import { CARD_RADIUS } from '../../ui/theme/layout';
import { createStylesHook } from '../../ui/theme/theme';
import { getPlayerRate } from './playback/playback-state';
import { usePlayback, usePlaybackController } from './playback-context';

/** Takes the answer's place until the answer delay is over. */
export function RecitalCard() {
  const styles = useStyles();
  const controller = usePlaybackController();
  const remainingSeconds = usePlayback((state) =>
    state.playhead?.phase === 'recital'
      ? Math.ceil(getRecitalRemainingMs(state.playhead) / getPlayerRate(state) / 1_000)
      : null,
  );

  return (
    <View style={styles.card}>
      <View style={styles.titleRow}>
        <Icon icon={Hourglass} size={20} color="primary" />
        <StatusText variant="title" style={styles.title}>
          {remainingSeconds === null ? 'Listen to the question' : 'Your turn'}
        </StatusText>
      </View>
      <Text color="textSecondary" style={styles.message}>
        {remainingSeconds === null
          ? 'Then say the answer aloud.'
          : `The answer plays in ${formatCount(remainingSeconds, 'second')}.`}
      </Text>
      <Button variant="text" label="Hear the answer now" onPress={() => controller.seek(moveToAnswer)} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 16,
    paddingTop: 14,
    paddingBottom: 2,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.surfaceVariant,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flexShrink: 1 },
  message: { textAlign: 'center', fontVariant: ['tabular-nums'] },
}));
