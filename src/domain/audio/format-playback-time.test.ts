import { formatPlaybackTime } from './format-playback-time';

it.each([
  [8_999, '0:08'],
  [725_000, '12:05'],
])('formats %d ms as "%s"', (durationMs, expected) => {
  expect(formatPlaybackTime(durationMs)).toBe(expected);
});
