import { StyleSheet, View } from 'react-native';

import type { SearchOutcome } from '../../content/search/search-library';
import { MAX_RESULT_COUNT } from '../../domain/search/rank-passages';
import { MAX_QUERY_LENGTH } from '../../domain/search/search-query';
import { formatCount } from '../../domain/text/format-count';
import { Notice } from '../../ui/notice';
import { Span, Text } from '../../ui/text';
import { SCREEN_COLUMN } from '../../ui/theme/layout';
import { FONTS } from '../../ui/theme/typography';
import { useAnnounceChanges } from '../../ui/use-announce-changes';
import { ShortcutCard } from './shortcut-card';
import { useOpenResult } from './use-open-result';

interface ResultsHeaderProps {
  outcome: SearchOutcome;
  /** Whether only one document was searched. */
  isFiltered: boolean;
}

/** What precedes the passages: the shortcuts, and how the text was understood. */
export function ResultsHeader({ outcome, isFiltered }: ResultsHeaderProps) {
  const openResult = useOpenResult(outcome);
  const { typedText, kind, shortcuts, problems, correctedText, relaxedText, passageIds } = outcome;
  const isUncitedVerse = kind === 'verses' && shortcuts.length > 0 && passageIds.length === 0;
  const summary = isUncitedVerse
    ? `Not cited in ${isFiltered ? 'this document' : 'these documents'}`
    : formatResultCount(outcome);
  useAnnounceChanges(problems[0] ?? summary);
  return (
    <View style={[SCREEN_COLUMN, styles.header]}>
      {shortcuts.map((shortcut, index) => (
        <ShortcutCard key={index} shortcut={shortcut} onOpen={openResult} />
      ))}
      <View style={styles.status}>
        {problems.map((problem) => (
          <Notice
            key={problem}
            isWarning
            title={kind === 'verses' ? 'No such verse' : 'No such passage'}
            message={problem}
          />
        ))}
        {typedText.length > MAX_QUERY_LENGTH && (
          <Text color="textSecondary">Only the first {MAX_QUERY_LENGTH} characters were searched.</Text>
        )}
        {relaxedText !== null && passageIds.length > 0 && (
          <Text color="textSecondary">No passage has that exact phrase. Showing results for its words.</Text>
        )}
        {correctedText !== null && passageIds.length > 0 && (
          <Text color="textSecondary">
            Showing results for <Span style={styles.correction}>{correctedText}</Span>
          </Text>
        )}
        {(passageIds.length > 0 || isUncitedVerse) && (
          <Text variant="caption" color="textSecondary">
            {summary}
          </Text>
        )}
      </View>
    </View>
  );
}

function formatResultCount({ kind, passageIds }: SearchOutcome): string {
  const passageCount = formatCount(passageIds.length, 'passage');
  const isCapped = kind !== 'citation' && passageIds.length === MAX_RESULT_COUNT;
  if (kind === 'verses') return `Cited in ${isCapped ? 'at least ' : ''}${passageCount}`;
  return isCapped ? `The best ${passageCount}` : passageCount;
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingTop: 8 },
  status: { gap: 6, paddingTop: 2 },
  correction: { fontFamily: FONTS.sansBold },
});
