import BookOpen from 'lucide-react-native/icons/book-open';
import { StyleSheet, View } from 'react-native';

import type { TargetDescription } from '../../content/describe-targets';
import { findFilterMatches, type TextFilter } from '../../domain/saved-items/text-filter';
import { bindNumbers } from '../../domain/text/bind-numbers';
import { DocumentMark } from '../../ui/document-cover';
import { HighlightedText } from '../../ui/highlighted-text';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { RejectionLabel } from '../../ui/warning-label';

interface TargetSummaryProps {
  description: TargetDescription;
  /** The lines that the title and the excerpt share. With 1, only the first of them that exists is shown. */
  lineCount: 1 | 2 | 3;
  /** Shown at the end of the citation's line. */
  caption?: string;
  isDimmed?: boolean;
  filter?: TextFilter;
}

/** A target's citation, title and opening words. */
export function TargetSummary({ description, lineCount, caption, isDimmed, filter = [] }: TargetSummaryProps) {
  const { citation, title, excerpt, document, isRejection } = description;
  const excerptLineCount = title ? lineCount - 1 : lineCount;
  // A single line is only the context of a note, and must not compete with the note's own text.
  const isExcerptSecondary = Boolean(title) || isDimmed || lineCount === 1;
  return (
    <View style={styles.summary}>
      <View style={styles.header}>
        {document ? <DocumentMark document={document} /> : <Icon icon={BookOpen} size={14} color="textSecondary" />}
        <Text variant="overline" color="textSecondary" style={styles.citation}>
          <FilterMatches text={bindNumbers(citation)} filter={filter} />
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {caption}
          </Text>
        )}
      </View>
      {isRejection && <RejectionLabel />}
      {title && (
        <Text variant="title" color={isDimmed ? 'textSecondary' : 'text'} numberOfLines={Math.min(lineCount, 2)}>
          <FilterMatches text={title} filter={filter} />
        </Text>
      )}
      {excerpt === null && <Text color="textSecondary">Not in this library</Text>}
      {excerpt !== null && excerptLineCount > 0 && (
        <Text variant="excerpt" color={isExcerptSecondary ? 'textSecondary' : 'text'} numberOfLines={excerptLineCount}>
          <FilterMatches text={excerpt} filter={filter} />
        </Text>
      )}
    </View>
  );
}

export function FilterMatches({ text, filter }: { text: string; filter: TextFilter }) {
  return <HighlightedText text={text} ranges={findFilterMatches(filter, text)} />;
}

const styles = StyleSheet.create({
  summary: { gap: 4 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  citation: { flex: 1 },
});
