import { Asset } from 'expo-asset';

import { type AudioPlayer, STATUS_INTERVAL_MS } from '../../src/services/audio-player';

const STATUS_EVENT_NAMES = ['play', 'pause', 'ended', 'error'];

export function createHtmlAudioPlayer(): AudioPlayer {
  const audio = new Audio();
  const waitForEvent = (eventName: string) =>
    new Promise<void>((resolve, reject) => {
      audio.addEventListener(eventName, () => resolve(), { once: true });
      audio.addEventListener('error', () => reject(new Error(audio.error?.message)), { once: true });
    });

  return {
    load(assetId) {
      audio.src = Asset.fromModule(assetId).uri;
      return waitForEvent('canplay');
    },
    // The promise rejects when a pause overtakes it. A real failure arrives as an error event.
    play: () => void audio.play().catch(() => undefined),
    pause: () => audio.pause(),
    seekTo(positionMs) {
      audio.currentTime = positionMs / 1_000;
      return waitForEvent('seeked');
    },
    setRate: (rate) => void (audio.playbackRate = rate),
    setMuted: (isMuted) => void (audio.muted = isMuted),
    setLockScreenMetadata: (metadata) => void (navigator.mediaSession.metadata = new MediaMetadata(metadata)),
    subscribe(onStatus) {
      const reportStatus = () =>
        onStatus({
          positionMs: audio.currentTime * 1_000,
          isPlaying: !audio.paused,
          hasEnded: audio.ended,
          hasFailed: audio.error !== null,
        });
      const intervalId = setInterval(() => audio.paused || reportStatus(), STATUS_INTERVAL_MS);
      STATUS_EVENT_NAMES.forEach((eventName) => audio.addEventListener(eventName, reportStatus));
      return () => {
        clearInterval(intervalId);
        STATUS_EVENT_NAMES.forEach((eventName) => audio.removeEventListener(eventName, reportStatus));
      };
    },
  };
}
