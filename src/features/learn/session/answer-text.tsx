import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getParagraphRanges, splitMarkedRanges, type TextRange } from '../../../domain/text/text-range';
import { Text } from '../../../ui/text';

interface AnswerTextProps {
  text: string;
  /** Ranges that do not overlap or cross a line feed, such as words. */
  markedRanges?: TextRange[];
  renderMark?: (markedText: string, range: TextRange) => ReactNode;
  /** Widens the letter spacing, for a run of single letters. */
  isSpaced?: boolean;
}

/** The paragraphs of an answer, or of a cue made from one. */
export function AnswerText({ text, markedRanges = [], renderMark, isSpaced }: AnswerTextProps) {
  return (
    <View style={styles.paragraphs}>
      {getParagraphRanges(text).map((paragraph) => (
        <Text key={paragraph.start} variant="passage" style={isSpaced && styles.spaced}>
          {splitMarkedRanges(paragraph, markedRanges).map((segment) => {
            const segmentText = text.slice(segment.start, segment.end);
            return renderMark && segment.isMarked ? renderMark(segmentText, segment) : segmentText;
          })}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: 12 },
  spaced: { letterSpacing: 1.5 },
});
