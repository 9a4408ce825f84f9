import type { Ref } from 'react';
import type { View } from 'react-native';

import { containsIndex, type TrackRange } from '../../domain/audio/track-range';
import { NumberGrid, type NumberGridCell } from '../../ui/number-grid';
import { usePlayback } from './playback-context';

interface QuestionGridProps {
  selectedRange: TrackRange | null;
  /** Receives the first cell of `selectedRange`. */
  selectedCellRef?: Ref<View>;
  onSelect: (trackIndex: number) => void;
}

/** The numbers of all questions of the open catechism. */
export function QuestionGrid({ selectedRange, selectedCellRef, onSelect }: QuestionGridProps) {
  const trackCount = usePlayback(({ playhead }) => playhead?.tracks.length ?? 0);
  const cells = Array.from({ length: trackCount }, (_, index): NumberGridCell => {
    const label = `Question ${index + 1}`;
    const cell = { text: String(index + 1), accessibilityLabel: label, onPress: () => onSelect(index) };
    if (!selectedRange || !containsIndex(selectedRange, index)) return cell;
    const isEndpoint = index === selectedRange.firstIndex || index === selectedRange.lastIndex;
    return {
      ...cell,
      accessibilityLabel: `${label}, selected`,
      backgroundColor: isEndpoint ? 'primary' : 'primaryMuted',
      textColor: isEndpoint ? 'onPrimary' : 'text',
      ref: index === selectedRange.firstIndex ? selectedCellRef : undefined,
    };
  });
  return <NumberGrid cells={cells} />;
}
