import {
  followPosition,
  getFinishMs,
  getPositionMs,
  getTrack,
  isAtEnd,
  moveToAnswer,
  moveToTrack,
  type Playhead,
} from '../../../domain/audio/playhead';
import { containsIndex, type TrackRange } from '../../../domain/audio/track-range';
import type { AudioStatus } from '../../../services/audio-player';
import { createPlayhead } from './create-playhead';
import type { PlaybackDependencies, PlaybackRequest } from './playback-state';
import { PlaybackStore } from './playback-store';

/**
 * Turns commands and the player's statuses into playback state. It uses no timers and no React effects, because in
 * the background only the player's statuses run JavaScript.
 */
export class PlaybackController {
  readonly store: PlaybackStore;
  private loadedDocumentId: string | null = null;
  private latestLoadId = 0;
  private pendingSeekCount = 0;
  private wasPlaying = false;

  constructor(private readonly dependencies: PlaybackDependencies) {
    this.store = new PlaybackStore(dependencies);
  }

  /** Follows the player until the returned function is called. */
  connect(): () => void {
    const unsubscribe = this.dependencies.player.subscribe((status) => this.handleStatus(status));
    return () => {
      unsubscribe();
      this.dependencies.player.pause();
    };
  }

  start(request: PlaybackRequest): void {
    const { documentId, mode = 'continuous', startsPaused } = request;
    this.pause();
    const playhead = createPlayhead(request, this.store.getState(), this.dependencies);
    this.store.update({ documentId, mode, playhead, status: 'loading' });
    void this.load(documentId, startsPaused);
  }

  /** Resumes, restarts a finished document, or retries after a failure. */
  play(): void {
    const { documentId, status, playhead } = this.store.getState();
    if (status === 'failed' && documentId) {
      this.store.update({ status: 'loading' });
      void this.load(documentId);
    } else if (status === 'paused' && playhead) {
      this.store.update({ status: 'playing' });
      this.seek(() => (isAtEnd(playhead) ? moveToTrack(playhead, playhead.repeatRange?.firstIndex ?? 0) : playhead));
    }
  }

  pause(): void {
    this.dependencies.player.pause();
    if (this.store.getState().status === 'playing') this.store.update({ status: 'paused' });
  }

  /** Stops and hides the mini player. The lock screen can still resume, which shows it again. */
  close(): void {
    this.pause();
    this.store.update({ mode: 'closed' });
  }

  /** Moves the playhead, and the player with it. `movePlayhead` applies one of the domain's `move` functions. */
  seek(movePlayhead: (playhead: Playhead) => Playhead): void {
    const { playhead, status } = this.store.getState();
    if (!playhead) return;
    const movedPlayhead = movePlayhead(playhead);
    if (status === 'playing' || status === 'paused') void this.seekPlayer(getPositionMs(movedPlayhead));
    this.store.update({ playhead: movedPlayhead });
  }

  setRate(rate: number): void {
    this.store.update({ rate });
  }

  setRepeatRange(repeatRange: TrackRange | null): void {
    const playhead = this.store.updatePlayhead({ repeatRange });
    if (playhead && repeatRange && !containsIndex(repeatRange, playhead.trackIndex)) {
      this.seek(() => moveToTrack(playhead, repeatRange.firstIndex));
    }
  }

  setAnswerDelayEnabled(isAnswerDelayEnabled: boolean): void {
    const playhead = this.store.updatePlayhead({ isAnswerDelayEnabled });
    if (playhead?.phase === 'recital') this.seek(moveToAnswer);
  }

  private async load(documentId: string, startsPaused = false): Promise<void> {
    const loadId = ++this.latestLoadId;
    const recording = this.dependencies.recordings[documentId];
    if (!recording) return this.fail();
    try {
      if (this.loadedDocumentId !== documentId) {
        this.loadedDocumentId = null;
        await this.dependencies.player.load(recording.assetId);
      }
    } catch {
      if (loadId === this.latestLoadId) this.fail();
      return;
    }
    if (loadId !== this.latestLoadId) return;
    this.loadedDocumentId = documentId;
    this.store.update({ status: startsPaused || this.store.getState().mode === 'closed' ? 'paused' : 'playing' });
    this.seek((playhead) => playhead);
  }

  /** Plays only after the seek, so that nothing is heard from the old position, and a player at its end restarts. */
  private async seekPlayer(positionMs: number): Promise<void> {
    const { player } = this.dependencies;
    this.pendingSeekCount++;
    try {
      await player.seekTo(positionMs).finally(() => this.pendingSeekCount--);
      if (this.pendingSeekCount === 0 && this.store.getState().status === 'playing') player.play();
    } catch {
      this.fail();
    }
  }

  private fail(): void {
    this.loadedDocumentId = null;
    this.dependencies.player.pause();
    this.store.update({ status: 'failed' });
  }

  private handleStatus({ positionMs, isPlaying, hasEnded, hasFailed }: AudioStatus): void {
    // A status can predate the latest command, so `isPlaying` is applied only when it changes.
    const hasPlayingChanged = isPlaying !== this.wasPlaying;
    this.wasPlaying = isPlaying;
    if (!this.loadedDocumentId) return;
    if (hasFailed) return this.fail();
    if (this.pendingSeekCount > 0) return;

    this.applyPosition(positionMs);
    // A seek for a repeat or an answer resumes playback, even from the end of the file.
    if (this.pendingSeekCount > 0) return;
    if (hasEnded) this.pause();
    else if (hasPlayingChanged) this.applyExternalPlayState(isPlaying);
  }

  private applyPosition(positionMs: number): void {
    const { mode, playhead } = this.store.getState();
    if (!playhead) return;
    if (mode === 'single' && positionMs >= getFinishMs(getTrack(playhead))) return this.close();
    const result = followPosition(playhead, positionMs);
    if (result.isSeekRequired) this.seek(() => result.playhead);
    else this.store.update({ playhead: result.playhead });
  }

  /** Adopts a pause or resumption by the lock screen, a headset or a call. */
  private applyExternalPlayState(isPlaying: boolean): void {
    const isReopening = isPlaying && this.store.getState().mode === 'closed';
    this.store.update({ status: isPlaying ? 'playing' : 'paused', ...(isReopening && { mode: 'continuous' }) });
  }
}
