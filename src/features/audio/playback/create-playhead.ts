import {
  createInitialPlayhead,
  isAtEnd,
  moveToPosition,
  moveToTrack,
  type Playhead,
} from '../../../domain/audio/playhead';
import { isDocumentOpen, type PlaybackDependencies, type PlaybackRequest, type PlaybackState } from './playback-state';

/** Returns the playhead at which `request` starts, or null when the document's audio is not bundled. */
export function createPlayhead(
  { documentId, passageId, mode }: PlaybackRequest,
  state: PlaybackState,
  { recordings, preferences }: PlaybackDependencies,
): Playhead | null {
  const tracks = recordings[documentId]?.loadTracks();
  if (!tracks) return null;

  // Choosing another question of the open document keeps its repeat and answer delay.
  const openPlayhead = mode !== 'single' && isDocumentOpen(state, documentId) ? state.playhead : null;
  const playhead = openPlayhead ?? createInitialPlayhead(tracks);

  const position = passageId ? { passageId, offsetMs: 0 } : preferences.getPosition(documentId);
  const track = tracks.find((candidate) => candidate.passageId === position?.passageId);
  if (!position || !track) return playhead;
  const movedPlayhead = moveToPosition(moveToTrack(playhead, tracks.indexOf(track)), track.startMs + position.offsetMs);
  return isAtEnd(movedPlayhead) ? moveToTrack(playhead, 0) : movedPlayhead;
}
