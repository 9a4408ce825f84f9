import { createTestPlayback } from '../../../../test/create-test-playback';

it('resumes where playback was paused', async () => {
  const { player, controller, uiState, startPlayback } = createTestPlayback();
  await startPlayback();
  await player.advance(12_300);
  controller.pause();

  const secondLaunch = createTestPlayback(uiState);
  await secondLaunch.startPlayback();

  expect(secondLaunch.player.positionMs).toBe(12_300);
});

it('resumes at the current question when the app was terminated during playback', async () => {
  const { player, uiState, startPlayback } = createTestPlayback();
  await startPlayback();
  await player.advance(12_300);

  const secondLaunch = createTestPlayback(uiState);
  await secondLaunch.startPlayback();

  expect(secondLaunch.player.positionMs).toBe(10_000);
});

it('starts a finished catechism again', async () => {
  const { player, uiState, startPlayback } = createTestPlayback();
  await startPlayback();
  await player.advance(40_000);

  const secondLaunch = createTestPlayback(uiState);
  await secondLaunch.startPlayback();

  expect(secondLaunch.player.positionMs).toBe(0);
});

it('keeps the rate', async () => {
  const { controller, uiState } = createTestPlayback();
  controller.setRate(1.5);

  const secondLaunch = createTestPlayback(uiState);
  await secondLaunch.startPlayback();

  expect(secondLaunch.player.rate).toBe(1.5);
});
