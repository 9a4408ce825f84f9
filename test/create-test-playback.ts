import { PlaybackController } from '../src/features/audio/playback/playback-controller';
import { PlaybackPreferences } from '../src/features/audio/playback/playback-preferences';
import type { PlaybackRequest } from '../src/features/audio/playback/playback-state';
import type { UiState } from '../src/user-data/ui-state-repository';
import { createFakeRecordings, FakeAudioPlayer } from './fakes/fake-audio-player';

/**
 * Connects a controller to a fake player, as a launch does. Pass the `uiState` of an earlier result for a relaunch.
 * Playback defaults to the primer: three tracks of 10 s, each with its answer at 4 s.
 */
export function createTestPlayback(uiState = createUiStateRepository()) {
  const player = new FakeAudioPlayer();
  const controller = new PlaybackController({
    player,
    recordings: createFakeRecordings(),
    preferences: new PlaybackPreferences(uiState, () => {}),
    getLockScreenMetadata: (passageId) => ({ title: passageId, artist: 'Sample' }),
  });
  controller.connect();

  async function startPlayback(request: Partial<PlaybackRequest> = {}) {
    controller.start({ documentId: 'primer', ...request });
    await player.advance(0);
  }

  return { player, controller, uiState, startPlayback, getState: () => controller.store.getState() };
}

function createUiStateRepository() {
  let values = { playbackRate: 1, playbackPositions: {} } as UiState;
  return {
    getValue: () => values,
    async setValue(key: string, value: unknown) {
      values = { ...values, [key]: value };
    },
  };
}
