import { createTestPlayback } from '../../../../test/create-test-playback';
import { createTrackRange } from '../../../domain/audio/track-range';

it('returns to the start of the range before the next question is heard', async () => {
  const { player, controller, startPlayback } = createTestPlayback();
  await startPlayback();
  controller.setRepeatRange(createTrackRange(0, 1));

  await player.advance(19_400);

  expect(player).toMatchObject({ positionMs: 0, isPlaying: true });
});

it('moves into a range that is set elsewhere', async () => {
  const { player, controller, startPlayback } = createTestPlayback();
  await startPlayback();

  controller.setRepeatRange(createTrackRange(1, 2));

  expect(player.positionMs).toBe(10_000);
});

it('repeats the last question after the file has ended', async () => {
  const { player, controller, startPlayback } = createTestPlayback();
  await startPlayback({ passageId: 'primer.3' });
  controller.setRepeatRange(createTrackRange(2));
  await player.advance(1_000);

  player.report({ positionMs: 30_000, isPlaying: false, hasEnded: true });
  await player.advance(0);

  expect(player).toMatchObject({ positionMs: 20_000, isPlaying: true });
});
