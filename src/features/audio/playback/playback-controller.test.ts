import { createFakeRecordings, FakeAudioPlayer } from '../../../../test/fakes/fake-audio-player';
import { createTrackRange } from '../../../domain/audio/track-range';
import type { UiState } from '../../../user-data/ui-state-repository';
import { PlaybackController } from './playback-controller';
import { PlaybackPreferences } from './playback-preferences';
import type { PlaybackRequest } from './playback-state';

// The primer has three tracks of 10 s. Each answer starts at 4 s.
let player: FakeAudioPlayer;
let controller: PlaybackController;
let uiState: UiState;

const getState = () => controller.store.getState();

/** Creates a controller and a player, as a launch does. `uiState` persists. */
function launchApp() {
  const repository = {
    getValue: () => uiState,
    setValue: async (key: string, value: unknown) => void (uiState = { ...uiState, [key]: value }),
  };
  player = new FakeAudioPlayer();
  controller = new PlaybackController({
    player,
    recordings: createFakeRecordings(),
    preferences: new PlaybackPreferences(repository, () => {}),
    getLockScreenMetadata: (passageId) => ({ title: passageId, artist: 'Sample' }),
  });
  controller.connect();
}

async function startPlayback(request: Partial<PlaybackRequest> = {}) {
  controller.start({ documentId: 'primer', ...request });
  await player.advance(0);
}

beforeEach(() => {
  uiState = { playbackRate: 1, playbackPositions: {} } as UiState;
  launchApp();
});

describe('continuous playback', () => {
  it('starts at the requested question', async () => {
    await startPlayback({ passageId: 'primer.2' });

    expect(player).toMatchObject({ positionMs: 10_000, isPlaying: true });
  });

  it('updates the lock screen at the next question', async () => {
    await startPlayback();

    await player.advance(10_500);

    expect(player.metadata?.title).toBe('primer.2');
  });

  it('stops on the last question', async () => {
    await startPlayback();

    await player.advance(40_000);

    expect(getState()).toMatchObject({ status: 'paused', playhead: { trackIndex: 2 } });
  });

  it('plays a finished catechism from its start', async () => {
    await startPlayback();
    await player.advance(40_000);

    controller.play();
    await player.advance(1_000);

    expect(player.positionMs).toBe(1_000);
  });

  it('loads a file once for several questions', async () => {
    await startPlayback();
    await startPlayback({ passageId: 'primer.3' });

    expect(player.loadCount).toBe(1);
  });

  it('plays the later of two requests that overlap', async () => {
    controller.start({ documentId: 'primer', passageId: 'primer.2' });
    await startPlayback({ documentId: 'catechism', passageId: 'catechism.5' });

    expect(player).toMatchObject({ positionMs: 40_000, metadata: { title: 'catechism.5' } });
  });

  it('does not play when it is closed during loading', async () => {
    controller.start({ documentId: 'primer' });
    controller.close();
    await player.advance(0);

    expect(player.isPlaying).toBe(false);
  });
});

describe('changes from outside the app', () => {
  beforeEach(async () => {
    await startPlayback();
    await player.advance(1_000);
  });

  it('pauses for a call', () => {
    player.report({ isPlaying: false });

    expect(getState().status).toBe('paused');
  });

  it('follows a seek from the lock screen', () => {
    player.report({ positionMs: 25_000 });

    expect(getState().playhead).toMatchObject({ trackIndex: 2, offsetMs: 5_000 });
  });

  it('reopens when the lock screen resumes after closing', () => {
    controller.close();
    player.report({ isPlaying: false });

    player.report({ isPlaying: true });

    expect(getState()).toMatchObject({ mode: 'continuous', status: 'playing' });
  });

  it('stays paused after a status that predates the pause', () => {
    controller.pause();

    player.report({ isPlaying: true });

    expect(getState().status).toBe('paused');
  });
});

