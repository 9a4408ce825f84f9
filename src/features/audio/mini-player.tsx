import { router, useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue } from 'react';
import { View } from 'react-native';

import { useContent } from '../../content/content-context';
import { getTrack } from '../../domain/audio/playhead';
import { DocumentCover } from '../../ui/document-cover';
import { IconButton } from '../../ui/icon-button';
import { getPlayerHref } from '../../ui/navigation/hrefs';
import { Text } from '../../ui/text';
import { useIsWideLayout } from '../../ui/theme/layout';
import { createStylesHook } from '../../ui/theme/theme';
import { FONTS } from '../../ui/theme/typography';
import { useIsShortWindow } from '../../ui/theme/use-is-short-window';
import { Touchable } from '../../ui/touchable';
import { usePlayback, usePlaybackController, usePlayingPassage } from './playback-context';
import { usePlayToggle } from './use-play-toggle';

const MAX_FONT_SCALE = 1.3;

/** The bar that every screen shows while a catechism is open in the player. */
export function MiniPlayer() {
  const documentId = usePlayback((state) => (state.mode === 'continuous' ? state.documentId : null));
  // Starting playback opens the player, which is drawn before the bars of the screens beneath it.
  const deferredDocumentId = useDeferredValue(documentId);
  return documentId && deferredDocumentId && <MiniPlayerBar documentId={documentId} />;
}

function MiniPlayerBar({ documentId }: { documentId: string }) {
  const styles = useStyles();
  const controller = usePlaybackController();
  const document = useContent().getDocument(documentId);
  const passage = usePlayingPassage();
  const hasFailed = usePlayback(({ status }) => status === 'failed');
  const playToggle = usePlayToggle();
  const isShortWindow = useIsShortWindow();
  // A card would straddle the columns of a wide layout, and its margins would cost a short window a line of text.
  const isDocked = useIsWideLayout() || isShortWindow;
  const title = passage?.title ?? document.name;
  const caption = hasFailed ? 'Couldn’t play the audio' : `${passage?.label} · ${document.name}`;

  return (
    <View style={[styles.bar, isDocked ? styles.dockedBar : styles.cardBar]}>
      <Touchable
        aria-label={`Open the player: ${caption}, ${title}`}
        onPress={() => router.push(getPlayerHref(documentId))}
        style={[styles.summary, isShortWindow && styles.compactSummary]}
      >
        <DocumentCover document={document} width={30} />
        <View style={styles.texts}>
          <Text numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.title}>
            {title}
          </Text>
          <Text
            variant="caption"
            color={hasFailed ? 'primary' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {caption}
          </Text>
        </View>
      </Touchable>
      <IconButton {...playToggle} isActive />
      <IconButton icon={X} label="Close the player" onPress={() => controller.close()} />
      <ProgressLine edge={isDocked ? 'top' : 'bottom'} />
    </View>
  );
}

function ProgressLine({ edge }: { edge: 'top' | 'bottom' }) {
  // Every screen in the stack mounts a mini player. Only the focused one follows the position.
  const isFocused = useIsFocused();
  const percentage = usePlayback(({ playhead }) =>
    isFocused && playhead ? Math.round((100 * playhead.offsetMs) / getTrack(playhead).durationMs) : 0,
  );
  return <View style={[useStyles().progress, { [edge]: 0, width: `${percentage}%` }]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', borderColor: colors.border },
  dockedBar: { paddingHorizontal: 8, borderTopWidth: 1 },
  cardBar: {
    overflow: 'hidden',
    margin: 8,
    marginTop: 4,
    paddingRight: 4,
    borderRadius: 14,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: 12, paddingVertical: 8 },
  compactSummary: { paddingVertical: 4 },
  texts: { flex: 1 },
  title: { fontFamily: FONTS.serifBold },
  progress: { position: 'absolute', left: 0, height: 2, backgroundColor: colors.primary },
}));
