import type { AudioTrack } from '../domain/audio/audio-track';

/** A catechism's bundled audio file. */
interface AudioRecording {
  assetId: number;
  /** Evaluates the bundled timings on first use, so that launch does not. */
  loadTracks: () => AudioTrack[];
}

/** By document id. A document is absent when its audio has not been built. */
export type AudioRecordings = Partial<Record<string, AudioRecording>>;

export interface AudioStatus {
  positionMs: number;
  /** Stays true during a seek. The lock screen and interruptions such as calls change it too. */
  isPlaying: boolean;
  /** True in the status that reports the end of the file. */
  hasEnded: boolean;
  hasFailed: boolean;
}

export interface LockScreenMetadata {
  title: string;
  artist: string;
}

/** How often a player reports its status during playback, in the background too. */
export const STATUS_INTERVAL_MS = 100;

/** Plays one audio file at a time. */
export interface AudioPlayer {
  /** Replaces the file, and resolves when the player is paused and ready to seek. Only `pause` may precede it. */
  load(assetId: number): Promise<void>;
  /** Throws when the system refuses to play, as iOS does during a call. */
  play(): void;
  pause(): void;
  seekTo(positionMs: number): Promise<void>;
  /** Changes the speed and keeps the pitch. */
  setRate(rate: number): void;
  setMuted(isMuted: boolean): void;
  setLockScreenMetadata(metadata: LockScreenMetadata): void;
  /** Returns a function that unsubscribes. */
  subscribe(onStatus: (status: AudioStatus) => void): () => void;
}
