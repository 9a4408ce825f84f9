import type { LucideIcon } from 'lucide-react-native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { View } from 'react-native';

import { getAdjacentTrackIndex, moveByDuration, moveToTrack } from '../../domain/audio/playhead';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme/theme';
import { FONTS } from '../../ui/theme/typography';
import { Touchable } from '../../ui/touchable';
import { usePlayback, usePlaybackController } from './playback-context';
import { usePlayToggle } from './use-play-toggle';

const SKIP_SECONDS = 15;
/** A stroke scales with its icon. This one matches the smaller previous and next icons. */
const SKIP_ICON_STROKE_WIDTH = 1.3;

interface StepButtonProps {
  icon: LucideIcon;
  label: string;
  step: 1 | -1;
}

export function TransportControls() {
  return (
    <View style={useStyles().row}>
      <QuestionButton icon={SkipBack} label="Previous question" step={-1} />
      <SkipButton icon={RotateCcw} label={`Back ${SKIP_SECONDS} seconds`} step={-1} />
      <PlayPauseButton />
      <SkipButton icon={RotateCw} label={`Forward ${SKIP_SECONDS} seconds`} step={1} />
      <QuestionButton icon={SkipForward} label="Next question" step={1} />
    </View>
  );
}

function PlayPauseButton() {
  const styles = useStyles();
  const { icon, label, isFilled, ...pressProps } = usePlayToggle();
  return (
    <Touchable aria-label={label} style={[styles.button, styles.playButton]} {...pressProps}>
      <Icon icon={icon} size={30} color="onPrimary" isFilled={isFilled} />
    </Touchable>
  );
}

function QuestionButton({ icon, label, step }: StepButtonProps) {
  const styles = useStyles();
  const controller = usePlaybackController();
  const trackIndex = usePlayback(({ playhead }) => playhead && getAdjacentTrackIndex(playhead, step));
  return (
    <Touchable
      aria-label={label}
      disabled={trackIndex === null}
      onPress={() => controller.seek((playhead) => moveToTrack(playhead, trackIndex ?? playhead.trackIndex))}
      style={[styles.button, step === 1 ? styles.lastButton : styles.firstButton]}
    >
      <Icon icon={icon} size={28} />
    </Touchable>
  );
}

function SkipButton({ icon, label, step }: StepButtonProps) {
  const styles = useStyles();
  const controller = usePlaybackController();
  return (
    <Touchable
      aria-label={label}
      onPress={() => controller.seek((playhead) => moveByDuration(playhead, step * SKIP_SECONDS * 1_000))}
      style={styles.button}
    >
      <Icon icon={icon} size={38} strokeWidth={SKIP_ICON_STROKE_WIDTH} />
      <Text allowFontScaling={false} style={styles.skipSeconds}>
        {SKIP_SECONDS}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
  },
  button: { alignItems: 'center', justifyContent: 'center' },
  // The outer icons, not their touch targets, align with the ends of the scrubber.
  firstButton: { marginLeft: -10 },
  lastButton: { marginRight: -10 },
  playButton: { width: 76, height: 76, borderRadius: 38, backgroundColor: colors.primary },
  skipSeconds: { position: 'absolute', fontFamily: FONTS.sansBold, fontSize: 11, lineHeight: 14 },
}));
