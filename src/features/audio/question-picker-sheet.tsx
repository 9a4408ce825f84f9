import { useRef } from 'react';
import type { View } from 'react-native';

import { moveToTrack } from '../../domain/audio/playhead';
import { createTrackRange } from '../../domain/audio/track-range';
import { Sheet } from '../../ui/sheet';
import { usePlayback, usePlaybackController } from './playback-context';
import { QuestionGrid } from './question-grid';

export function QuestionPickerSheet({ onClose }: { onClose: () => void }) {
  const controller = usePlaybackController();
  const trackIndex = usePlayback(({ playhead }) => playhead?.trackIndex ?? 0);
  const currentCellRef = useRef<View>(null);
  const playTrack = (selectedIndex: number) => {
    controller.seek((playhead) => moveToTrack(playhead, selectedIndex));
    controller.play();
    onClose();
  };
  return (
    <Sheet title="Choose a question" currentItemRef={currentCellRef} onClose={onClose}>
      <QuestionGrid
        selectedRange={createTrackRange(trackIndex)}
        selectedCellRef={currentCellRef}
        onSelect={playTrack}
      />
    </Sheet>
  );
}
