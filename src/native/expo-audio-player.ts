import {
  type AudioPlayer as NativePlayer,
  type AudioStatus as NativeStatus,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';
import { Subject } from 'rxjs';

import {
  type AudioPlayer,
  type AudioStatus,
  type LockScreenMetadata,
  STATUS_INTERVAL_MS,
} from '../services/audio-player';

/** Plays bundled files through one native player, which is created on first use and lives as long as the app. */
export class ExpoAudioPlayer implements AudioPlayer {
  private readonly statuses = new Subject<AudioStatus>();
  private nativePlayer?: NativePlayer;
  private hasLockScreenControls = false;
  private wasAudible = false;

  async load(assetId: number): Promise<void> {
    // Without "doNotMix", Android does not pause for a call and neither system shows lock-screen controls.
    await setAudioModeAsync({ shouldPlayInBackground: true, playsInSilentMode: true, interruptionMode: 'doNotMix' });
    const player = this.getPlayer();
    player.pause();
    player.replace(assetId);
    await new Promise<void>((resolve, reject) => {
      const subscription = player.addListener('playbackStatusUpdate', ({ error }) => {
        // A queued status can describe the previous file, so readiness is read from the player itself.
        if (!error && !player.isLoaded) return;
        subscription.remove();
        if (error) reject(new Error(`Could not load audio asset ${assetId}: ${error}`));
        else resolve();
      });
    });
  }

  play(): void {
    this.getPlayer().play();
  }

  pause(): void {
    this.nativePlayer?.pause();
  }

  seekTo(positionMs: number): Promise<void> {
    // The default tolerances on iOS are infinite.
    return this.getPlayer().seekTo(positionMs / 1_000, 0, 0);
  }

  setRate(rate: number): void {
    // "medium" selects the time-domain algorithm on iOS, which Apple recommends for speech.
    this.getPlayer().setPlaybackRate(rate, 'medium');
  }

  setMuted(isMuted: boolean): void {
    this.getPlayer().muted = isMuted;
  }

  setLockScreenMetadata(metadata: LockScreenMetadata): void {
    if (this.hasLockScreenControls) return this.getPlayer().updateLockScreenMetadata(metadata);
    // Each activation adds iOS command handlers that are never removed. A second set would undo the headset's toggle.
    this.hasLockScreenControls = true;
    this.getPlayer().setActiveForLockScreen(true, metadata, { showSeekBackward: true, showSeekForward: true });
  }

  subscribe(onStatus: (status: AudioStatus) => void): () => void {
    const subscription = this.statuses.subscribe(onStatus);
    return () => subscription.unsubscribe();
  }

  private getPlayer(): NativePlayer {
    if (!this.nativePlayer) {
      this.nativePlayer = createAudioPlayer(null, { updateInterval: STATUS_INTERVAL_MS });
      this.nativePlayer.shouldCorrectPitch = true;
      this.nativePlayer.addListener('playbackStatusUpdate', (status) => this.handleStatus(status));
    }
    return this.nativePlayer;
  }

  private handleStatus(status: NativeStatus): void {
    // Android gives up audio focus at each seek and resumes from the lock screen without it, so a call would not
    // pause playback. iOS resumes after a call at rate 1. Calling `play` restores both.
    const isAudible = status.playing && !status.isBuffering;
    if (isAudible && !this.wasAudible && this.getPlayer().playing) this.play();
    this.wasAudible = isAudible;

    this.statuses.next({
      positionMs: status.currentTime * 1_000,
      // On iOS, `playing` is false while the player waits for a seek.
      isPlaying: status.timeControlStatus !== 'paused' && !status.didJustFinish,
      hasEnded: status.didJustFinish,
      hasFailed: Boolean(status.error),
    });
  }
}
