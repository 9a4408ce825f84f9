import { type ReactNode, useEffect, useState } from 'react';

import type { Content } from '../../content/content';
import { useContent } from '../../content/content-context';
import { findPassage } from '../../content/passage-queries';
import type { LockScreenMetadata } from '../../services/audio-player';
import { useServices } from '../../services/services-context';
import { ScreenAccessoryContext } from '../../ui/screen';
import { useShowSnackbar } from '../../ui/snackbar';
import { useUserData } from '../../user-data/user-data-context';
import { MiniPlayer } from './mini-player';
import { PlaybackController } from './playback/playback-controller';
import { PlaybackPreferences } from './playback/playback-preferences';
import { PlaybackContext } from './playback-context';

const MINI_PLAYER = <MiniPlayer />;

/** Provides playback to the whole app, and the mini player to every screen. */
export function AudioProvider({ children }: { children: ReactNode }) {
  const { audioPlayer, audioRecordings } = useServices();
  const { uiState } = useUserData();
  const content = useContent();
  const showSnackbar = useShowSnackbar();
  const [controller] = useState(
    () =>
      new PlaybackController({
        player: audioPlayer,
        recordings: audioRecordings,
        preferences: new PlaybackPreferences(uiState, () => showSnackbar({ message: 'Couldn’t save your place' })),
        getLockScreenMetadata: (passageId) => getLockScreenMetadata(content, passageId),
      }),
  );
  useEffect(() => controller.connect(), [controller]);

  return (
    <PlaybackContext value={controller}>
      <ScreenAccessoryContext value={MINI_PLAYER}>{children}</ScreenAccessoryContext>
    </PlaybackContext>
  );
}

function getLockScreenMetadata({ database, getDocument }: Content, passageId: string): LockScreenMetadata {
  const passage = findPassage(database, passageId);
  if (!passage) throw new Error(`Unknown passage "${passageId}" in the audio tracks`);
  return { title: `${passage.label} · ${passage.title}`, artist: getDocument(passage.documentId).title };
}
