import {
  type AudioPlayer,
  type AudioRecordings,
  type AudioStatus,
  type LockScreenMetadata,
  STATUS_INTERVAL_MS,
} from '../../src/services/audio-player';
import { waitForPromises } from '../wait-for-promises';

/** A player whose position moves only in `advance`. An asset id is the duration of its file in milliseconds. */
export class FakeAudioPlayer implements AudioPlayer {
  positionMs = 0;
  isPlaying = false;
  isMuted = false;
  rate = 1;
  metadata?: LockScreenMetadata;
  loadCount = 0;
  /** While set, `load` rejects with it. */
  loadError?: Error;
  private durationMs = 0;
  private readonly listeners = new Set<(status: AudioStatus) => void>();

  async load(assetId: number) {
    this.loadCount++;
    if (this.loadError) throw this.loadError;
    Object.assign(this, { durationMs: assetId, positionMs: 0, isPlaying: false });
  }

  play() {
    this.isPlaying = true;
  }

  pause() {
    this.isPlaying = false;
  }

  async seekTo(positionMs: number) {
    this.positionMs = positionMs;
  }

  setRate(rate: number) {
    this.rate = rate;
  }

  setMuted(isMuted: boolean) {
    this.isMuted = isMuted;
  }

  setLockScreenMetadata(metadata: LockScreenMetadata) {
    this.metadata = metadata;
  }

  subscribe(onStatus: (status: AudioStatus) => void) {
    this.listeners.add(onStatus);
    return () => void this.listeners.delete(onStatus);
  }

  /** Lets `durationMs` of real time pass, with a status at each interval, as the phone reports in the background. */
  async advance(durationMs: number) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STATUS_INTERVAL_MS) {
      await waitForPromises();
      if (!this.isPlaying) break;
      this.positionMs = Math.min(this.durationMs, this.positionMs + STATUS_INTERVAL_MS * this.rate);
      const hasEnded = this.positionMs === this.durationMs;
      this.report({ isPlaying: !hasEnded, hasEnded });
    }
    await waitForPromises();
  }

  /** Reports a change that the app did not ask for: a call, a lock-screen command or an error. */
  report({ positionMs = this.positionMs, isPlaying = this.isPlaying, ...flags }: Partial<AudioStatus>) {
    Object.assign(this, { positionMs, isPlaying });
    this.listeners.forEach((onStatus) =>
      onStatus({ positionMs, isPlaying, hasEnded: false, hasFailed: false, ...flags }),
    );
  }
}

const TRACK_DURATION_MS = 10_000;
const ANSWER_OFFSET_MS = 4_000;

/** Returns tracks with a one-clause question at 1 s, and answer clauses at 4 s and 7 s. */
export function createFakeTracks(documentId: string, trackCount: number) {
  return Array.from({ length: trackCount }, (_, index) => ({
    passageId: `${documentId}.${index + 1}`,
    startMs: index * TRACK_DURATION_MS,
    durationMs: TRACK_DURATION_MS,
    answerOffsetMs: ANSWER_OFFSET_MS,
    clauseOffsetsMs: [1_000, ANSWER_OFFSET_MS, 7_000],
  }));
}

/** Returns recordings of the sample library's two catechisms, for `FakeAudioPlayer`. */
export function createFakeRecordings(): AudioRecordings {
  const createRecording = (documentId: string, trackCount: number) => ({
    assetId: trackCount * TRACK_DURATION_MS,
    loadTracks: () => createFakeTracks(documentId, trackCount),
  });
  return { catechism: createRecording('catechism', 12), primer: createRecording('primer', 3) };
}
