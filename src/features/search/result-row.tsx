import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { findPassage } from '../../content/passage-queries';
import { type SearchOutcome } from '../../content/search/search-library';
import { createSnippet } from '../../domain/search/create-snippet';
import { findMatches } from '../../domain/search/find-matches';
import { truncateQuery } from '../../domain/search/search-query';
import { DocumentMark } from '../../ui/document-cover';
import { EditorialHeading } from '../../ui/editorial-heading';
import { HighlightedText } from '../../ui/highlighted-text';
import { ListRow } from '../../ui/list-row';
import { getPassageHref } from '../../ui/navigation/hrefs';
import { Text } from '../../ui/text';
import { SCREEN_COLUMN, useIsWideLayout } from '../../ui/theme/layout';
import { RejectionLabel } from '../../ui/warning-label';
import { useOpenResult } from './use-open-result';

const SNIPPET_LENGTHS = { narrow: 80, wide: 160 };

interface ResultRowProps {
  passageId: string;
  outcome: SearchOutcome;
}

/** Reads its own passage, so that a keystroke loads and highlights only the visible results. */
export const ResultRow = memo(function ResultRow({ passageId, outcome }: ResultRowProps) {
  const { kind, typedText, relaxedText, matchPattern } = outcome;
  const openResult = useOpenResult(outcome);
  const { database, getDocument } = useContent();
  const passage = useMemo(() => findPassage(database, passageId), [database, passageId]);
  const snippetLength = SNIPPET_LENGTHS[useIsWideLayout() ? 'wide' : 'narrow'];
  if (!passage) return null;

  const document = getDocument(passage.documentId);
  const title = passage.title ?? passage.sectionTitle;
  const readerOptions = kind === 'words' ? { query: relaxedText ?? truncateQuery(typedText) } : {};
  const highlightMatches = (text: string) => <HighlightedText text={text} ranges={findMatches(text, matchPattern)} />;
  return (
    <View style={SCREEN_COLUMN}>
      <ListRow
        testID="search-result"
        trailing={null}
        onPress={() => openResult(getPassageHref(passageId, readerOptions))}
      >
        <View style={styles.source}>
          <DocumentMark document={document} />
          <Text variant="overline" color="textSecondary" style={styles.citation}>
            {passage.label === '' ? document.name : `${document.name} · ${passage.label}`}
          </Text>
        </View>
        {passage.isRejection && <RejectionLabel />}
        {title !== null && (
          <Text variant="title" numberOfLines={passage.title === null ? 1 : 3}>
            {highlightMatches(title)}
          </Text>
        )}
        {passage.editorialHeading !== null && (
          <EditorialHeading color="textSecondary">{highlightMatches(passage.editorialHeading)}</EditorialHeading>
        )}
        <Text variant="excerpt" color="textSecondary">
          <HighlightedText {...createSnippet(passage.body, matchPattern, snippetLength)} />
        </Text>
      </ListRow>
    </View>
  );
});

const styles = StyleSheet.create({
  source: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingBottom: 2 },
  citation: { flexShrink: 1 },
});
