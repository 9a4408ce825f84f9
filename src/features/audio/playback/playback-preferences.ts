import type { UiState, UiStateRepository } from '../../../user-data/ui-state-repository';

type PlaybackPosition = UiState['playbackPositions'][string];

/** The saved rate and positions. Positions are read from memory, because a write takes time to reach `uiState`. */
export class PlaybackPreferences {
  private positions: UiState['playbackPositions'];

  constructor(
    private readonly uiState: Pick<UiStateRepository, 'getValue' | 'setValue'>,
    private readonly onWriteFailure: () => void,
  ) {
    this.positions = uiState.getValue().playbackPositions;
  }

  getRate(): number {
    return this.uiState.getValue().playbackRate;
  }

  saveRate(rate: number): void {
    this.uiState.setValue('playbackRate', rate).catch(this.onWriteFailure);
  }

  getPosition(documentId: string): PlaybackPosition | undefined {
    return this.positions[documentId];
  }

  savePosition(documentId: string, position: PlaybackPosition): void {
    this.positions = { ...this.positions, [documentId]: position };
    this.uiState.setValue('playbackPositions', this.positions).catch(this.onWriteFailure);
  }
}
