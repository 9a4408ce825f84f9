import { router } from 'expo-router';
import Headphones from 'lucide-react-native/icons/headphones';
import Play from 'lucide-react-native/icons/play';
import type { StyleProp, ViewStyle } from 'react-native';

import { getTrack } from '../../domain/audio/playhead';
import type { LibraryDocument } from '../../domain/library/document';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { getPlayerHref } from '../../ui/navigation/hrefs';
import { isDocumentOpen } from './playback/playback-state';
import { usePlaybackController } from './playback-context';

/** Plays a catechism from where the user left it. It renders nothing for a document without audio. */
export function PlayButton({ document, style }: { document: LibraryDocument; style?: StyleProp<ViewStyle> }) {
  const openPlayer = useOpenPlayer(document.id);
  if (!document.hasAudio) return null;
  return (
    <Button
      variant="tonal"
      icon={Play}
      label="Play"
      aria-label={`Play ${document.name}`}
      onPress={() => openPlayer()}
      style={style}
    />
  );
}

/** Plays a catechism from one question onward. It renders nothing for a document without audio. */
export function ListenButton({ document, passageId }: { document: LibraryDocument; passageId: string }) {
  const openPlayer = useOpenPlayer(document.id);
  return document.hasAudio && <IconButton icon={Headphones} label="Listen" onPress={() => openPlayer(passageId)} />;
}

/** Returns a function that plays and shows the player. It does not restart what is already at the playhead. */
function useOpenPlayer(documentId: string): (passageId?: string) => void {
  const controller = usePlaybackController();
  return (passageId) => {
    const state = controller.store.getState();
    const isAtPassage = !passageId || (state.playhead && getTrack(state.playhead).passageId === passageId);
    if (isDocumentOpen(state, documentId) && isAtPassage) controller.play();
    else controller.start({ documentId, passageId });
    router.push(getPlayerHref(documentId));
  };
}
