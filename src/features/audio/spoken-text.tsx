import { useMemo } from 'react';
import { type LayoutChangeEvent, ScrollView } from 'react-native';

import { containsClause, type FieldRange, findClauseIndex, listSpokenClauses } from '../../domain/audio/audio-track';
import { getTrack } from '../../domain/audio/playhead';
import type { LibraryDocument } from '../../domain/library/document';
import type { Passage } from '../../domain/library/passage';
import { getParagraphRanges } from '../../domain/text/text-range';
import { Heading, Span, Text } from '../../ui/text';
import { READING_COLUMN } from '../../ui/theme/layout';
import { createStylesHook } from '../../ui/theme/theme';
import { useQuestionTopPadding } from '../common';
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
  const { scrollViewProps, recordParagraphLayout } = useClauseScroll(clause);
  const topPadding = useQuestionTopPadding();
  const title = passage.title ?? '';

  const createParagraphProps = (text: string, paragraph: FieldRange) => ({
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => recordParagraphLayout(paragraph, nativeEvent.layout),
    children: <ClauseSpans text={text} paragraph={paragraph} clause={clause} />,
  });

  return (
    <ScrollView
      {...scrollViewProps}
      tabIndex={0}
      contentContainerStyle={[READING_COLUMN, styles.column, { paddingTop: topPadding }]}
    >
      <Text variant="overline" color="primary" style={styles.overline}>
        {`${passage.longLabel} of ${document.passageCount}`}
      </Text>
      <Heading
        variant="passageTitle"
        {...createParagraphProps(title, { field: 'title', start: 0, end: title.length })}
      />
      {isAnswerHidden ? (
        <RecitalCard />
      ) : (
        getParagraphRanges(passage.body).map((range) => (
          <Text
            key={range.start}
            variant="passage"
            color="textSecondary"
            {...createParagraphProps(passage.body, { ...range, field: 'body' })}
          />
        ))
      )}
    </ScrollView>
  );
}

/** One paragraph of `text`, with `clause` highlighted if it lies inside. */
function ClauseSpans({ text, paragraph, clause }: { text: string; paragraph: FieldRange; clause?: FieldRange }) {
  const styles = useStyles();
  if (!clause || !containsClause(paragraph, clause)) return text.slice(paragraph.start, paragraph.end);
  return (
    <>
      {text.slice(paragraph.start, clause.start)}
      <Span testID="spoken-clause" style={styles.spokenClause}>
        {text.slice(clause.start, clause.end)}
      </Span>
      {text.slice(clause.end, paragraph.end)}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  column: { gap: 16, paddingBottom: 24 },
  overline: { marginBottom: -6 },
  spokenClause: { color: colors.text, backgroundColor: colors.highlight },
}));
