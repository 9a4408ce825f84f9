import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { isExistingReference, listVerses } from '../../content/scripture-queries';
import { createVerseTarget } from '../../domain/saved-items/target';
import { formatVersesText } from '../../domain/scripture/format-verses-text';
import {
  formatReference,
  formatReferenceId,
  isWholeChapter,
  parseReferenceId,
  type ScriptureReference,
} from '../../domain/scripture/reference';
import { IconButton } from '../../ui/icon-button';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Heading } from '../../ui/text';
import { SCREEN_COLUMN } from '../../ui/theme/layout';
import { useIsShortWindow } from '../../ui/theme/use-is-short-window';
import { useSettings } from '../../user-data/user-data-context';
import { useShareText } from '../common';
import { BookmarkButton, NoteButton } from '../saved-items';
import { ChapterFooter } from './chapter-footer';
import { TranslationToggle } from './translation-toggle';
import { VerseDetailList } from './verse-detail-list';

export function VerseDetailScreen() {
  const { referenceId, highlight = '' } = useLocalSearchParams<{ referenceId: string; highlight?: string }>();
  const { database } = useContent();
  const reference = useMemo(() => parseReferenceId(referenceId), [referenceId]);
  if (!reference || !isExistingReference(database, reference)) return <NotFoundScreen />;
  return <VerseDetailView reference={reference} highlightedReference={parseReferenceId(highlight)} />;
}

interface VerseDetailViewProps {
  reference: ScriptureReference;
  highlightedReference: ScriptureReference | undefined;
}

function VerseDetailView({ reference, highlightedReference }: VerseDetailViewProps) {
  const { database } = useContent();
  const { translation } = useSettings();
  const isShortWindow = useIsShortWindow();
  const shareText = useShareText();
  const verses = useMemo(() => listVerses(database, reference), [database, reference]);
  const target = createVerseTarget(reference);

  function shareVerses() {
    void shareText(formatVersesText(reference, verses, translation));
  }

  const actions = (
    <>
      {isShortWindow && <TranslationToggle />}
      <BookmarkButton target={target} />
      <NoteButton target={target} />
      <IconButton icon={Share} label="Share" onPress={shareVerses} />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader title={isShortWindow ? formatReference(reference) : undefined} actions={actions} />}
      footer={isWholeChapter(reference) && <ChapterFooter reference={reference} />}
      isFooterRaised={isWholeChapter(reference)}
    >
      {!isShortWindow && (
        <View style={[SCREEN_COLUMN, styles.titleRow]}>
          <Heading level={1} variant="headline" maxFontSizeMultiplier={1.3} style={styles.title}>
            {formatReference(reference)}
          </Heading>
          <TranslationToggle />
        </View>
      )}
      <VerseDetailList
        key={formatReferenceId(reference)}
        reference={reference}
        verses={verses}
        highlightedReference={highlightedReference}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12, paddingBottom: 12 },
  title: { flexGrow: 1, flexShrink: 1 },
});