describe('repeat', () => {
  it('returns to the start of the range before the next question is heard', async () => {
    await startPlayback();
    controller.setRepeatRange(createTrackRange(0, 1));

    await player.advance(19_400);

    expect(player).toMatchObject({ positionMs: 0, isPlaying: true });
  });

  it('moves into a range that is set elsewhere', async () => {
    await startPlayback();

    controller.setRepeatRange(createTrackRange(1, 2));

    expect(player.positionMs).toBe(10_000);
  });

  it('repeats the last question after the file has ended', async () => {
    await startPlayback({ passageId: 'primer.3' });
    controller.setRepeatRange(createTrackRange(2));
    await player.advance(1_000);

    player.report({ positionMs: 30_000, isPlaying: false, hasEnded: true });
    await player.advance(0);

    expect(player).toMatchObject({ positionMs: 20_000, isPlaying: true });
  });
});

describe('the answer delay', () => {
  beforeEach(async () => {
    await startPlayback();
    controller.setAnswerDelayEnabled(true);
  });

  it('mutes before the answer and keeps playing, so that the app is not suspended', async () => {
    await player.advance(3_500);

    expect(player).toMatchObject({ isMuted: true, isPlaying: true });
  });

  it('plays the answer aloud after the recital', async () => {
    await player.advance(9_400);

    expect(player).toMatchObject({ positionMs: 3_800, isMuted: false, isPlaying: true });
  });

  it('delays the next answer too', async () => {
    await player.advance(20_000);

    expect(getState().playhead).toMatchObject({ trackIndex: 1, phase: 'recital' });
  });

  it('delays the answer again when the question repeats', async () => {
    controller.setRepeatRange(createTrackRange(0));

    await player.advance(20_000);

    expect(getState().playhead).toMatchObject({ trackIndex: 0, phase: 'recital' });
  });

  it('does not shorten the recital at a faster rate', async () => {
    controller.setRate(2);

    await player.advance(2_000);

    expect(player).toMatchObject({ isMuted: true, rate: 1 });
  });

  it('plays the answer when it is turned off during the recital', async () => {
    await player.advance(6_000);

    controller.setAnswerDelayEnabled(false);

    expect(player).toMatchObject({ positionMs: 3_800, isMuted: false });
  });
});

describe('a single question', () => {
  it('stops before the next question', async () => {
    await startPlayback({ passageId: 'primer.2', mode: 'single' });

    await player.advance(30_000);

    expect(player).toMatchObject({ positionMs: 19_400, isPlaying: false });
  });

  it('leaves the saved position of the catechism alone', async () => {
    await startPlayback();
    await player.advance(2_000);

    await startPlayback({ passageId: 'primer.3', mode: 'single' });
    await player.advance(5_000);

    expect(uiState.playbackPositions).toEqual({ primer: { passageId: 'primer.1', offsetMs: 2_000 } });
  });
});

describe('after a relaunch', () => {
  it('resumes where playback was paused', async () => {
    await startPlayback();
    await player.advance(12_300);
    controller.pause();

    launchApp();
    await startPlayback();

    expect(player.positionMs).toBe(12_300);
  });

  it('resumes at the current question when the app was ended during playback', async () => {
    await startPlayback();
    await player.advance(12_300);

    launchApp();
    await startPlayback();

    expect(player.positionMs).toBe(10_000);
  });

  it('starts a finished catechism again', async () => {
    await startPlayback();
    await player.advance(40_000);

    launchApp();
    await startPlayback();

    expect(player.positionMs).toBe(0);
  });

  it('keeps the rate', async () => {
    controller.setRate(1.5);

    launchApp();
    await startPlayback();

    expect(player.rate).toBe(1.5);
  });
});

describe('failures', () => {
  it('fails for a document whose audio is not bundled', async () => {
    await startPlayback({ documentId: 'creed' });

    expect(getState().status).toBe('failed');
  });

  it('fails when the system refuses to play', async () => {
    jest.spyOn(player, 'play').mockImplementation(() => {
      throw new Error('Session activation failed');
    });

    await startPlayback();

    expect(getState().status).toBe('failed');
  });

  it('reloads at the same position on a retry after a playback error', async () => {
    await startPlayback();
    await player.advance(12_300);
    player.report({ hasFailed: true });

    controller.play();
    await player.advance(0);

    expect(player).toMatchObject({ loadCount: 2, positionMs: 12_300, isPlaying: true });
  });
});
