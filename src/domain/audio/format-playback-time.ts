/** Returns "0:08" or "12:05". */
export function formatPlaybackTime(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1_000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
