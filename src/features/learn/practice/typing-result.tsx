import { View } from 'react-native';

import type { AnswerCheck } from '../../../domain/learn/check-typed-answer';
import { formatCount } from '../../../domain/text/format-count';
import type { TextRange } from '../../../domain/text/text-range';
import { Heading, Span } from '../../../ui/text';
import { createStylesHook } from '../../../ui/theme/theme';
import { AnswerText } from '../session/answer-text';
import { Verdict } from '../session/verdict';
import { mergeWordRanges } from './merge-word-ranges';

interface TypingResultProps {
  answer: string;
  typedAnswer: string;
  check: AnswerCheck;
}

/** The answer with its missed words marked, then the typed text with its wrong words marked. */
export function TypingResult({ answer, typedAnswer, check }: TypingResultProps) {
  const styles = useStyles();
  const { missedRanges, extraRanges, wordCount, isPerfect } = check;
  if (typedAnswer.trim() === '') return <AnswerText text={answer} />;

  const score = `${wordCount - missedRanges.length} of ${formatCount(wordCount, 'word')}`;
  const extraWords = extraRanges.length > 0 ? `, ${extraRanges.length} wrong or extra` : '';
  const createMarkRenderer = (kind: 'missed' | 'extra') =>
    function renderMark(words: string, { start }: TextRange) {
      return (
        <Span key={start} testID={`${kind}-word`} style={styles[kind]}>
          {words}
        </Span>
      );
    };

  return (
    <>
      <Verdict
        isCorrect={isPerfect}
        text={isPerfect ? 'Word-perfect' : score + extraWords}
        spokenDetail={describeWords('Missed', answer, missedRanges) + describeWords('Wrong', typedAnswer, extraRanges)}
      />
      <AnswerText
        text={answer}
        markedRanges={mergeWordRanges(answer, missedRanges)}
        renderMark={createMarkRenderer('missed')}
      />
      {!isPerfect && (
        <View style={styles.typedAnswer}>
          <Heading variant="overline" color="textSecondary">
            You typed
          </Heading>
          <AnswerText
            text={typedAnswer}
            markedRanges={mergeWordRanges(typedAnswer, extraRanges)}
            renderMark={createMarkRenderer('extra')}
          />
        </View>
      )}
    </>
  );
}

function describeWords(label: string, text: string, ranges: TextRange[]): string {
  return ranges.length === 0 ? '' : ` ${label}: ${ranges.map(({ start, end }) => text.slice(start, end)).join(', ')}.`;
}

const useStyles = createStylesHook(({ colors }) => ({
  missed: { backgroundColor: colors.highlight, textDecorationLine: 'underline' },
  extra: { color: colors.deletion, backgroundColor: colors.deletionBackground, textDecorationLine: 'line-through' },
  typedAnswer: { gap: 8, paddingTop: 8 },
}));
