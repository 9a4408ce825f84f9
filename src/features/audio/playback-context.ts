import { useMemo, useSyncExternalStore } from 'react';

import { useContent } from '../../content/content-context';
import { findPassage } from '../../content/passage-queries';
import { getTrack } from '../../domain/audio/playhead';
import type { Passage } from '../../domain/library/passage';
import { createRequiredContext } from '../../services/create-required-context';
import type { PlaybackController } from './playback/playback-controller';
import type { PlaybackState } from './playback/playback-state';

export const [PlaybackContext, usePlaybackController] = createRequiredContext<PlaybackController>('PlaybackContext');

/** Re-renders only when the selected value changes, so `select` must not create an object. */
export function usePlayback<Value>(select: (state: PlaybackState) => Value): Value {
  const { store } = usePlaybackController();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}

/** Returns the question at the playhead. */
export function usePlayingPassage(): Passage | undefined {
  const { database } = useContent();
  const passageId = usePlayback(({ playhead }) => playhead && getTrack(playhead).passageId);
  return useMemo(() => (passageId ? findPassage(database, passageId) : undefined), [database, passageId]);
}
