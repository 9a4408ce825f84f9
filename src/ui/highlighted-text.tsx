import { splitMarkedRanges, type TextRange } from '../domain/text/text-range';
import { Span } from './text';
import { createStylesHook } from './theme/theme';

/** Renders `text` inside a `Text`, with a highlight behind each of `ranges`. */
export function HighlightedText({ text, ranges }: { text: string; ranges: TextRange[] }) {
  const styles = useStyles();
  return splitMarkedRanges({ start: 0, end: text.length }, ranges).map((segment) => {
    const segmentText = text.slice(segment.start, segment.end);
    if (!segment.isMarked) return segmentText;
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
