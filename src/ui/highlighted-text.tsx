import { containsRange, splitRange, type TextRange } from '../domain/text/text-range';
import { Span } from './text';
import { createStylesHook } from './theme/theme';

/** Renders `text` inside a `Text`, with a highlight behind each of `ranges`. */
export function HighlightedText({ text, ranges }: { text: string; ranges: TextRange[] }) {
  const styles = useStyles();
  const offsets = ranges.flatMap(({ start, end }) => [start, end]);
  return splitRange({ start: 0, end: text.length }, offsets).map((segment) => {
    const segmentText = text.slice(segment.start, segment.end);
    if (!ranges.some((range) => containsRange(range, segment))) return segmentText;
    return (
      <Span key={segment.start} testID="highlight" style={styles.highlight}>
        {segmentText}
      </Span>
    );
  });
}

const useStyles = createStylesHook(({ colors }) => ({
  highlight: { backgroundColor: colors.highlight, color: colors.text },
}));
