import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import List from 'lucide-react-native/icons/list';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContent } from '../../content/content-context';
import type { LibraryDocument } from '../../domain/library/document';
import { IconButton } from '../../ui/icon-button';
import { MessageView } from '../../ui/message-view';
import { goBack } from '../../ui/navigation/go-back';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { HeaderTitle, ScreenHeader } from '../../ui/screen-header';
import { READING_COLUMN } from '../../ui/theme/layout';
import { useIsLandscapePhone } from '../../ui/theme/use-is-landscape-phone';
import { LargeTypeProvider } from '../common';
import { isDocumentOpen } from './playback/playback-state';
import { usePlayback, usePlaybackController, usePlayingPassage } from './playback-context';
import { PlaybackOptions } from './playback-options';
import { QuestionPickerSheet } from './question-picker-sheet';
import { Scrubber } from './scrubber';
import { SpokenText } from './spoken-text';
import { TransportControls } from './transport-controls';

export function PlayerScreen() {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const document = useContent().findDocument(documentId);
  return document?.hasAudio ? <PlayerView document={document} /> : <NotFoundScreen />;
}

function PlayerView({ document }: { document: LibraryDocument }) {
  const controller = usePlaybackController();
  const playingPassage = usePlayingPassage();
  const hasFailed = usePlayback(({ status }) => status === 'failed');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isSideBySide = useIsLandscapePhone();
  const passage = !hasFailed && playingPassage?.documentId === document.id ? playingPassage : undefined;

  // A link opens the screen without starting playback.
  useFocusEffect(
    useCallback(() => {
      if (isDocumentOpen(controller.store.getState(), document.id)) return;
      controller.start({ documentId: document.id, startsPaused: true });
    }, [controller, document.id]),
  );

  return (
    <Screen
      isAccessoryHidden
      header={
        <ScreenHeader
          leading={<IconButton icon={ChevronDown} label="Minimize the player" onPress={goBack} />}
          title={
            <View style={styles.title}>
              <HeaderTitle title={document.name} />
            </View>
          }
          actions={
            <IconButton
              icon={List}
              label="Choose a question"
              disabled={!passage}
              onPress={() => setIsPickerOpen(true)}
            />
          }
        />
      }
    >
      {passage && (
        <View style={[styles.body, isSideBySide && styles.sideBySideBody]}>
          <LargeTypeProvider>
            <SpokenText key={passage.id} document={document} passage={passage} />
          </LargeTypeProvider>
          <View style={[READING_COLUMN, styles.controls, isSideBySide && styles.sideControls]}>
            <Scrubber />
            <TransportControls />
            <PlaybackOptions />
          </View>
        </View>
      )}
      {hasFailed && (
        <MessageView
          icon={VolumeX}
          title="Couldn’t play the audio"
          message="Your place is saved. If you are on a call, try again when it ends."
          action={{ label: 'Try again', onPress: () => controller.play() }}
        />
      )}
      {passage && isPickerOpen && <QuestionPickerSheet onClose={() => setIsPickerOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { alignItems: 'center' },
  body: { flex: 1 },
  sideBySideBody: { flexDirection: 'row' },
  controls: { gap: 8, paddingBottom: 12 },
  sideControls: { width: '50%', minWidth: 300, maxWidth: 360 },
});
