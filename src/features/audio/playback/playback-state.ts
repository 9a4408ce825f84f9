import type { Playhead } from '../../../domain/audio/playhead';
import type { AudioPlayer, AudioRecordings, LockScreenMetadata } from '../../../services/audio-player';
import type { PlaybackPreferences } from './playback-preferences';

export interface PlaybackState {
  documentId: string | null;
  /** `single` plays one question for a review card. Only `continuous` has a mini player and a saved position. */
  mode: 'closed' | 'single' | 'continuous';
  status: 'loading' | 'playing' | 'paused' | 'failed';
  /** Null before the first use, and when the document's audio is not bundled. */
  playhead: Playhead | null;
  rate: number;
}

export interface PlaybackRequest {
  documentId: string;
  /** The question to start at. By default, playback resumes at the saved position. */
  passageId?: string;
  mode?: 'single' | 'continuous';
  startsPaused?: boolean;
}

export interface PlaybackDependencies {
  player: AudioPlayer;
  recordings: AudioRecordings;
  preferences: PlaybackPreferences;
  getLockScreenMetadata: (passageId: string) => LockScreenMetadata;
}

/** Tells whether `state` is the visible, continuous playback of `documentId`. */
export function isDocumentOpen(state: PlaybackState, documentId: string): boolean {
  return state.mode === 'continuous' && state.documentId === documentId;
}

/** A faster voice does not make the user recite faster, so a recital runs at rate 1 at most. */
export function getPlayerRate({ playhead, rate }: PlaybackState): number {
  return playhead?.phase === 'recital' ? Math.min(rate, 1) : rate;
}
