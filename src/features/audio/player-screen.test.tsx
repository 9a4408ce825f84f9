import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/create-test-services';
import type { FakeAudioPlayer } from '../../../test/fakes/fake-audio-player';
import { flushUpdates, press, renderApp } from '../../../test/render-app';

// Each track lasts 10 s, with its answer's clauses at 4 s and 7 s.
let player: FakeAudioPlayer;

const advancePlayback = (durationMs: number) => act(() => player.advance(durationMs));

async function openScreen(url: string, services = createTestServices()) {
  player = services.audioPlayer;
  return renderApp(url, { services });
}

async function startPlayer() {
  await openScreen('/listen/catechism');
  await press('Play');
}

describe('opening the player', () => {
  it('plays from the Document screen', async () => {
    await openScreen('/document/catechism');

    await press(/^Play /);

    expect(screen.getByText(/Question 1 of 12$/)).toBeOnTheScreen();
    expect(player.isPlaying).toBe(true);
  });

  it('names the Lord’s Day of a weekly catechism’s question', async () => {
    await openScreen('/document/catechism');

    await press(/^Play /);

    expect(screen.getByText('Lord’s Day 1 · Question 1 of 12')).toBeOnTheScreen();
  });

  it('plays the Reader’s question', async () => {
    await openScreen('/passage/catechism.3');

    await press('Listen');

    expect(player.metadata).toEqual({ title: 'Q. 3 · Where do we learn of God?', artist: 'Sample Catechism' });
  });

  it('is not offered for a document without audio', async () => {
    await openScreen('/passage/first.1.1');

    expect(screen.getByRole('button', { name: 'Font size and theme' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Listen' })).toBeNull();
  });

  it('does not play when a link opens it', async () => {
    await openScreen('/listen/catechism');

    expect(screen.getByText(/Question 1 of 12$/)).toBeOnTheScreen();
    expect(player.isPlaying).toBe(false);
  });

  it('shows "Not found" for a document without audio', async () => {
    await openScreen('/listen/creed');

    expect(screen.getByText('Not found')).toBeOnTheScreen();
  });
});

describe('during playback', () => {
  beforeEach(startPlayer);

  it('shows the next question when a track ends', async () => {
    await advancePlayback(10_500);

    expect(screen.getByText(/Question 2 of 12$/)).toBeOnTheScreen();
  });

  it('highlights the spoken clause', async () => {
    await advancePlayback(7_500);

    expect(screen.getByTestId('spoken-clause')).toHaveTextContent('and he called all his work good.');
  });

  it('skips 15 seconds into the next question', async () => {
    await press('Forward 15 seconds');

    expect(player.positionMs).toBe(15_000);
  });

  it('skips back 15 seconds into an earlier question', async () => {
    await advancePlayback(22_000);

    await press('Back 15 seconds');

    expect(player.positionMs).toBe(7_000);
  });

  it('goes to the next question', async () => {
    await press('Next question');

    expect(player.positionMs).toBe(10_000);
  });

  it('lets a screen reader adjust the position', async () => {
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await flushUpdates();

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:05 of 0:10' });
  });

  it('goes to a question from the picker', async () => {
    await press('Choose a question');
    await press('Question 9');

    expect(screen.getByText(/Question 9 of 12$/)).toBeOnTheScreen();
  });

  it('changes the speed', async () => {
    await press(/^Speed/);
    await press('1.5×', 'radio');

    expect(player.rate).toBe(1.5);
  });

  it('repeats a range whose ends are chosen in either order', async () => {
    await press('Repeat, off');
    await press('A range', 'radio');
    await press('Question 5');
    await press('Question 3');

    expect(screen.getByRole('button', { name: 'Repeat, Q. 3–5' })).toBeOnTheScreen();
  });

  it('hides the answer while the user recites', async () => {
    await press('Pause to answer', 'switch');
    await advancePlayback(4_400);

    expect(screen.getByText('The answer plays in 5 seconds.')).toBeOnTheScreen();
    expect(screen.queryByText(/God made the heavens/)).toBeNull();
  });

  it('ends the recital on request', async () => {
    await press('Pause to answer', 'switch');
    await advancePlayback(4_400);

    await press('Hear the answer now');

    expect(screen.getByText(/God made the heavens/)).toBeOnTheScreen();
  });
});

describe('the mini player', () => {
  beforeEach(async () => {
    await startPlayer();
    await press('Minimize the player');
  });

  it('follows playback on another screen', async () => {
    await advancePlayback(10_500);

    expect(screen.getByText('Does God still care for what he made?')).toBeOnTheScreen();
  });

  it('opens the player without interrupting it', async () => {
    await advancePlayback(2_000);

    await press(/^Open the player/);

    expect(screen.getByText(/Question 1 of 12$/)).toBeOnTheScreen();
    expect(player).toMatchObject({ positionMs: 2_000, isPlaying: true });
  });

  it('stops and disappears when it is closed', async () => {
    await press('Close the player');

    expect(screen.queryByRole('button', { name: /^Open the player/ })).toBeNull();
    expect(player.isPlaying).toBe(false);
  });

  it('shows a playback error', () => {
    act(() => player.report({ hasFailed: true }));

    expect(screen.getByText('Couldn’t play the audio')).toBeOnTheScreen();
  });
});

it('plays on a retry after a load error', async () => {
  const services = createTestServices();
  services.audioPlayer.loadError = new Error('Source error');
  await openScreen('/listen/catechism', services);
  player.loadError = undefined;

  await press('Try again');

  expect(player.isPlaying).toBe(true);
});
