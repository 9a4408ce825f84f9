import { act, render, screen } from '@testing-library/react-native';
import { Profiler, type ReactNode } from 'react';

import { createFakeRecordings, FakeAudioPlayer } from '../../../test/fakes/fake-audio-player';
import { openSqlDatabase } from '../../../test/open-sql-database';
import { press } from '../../../test/render-app';
import { loadContent } from '../../content/content';
import { ContentContext } from '../../content/content-context';
import type { UiState } from '../../user-data/ui-state-repository';
import { ListenChip } from './listen-chip';
import { PlaybackController } from './playback/playback-controller';
import { PlaybackPreferences } from './playback/playback-preferences';
import { PlaybackContext } from './playback-context';

const content = loadContent(openSqlDatabase());
const uiState = { getValue: () => ({ playbackRate: 1, playbackPositions: {} }) as UiState, setValue: async () => {} };

function renderChip(passageId: string) {
  const player = new FakeAudioPlayer();
  const onRender = jest.fn();
  const controller = new PlaybackController({
    player,
    recordings: createFakeRecordings(),
    preferences: new PlaybackPreferences(uiState, () => {}),
    getLockScreenMetadata: () => ({ title: '', artist: '' }),
  });
  controller.connect();
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ContentContext value={content}>
      <PlaybackContext value={controller}>
        <Profiler id="chip" onRender={onRender}>
          {children}
        </Profiler>
      </PlaybackContext>
    </ContentContext>
  );
  render(<ListenChip passageId={passageId} />, { wrapper });
  return { player, onRender };
}

it('plays its question and then offers it again', async () => {
  const { player } = renderChip('primer.2');
  await press('Listen');

  await act(() => player.advance(30_000));

  expect(player).toMatchObject({ positionMs: 19_400, isPlaying: false });
  expect(screen.getByRole('button', { name: 'Listen' })).toBeOnTheScreen();
});

it('stops when the next card shows', async () => {
  const { player } = renderChip('primer.2');
  await press('Listen');

  screen.rerender(<ListenChip passageId="primer.3" />);

  expect(player.isPlaying).toBe(false);
});

it('does not re-render for position updates', async () => {
  const { player, onRender } = renderChip('primer.2');
  await press('Listen');
  onRender.mockClear();

  await act(() => player.advance(5_000));

  expect(onRender).not.toHaveBeenCalled();
});

it('offers a retry after a load error', async () => {
  const { player } = renderChip('primer.2');
  player.loadError = new Error('Source error');

  await press('Listen');

  expect(screen.getByRole('button', { name: 'Couldn’t play. Try again' })).toBeOnTheScreen();
});

it('renders nothing for a passage without audio', () => {
  renderChip('first.1.1');

  expect(screen.toJSON()).toBeNull();
});
