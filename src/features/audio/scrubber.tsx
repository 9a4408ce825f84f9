import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { formatPlaybackTime } from '../../domain/audio/format-playback-time';
import { getTrack, moveWithinTrack } from '../../domain/audio/playhead';
import { Text } from '../../ui/text';
import { MIN_TOUCH_TARGET } from '../../ui/theme/layout';
import { useTheme } from '../../ui/theme/theme';
import { usePlayback, usePlaybackController } from './playback-context';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_MS = 5_000;

/** The position within the current question. It is the only part of the screen that renders at every status. */
export function Scrubber() {
  const { colors } = useTheme();
  const controller = usePlaybackController();
  const durationMs = usePlayback(({ playhead }) => (playhead ? getTrack(playhead).durationMs : 0));
  const playheadOffsetMs = usePlayback(({ playhead }) => playhead?.offsetMs ?? 0);
  const [draggedOffsetMs, setDraggedOffsetMs] = useState<number | null>(null);
  const offsetMs = Math.min(durationMs, draggedOffsetMs ?? playheadOffsetMs);

  const seekToOffset = (targetOffsetMs: number) => {
    controller.seek((playhead) => moveWithinTrack(playhead, targetOffsetMs));
    setDraggedOffsetMs(null);
  };
  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent) =>
    seekToOffset(offsetMs + (nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP_MS : -ACCESSIBILITY_STEP_MS));

  // The native slider reports no completed slide for a screen reader's adjustment, so its wrapper is the control.
  return (
    <View
      accessible
      // `role="slider"` gets no adjustable trait on iOS.
      accessibilityRole="adjustable"
      aria-label="Position in the question"
      aria-valuemin={0}
      aria-valuemax={Math.floor(durationMs / 1_000)}
      aria-valuenow={Math.floor(offsetMs / 1_000)}
      aria-valuetext={`${formatPlaybackTime(offsetMs)} of ${formatPlaybackTime(durationMs)}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View aria-hidden>
        <Slider
          tapToSeek
          value={offsetMs / durationMs}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          onSlidingStart={(fraction) => setDraggedOffsetMs(fraction * durationMs)}
          onValueChange={(fraction) =>
            setDraggedOffsetMs((dragged) => (dragged === null ? null : fraction * durationMs))
          }
          onSlidingComplete={(fraction) => seekToOffset(fraction * durationMs)}
          style={styles.slider}
        />
        <View style={styles.times}>
          <TimeLabel text={formatPlaybackTime(offsetMs)} />
          <TimeLabel text={`−${formatPlaybackTime(durationMs - offsetMs)}`} />
        </View>
      </View>
    </View>
  );
}

function TimeLabel({ text }: { text: string }) {
  return (
    <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.time}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The style goes to the slider's container. In a row, the native view stretches to the container's height.
  slider: { height: MIN_TOUCH_TARGET, flexDirection: 'row' },
  times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -10, pointerEvents: 'none' },
  time: { fontVariant: ['tabular-nums'] },
});
