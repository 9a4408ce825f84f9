import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { waitForPromises } from '../../test/wait-for-promises';
import { ExpoAudioPlayer } from './expo-audio-player';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn(async () => {}) }));

const PLAYING_STATUS = { playing: true, timeControlStatus: 'playing' };

function createNativePlayer() {
  const listeners = new Set<(status: Partial<AudioStatus>) => void>();
  return {
    isLoaded: false,
    playing: false,
    shouldCorrectPitch: false,
    play: jest.fn(),
    pause: jest.fn(),
    replace: jest.fn(),
    seekTo: jest.fn(),
    setPlaybackRate: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
    addListener(_eventName: string, listener: (status: Partial<AudioStatus>) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit(status: Partial<AudioStatus>) {
      const defaults = {
        currentTime: 0,
        playing: false,
        timeControlStatus: 'paused',
        didJustFinish: false,
        error: null,
      };
      listeners.forEach((listener) => listener({ ...defaults, ...status }));
    },
  };
}

let nativePlayer: ReturnType<typeof createNativePlayer>;
let player: ExpoAudioPlayer;

beforeEach(() => {
  jest.clearAllMocks();
  nativePlayer = createNativePlayer();
  jest.mocked(createAudioPlayer).mockReturnValue(nativePlayer as never);
  player = new ExpoAudioPlayer();
});

it('creates no native player before the first load', () => {
  player.subscribe(() => {});
  player.pause();

  expect(createAudioPlayer).not.toHaveBeenCalled();
});

describe('load', () => {
  it('enables playback in the background and in silent mode, without mixing', () => {
    void player.load(7);

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      shouldPlayInBackground: true,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
  });

  it('ignores a queued status of the previous file', async () => {
    const onLoaded = jest.fn();
    void player.load(7).then(onLoaded);
    await waitForPromises();

    nativePlayer.emit({ isLoaded: true });
    await waitForPromises();

    expect(onLoaded).not.toHaveBeenCalled();
  });

  it('rejects with the native error', async () => {
    const loading = player.load(7);
    await waitForPromises();

    nativePlayer.emit({ error: 'Source error' });

    await expect(loading).rejects.toThrow('Could not load audio asset 7: Source error');
  });
});

describe('once loaded', () => {
  const onStatus = jest.fn();

  beforeEach(async () => {
    const loading = player.load(7);
    await waitForPromises();
    nativePlayer.isLoaded = true;
    nativePlayer.emit({ isLoaded: true });
    await loading;
    player.subscribe(onStatus);
  });

  it('has the bundled asset as its source', () => {
    expect(nativePlayer.replace).toHaveBeenCalledWith(7);
  });

  it('seeks in seconds with no tolerance', async () => {
    await player.seekTo(1_500);

    expect(nativePlayer.seekTo).toHaveBeenCalledWith(1.5, 0, 0);
  });

  it('corrects the pitch at another rate', () => {
    player.setRate(1.5);

    expect(nativePlayer.shouldCorrectPitch).toBe(true);
    expect(nativePlayer.setPlaybackRate).toHaveBeenCalledWith(1.5, 'medium');
  });

  it('activates the lock screen once and then only updates it', () => {
    player.setLockScreenMetadata({ title: 'Q. 1', artist: 'Primer' });
    player.setLockScreenMetadata({ title: 'Q. 2', artist: 'Primer' });

    expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledTimes(1);
    expect(nativePlayer.updateLockScreenMetadata).toHaveBeenCalledWith({ title: 'Q. 2', artist: 'Primer' });
  });

  it('reports waiting for a seek on iOS as playing', () => {
    nativePlayer.emit({ currentTime: 2.5, timeControlStatus: 'waitingToPlayAtSpecifiedRate' });

    expect(onStatus).toHaveBeenCalledWith({ positionMs: 2_500, isPlaying: true, hasEnded: false, hasFailed: false });
  });

  it('reports the end of the file', () => {
    nativePlayer.emit({ timeControlStatus: 'playing', didJustFinish: true });

    expect(onStatus).toHaveBeenCalledWith(expect.objectContaining({ isPlaying: false, hasEnded: true }));
  });

  it('requests audio focus once when playback resumes after buffering', () => {
    nativePlayer.emit({ ...PLAYING_STATUS, isBuffering: true });
    nativePlayer.playing = true;

    nativePlayer.emit(PLAYING_STATUS);
    nativePlayer.emit(PLAYING_STATUS);

    expect(nativePlayer.play).toHaveBeenCalledTimes(1);
  });

  it('does not resume for a status that predates a pause', () => {
    nativePlayer.emit(PLAYING_STATUS);

    expect(nativePlayer.play).not.toHaveBeenCalled();
  });
});
