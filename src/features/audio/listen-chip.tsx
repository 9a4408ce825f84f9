import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect, useMemo } from 'react';

import { useContent } from '../../content/content-context';
import { findPassage } from '../../content/passage-queries';
import { Chip } from '../../ui/chip';
import type { PlaybackState } from './playback/playback-state';
import { usePlayback, usePlaybackController } from './playback-context';

/** Plays one question, and stops when it ends or the chip goes. It renders nothing for a passage without audio. */
export function ListenChip({ passageId }: { passageId: string }) {
  const controller = usePlaybackController();
  const { database, findDocument } = useContent();
  const documentId = useMemo(() => findPassage(database, passageId)?.documentId, [database, passageId]);
  const status = usePlayback(getSingleQuestionStatus);

  useEffect(
    () => () => {
      if (getSingleQuestionStatus(controller.store.getState())) controller.close();
    },
    [controller, passageId],
  );

  if (!documentId || !findDocument(documentId)?.hasAudio) return null;
  const play = () => controller.start({ documentId, passageId, mode: 'single' });
  if (status === 'failed') return <Chip icon={RefreshCw} label="Couldn’t play. Try again" onPress={play} />;
  if (status === 'loading' || status === 'playing') {
    return <Chip icon={Square} label="Stop" isSelected onPress={() => controller.close()} />;
  }
  return <Chip icon={Volume2} label="Listen" onPress={play} />;
}

function getSingleQuestionStatus({ mode, status }: PlaybackState) {
  return mode === 'single' ? status : null;
}
