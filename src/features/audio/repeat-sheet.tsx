import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createTrackRange, isSingleTrack, type TrackRange } from '../../domain/audio/track-range';
import { SegmentedControl } from '../../ui/segmented-control';
import { Sheet } from '../../ui/sheet';
import { StatusText } from '../../ui/status-text';
import { usePlayback, usePlaybackController } from './playback-context';
import { QuestionGrid } from './question-grid';

const REPEAT_OPTIONS = [
  { value: 'off', label: 'Off' },
  { value: 'question', label: 'This question' },
  { value: 'range', label: 'A range' },
] as const;

type RepeatOption = (typeof REPEAT_OPTIONS)[number]['value'];

/** Chooses what repeats. A range takes two taps: one on each of its ends, in either order. */
export function RepeatSheet({ onClose }: { onClose: () => void }) {
  const controller = usePlaybackController();
  const trackIndex = usePlayback(({ playhead }) => playhead?.trackIndex ?? 0);
  const repeatRange = usePlayback(({ playhead }) => playhead?.repeatRange ?? null);
  const [option, setOption] = useState(() => getRepeatOption(repeatRange));
  const [anchorIndex, setAnchorIndex] = useState<number | null>(null);

  const applyRange = (range: TrackRange | null) => {
    controller.setRepeatRange(range);
    onClose();
  };
  const selectOption = (selectedOption: RepeatOption) => {
    if (selectedOption === 'range') setOption(selectedOption);
    else applyRange(selectedOption === 'off' ? null : createTrackRange(trackIndex));
  };
  const selectEndpoint = (index: number) => {
    if (anchorIndex === null) setAnchorIndex(index);
    else applyRange(createTrackRange(anchorIndex, index));
  };

  return (
    <Sheet title="Repeat" onClose={onClose}>
      <SegmentedControl label="Repeat" options={REPEAT_OPTIONS} value={option} onChange={selectOption} />
      {option === 'range' && (
        <View style={styles.range}>
          <StatusText color="textSecondary">
            {anchorIndex === null ? 'Tap the first question.' : `From question ${anchorIndex + 1}. Now tap the last.`}
          </StatusText>
          <QuestionGrid
            selectedRange={anchorIndex === null ? repeatRange : createTrackRange(anchorIndex)}
            onSelect={selectEndpoint}
          />
        </View>
      )}
    </Sheet>
  );
}

function getRepeatOption(repeatRange: TrackRange | null): RepeatOption {
  if (!repeatRange) return 'off';
  return isSingleTrack(repeatRange) ? 'question' : 'range';
}

const styles = StyleSheet.create({ range: { gap: 12, marginTop: 16 } });
