import { useMemo } from 'react';
import { ScrollView, View } from 'react-native';

import { findClauseIndex, listSpokenClauses, type SpokenClause } from '../../domain/audio/audio-track';
import { getTrack } from '../../domain/audio/playhead';
import type { LibraryDocument } from '../../domain/library/document';
import type { Passage } from '../../domain/library/passage';
import { containsRange, getParagraphRanges, type TextRange } from '../../domain/text/text-range';
import { Heading, Span, Text } from '../../ui/text';
import { READING_COLUMN } from '../../ui/theme/layout';
import { createStylesHook } from '../../ui/theme/theme';
import { usePlayback } from './playback-context';
import { RecitalCard } from './recital-card';
import { useClauseScroll } from './use-clause-scroll';

/** The question and its answer, with the spoken clause highlighted and kept in view. */
export function SpokenText({ document, passage }: { document: LibraryDocument; passage: Passage }) {
  const styles = useStyles();
  const clauses = useMemo(() => listSpokenClauses(passage), [passage]);
  const clauseIndex = usePlayback(({ playhead }) =>
    playhead && playhead.phase !== 'recital' ? findClauseIndex(getTrack(playhead), playhead.offsetMs) : -1,
  );
  const isAnswerHidden = usePlayback(({ playhead }) => playhead?.isAnswerDelayEnabled && playhead.phase !== 'answer');
  const clause = clauses[clauseIndex];
  const answerClause = clause?.field === 'body' ? clause : undefined;
  const { scrollViewProps, recordParagraphLayout } = useClauseScroll(answerClause);
  const title = passage.title ?? '';

  return (
    <ScrollView {...scrollViewProps} tabIndex={0} contentContainerStyle={[READING_COLUMN, styles.column]}>
      <View style={styles.question}>
        <Text variant="overline" color="primary">
          {`Question ${passage.number} of ${document.passageCount}`}
        </Text>
        <Heading variant="passageTitle">
          <ClauseSpans
            text={title}
            range={{ start: 0, end: title.length }}
            clause={answerClause ? undefined : clause}
          />
        </Heading>
      </View>
      {isAnswerHidden ? (
        <RecitalCard />
      ) : (
        getParagraphRanges(passage.body).map((range) => (
          <Text
            key={range.start}
            variant="passage"
            color="textSecondary"
            onLayout={({ nativeEvent }) => recordParagraphLayout(range, nativeEvent.layout)}
          >
            <ClauseSpans text={passage.body} range={range} clause={answerClause} />
          </Text>
        ))
      )}
    </ScrollView>
  );
}

/** The `range` of `text`, with `clause` highlighted if it lies inside. */
function ClauseSpans({ text, range, clause }: { text: string; range: TextRange; clause?: SpokenClause }) {
  const styles = useStyles();
  if (!clause || !containsRange(range, clause)) return text.slice(range.start, range.end);
  return (
    <>
      {text.slice(range.start, clause.start)}
      <Span testID="spoken-clause" style={styles.spokenClause}>
        {text.slice(clause.start, clause.end)}
      </Span>
      {text.slice(clause.end, range.end)}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  column: { gap: 14, paddingTop: 20, paddingBottom: 24 },
  question: { gap: 10, marginBottom: 4 },
  spokenClause: { color: colors.text, backgroundColor: colors.highlight },
}));
