import { type AudioTrack, SILENCE_AFTER_ANSWER_MS, SILENCE_BEFORE_ANSWER_MS } from './audio-track';
import { containsIndex, createTrackRange, isSingleTrack, type TrackRange } from './track-range';

// Each margin is part of a silence in the audio, and leaves time for a late status at double speed.
const END_MARGIN_MS = SILENCE_AFTER_ANSWER_MS / 2;
const MUTE_MARGIN_MS = SILENCE_BEFORE_ANSWER_MS - 100;
const ANSWER_LEAD_IN_MS = 200;
/** A player can report a position up to one MP3 frame before the target of a seek. */
const SEEK_TOLERANCE_MS = 50;

/** Where playback is in one audio file, and the settings that decide where it goes next. */
export interface Playhead {
  tracks: AudioTrack[];
  trackIndex: number;
  offsetMs: number;
  repeatRange: TrackRange | null;
  isAnswerDelayEnabled: boolean;
  /** During `recital` the answer plays muted. It then plays again, audibly, as `answer`. */
  phase: 'question' | 'recital' | 'answer';
}

export function createInitialPlayhead(tracks: AudioTrack[]): Playhead {
  return { tracks, trackIndex: 0, offsetMs: 0, phase: 'question', repeatRange: null, isAnswerDelayEnabled: false };
}

export function getTrack({ tracks, trackIndex }: Playhead, index = trackIndex): AudioTrack {
  const track = tracks[index];
  if (!track) throw new Error(`Track index ${index} is outside the ${tracks.length} tracks`);
  return track;
}

export function getPositionMs(playhead: Playhead): number {
  return getTrack(playhead).startMs + playhead.offsetMs;
}

/** Returns the position, inside the track's final silence, at which the track counts as finished. */
export function getFinishMs(track: AudioTrack): number {
  return track.startMs + track.durationMs - END_MARGIN_MS;
}

export function isAtEnd(playhead: Playhead): boolean {
  return getPositionMs(playhead) >= getFinishMs(getTrack(playhead, playhead.tracks.length - 1));
}

export function getRecitalRemainingMs(playhead: Playhead): number {
  return getFinishMs(getTrack(playhead)) - getPositionMs(playhead);
}

/** Returns the playhead at `positionMs`, clamped to the file. A position inside an answer skips its recital. */
export function moveToPosition(playhead: Playhead, positionMs: number): Playhead {
  const startedTracks = playhead.tracks.filter(({ startMs }) => startMs <= positionMs + SEEK_TOLERANCE_MS);
  const trackIndex = Math.max(0, startedTracks.length - 1);
  const { startMs, durationMs, answerOffsetMs } = getTrack(playhead, trackIndex);
  const offsetMs = Math.min(durationMs, Math.max(0, positionMs - startMs));
  const phase = offsetMs < answerOffsetMs - MUTE_MARGIN_MS ? 'question' : 'answer';
  return { ...playhead, trackIndex, offsetMs, phase };
}

/** Moves to the start of a track. Leaving the repeat range ends the repeat, but a one-track range follows. */
export function moveToTrack(playhead: Playhead, trackIndex: number): Playhead {
  const movedPlayhead = moveToPosition(playhead, getTrack(playhead, trackIndex).startMs);
  const { repeatRange } = playhead;
  if (!repeatRange || containsIndex(repeatRange, trackIndex)) return movedPlayhead;
  return { ...movedPlayhead, repeatRange: isSingleTrack(repeatRange) ? createTrackRange(trackIndex) : null };
}

/** Moves to `offsetMs`, clamped so that the playhead stays in its track. */
export function moveWithinTrack(playhead: Playhead, offsetMs: number): Playhead {
  const track = getTrack(playhead);
  return moveToPosition(playhead, Math.min(getFinishMs(track), track.startMs + Math.max(0, offsetMs)));
}

export function moveToAnswer(playhead: Playhead): Playhead {
  const { startMs, answerOffsetMs } = getTrack(playhead);
  return moveToPosition(playhead, startMs + answerOffsetMs - ANSWER_LEAD_IN_MS);
}

/** Skips across track boundaries, but not out of the repeat range: past either end it restarts the range. */
export function moveByDuration(playhead: Playhead, durationMs: number): Playhead {
  const movedPlayhead = moveToPosition(playhead, getPositionMs(playhead) + durationMs);
  return restartRepeat(movedPlayhead) ?? movedPlayhead;
}

/** Returns the next or previous track index, wrapping in a repeat range of several tracks; null at an end. */
export function getAdjacentTrackIndex({ tracks, trackIndex, repeatRange }: Playhead, step: 1 | -1): number | null {
  const index = trackIndex + step;
  if (repeatRange && !isSingleTrack(repeatRange) && !containsIndex(repeatRange, index)) {
    return step === 1 ? repeatRange.firstIndex : repeatRange.lastIndex;
  }
  return index >= 0 && index < tracks.length ? index : null;
}

/** Applies a position that the player reported. With `isSeekRequired`, the player must move to the new playhead. */
export function followPosition(
  playhead: Playhead,
  positionMs: number,
): { playhead: Playhead; isSeekRequired: boolean } {
  const movedPlayhead = moveToPosition(playhead, positionMs);
  const trackStep = movedPlayhead.trackIndex - playhead.trackIndex;

  // A step of more than one track is a seek from the lock screen, which abandons the recital.
  if (playhead.phase === 'recital' && positionMs >= getFinishMs(getTrack(playhead)) && trackStep <= 1) {
    return { playhead: moveToAnswer(playhead), isSeekRequired: true };
  }
  const restartedPlayhead = restartRepeat(movedPlayhead);
  if (restartedPlayhead) return { playhead: restartedPlayhead, isSeekRequired: true };

  const isRecital =
    playhead.isAnswerDelayEnabled && trackStep === 0 && playhead.phase !== 'answer' && movedPlayhead.phase === 'answer';
  return { playhead: isRecital ? { ...movedPlayhead, phase: 'recital' } : movedPlayhead, isSeekRequired: false };
}

/** Returns the playhead at the start of its repeat range if it has finished or left that range, and null otherwise. */
function restartRepeat(playhead: Playhead): Playhead | null {
  const { repeatRange, trackIndex } = playhead;
  if (!repeatRange) return null;
  const isFinished = getPositionMs(playhead) >= getFinishMs(getTrack(playhead, repeatRange.lastIndex));
  return isFinished || trackIndex < repeatRange.firstIndex ? moveToTrack(playhead, repeatRange.firstIndex) : null;
}
