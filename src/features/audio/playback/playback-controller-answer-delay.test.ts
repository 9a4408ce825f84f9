import { createTestPlayback } from '../../../../test/create-test-playback';
import { createTrackRange } from '../../../domain/audio/track-range';

it('mutes before the answer and keeps playing, so that the app is not suspended', async () => {
  const { player, controller, startPlayback } = createTestPlayback();
  await startPlayback();
  controller.setAnswerDelayEnabled(true);
  await player.advance(3_500);

  expect(player).toMatchObject({ isMuted: true, isPlaying: true });
});

it('plays the answer aloud after the recital', async () => {
  const { player, controller, startPlayback } = createTestPlayback();
  await startPlayback();
  controller.setAnswerDelayEnabled(true);
  await player.advance(9_400);

  expect(player).toMatchObject({ positionMs: 3_800, isMuted: false, isPlaying: true });
});

it('delays the next answer too', async () => {
  const { player, controller, startPlayback, getState } = createTestPlayback();
  await startPlayback();
  controller.setAnswerDelayEnabled(true);
  await player.advance(20_000);

  expect(getState().playhead).toMatchObject({ trackIndex: 1, phase: 'recital' });
});

it('delays the answer again when the question repeats', async () => {
  const { player, controller, startPlayback, getState } = createTestPlayback();
  await startPlayback();
  controller.setAnswerDelayEnabled(true);
  controller.setRepeatRange(createTrackRange(0));

  await player.advance(20_000);

  expect(getState().playhead).toMatchObject({ trackIndex: 0, phase: 'recital' });
});

it('does not shorten the recital at a faster rate', async () => {
  const { player, controller, startPlayback } = createTestPlayback();
  await startPlayback();
  controller.setAnswerDelayEnabled(true);
  controller.setRate(2);

  await player.advance(2_000);

  expect(player).toMatchObject({ isMuted: true, rate: 1 });
});

it('plays the answer when the delay is turned off during the recital', async () => {
  const { player, controller, startPlayback } = createTestPlayback();
  await startPlayback();
  controller.setAnswerDelayEnabled(true);
  await player.advance(6_000);

  controller.setAnswerDelayEnabled(false);

  expect(player).toMatchObject({ positionMs: 3_800, isMuted: false });
});
