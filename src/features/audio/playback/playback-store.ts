import { BehaviorSubject } from 'rxjs';

import { getTrack, type Playhead } from '../../../domain/audio/playhead';
import { getPlayerRate, type PlaybackDependencies, type PlaybackState } from './playback-state';

/** During playback the position is saved this often, since the system can end the app without notice. */
const SAVE_INTERVAL_MS = 10_000;

/** Holds the playback state, and keeps the player's settings and the saved preferences in step with it. */
export class PlaybackStore {
  private readonly states: BehaviorSubject<PlaybackState>;

  constructor(private readonly dependencies: PlaybackDependencies) {
    const rate = dependencies.preferences.getRate();
    this.states = new BehaviorSubject<PlaybackState>({
      documentId: null,
      mode: 'closed',
      status: 'paused',
      playhead: null,
      rate,
    });
  }

  getState = (): PlaybackState => this.states.getValue();

  subscribe = (onChange: () => void): (() => void) => {
    const subscription = this.states.subscribe(onChange);
    return () => subscription.unsubscribe();
  };

  update(changes: Partial<PlaybackState>): void {
    const previousState = this.getState();
    const state = { ...previousState, ...changes };
    this.configurePlayer(state, previousState);
    this.savePreferences(state, previousState);
    this.states.next(state);
  }

  /** Returns the updated playhead, or null when there is none. */
  updatePlayhead(changes: Partial<Playhead>): Playhead | null {
    const { playhead } = this.getState();
    if (playhead) this.update({ playhead: { ...playhead, ...changes } });
    return this.getState().playhead;
  }

  private configurePlayer(state: PlaybackState, previousState: PlaybackState): void {
    const { player, getLockScreenMetadata } = this.dependencies;
    const settings = getPlayerSettings(state);
    const previousSettings = getPlayerSettings(previousState);
    if (!settings) return;
    if (settings.rate !== previousSettings?.rate) player.setRate(settings.rate);
    if (settings.isMuted !== previousSettings?.isMuted) player.setMuted(settings.isMuted);
    if (settings.passageId !== previousSettings?.passageId) {
      player.setLockScreenMetadata(getLockScreenMetadata(settings.passageId));
    }
  }

  private savePreferences(state: PlaybackState, previousState: PlaybackState): void {
    const { preferences } = this.dependencies;
    const { documentId, mode, playhead, rate } = state;
    if (rate !== previousState.rate) preferences.saveRate(rate);
    if (mode === 'continuous' && documentId && playhead && getSaveKey(state) !== getSaveKey(previousState)) {
      preferences.savePosition(documentId, { passageId: getTrack(playhead).passageId, offsetMs: playhead.offsetMs });
    }
  }
}

/** Returns null while the player has no file loaded. */
function getPlayerSettings(state: PlaybackState) {
  const { status, playhead } = state;
  if (!playhead || status === 'loading' || status === 'failed') return null;
  return { rate: getPlayerRate(state), isMuted: playhead.phase === 'recital', passageId: getTrack(playhead).passageId };
}

/** Returns a value that changes whenever the position is worth saving. */
function getSaveKey({ status, playhead }: PlaybackState): string {
  const offsetMs = playhead?.offsetMs ?? 0;
  const offsetKey = status === 'playing' ? Math.floor(offsetMs / SAVE_INTERVAL_MS) : offsetMs;
  return [status, playhead?.trackIndex, offsetKey].join();
}
