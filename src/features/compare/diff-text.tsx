import { View } from 'react-native';

import type { ComparedDocuments } from '../../domain/compare/comparison';
import { type DiffSegment, formatSpokenDiff } from '../../domain/compare/diff-segment';
import { Span, Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme/theme';
import type { TextVariant } from '../../ui/theme/typography';

/** The changes are announced in the label of the whole text, because a nested span's label is not read on a phone. */
export function DiffText({ diff, variant = 'compactPassage' }: { diff: DiffSegment[]; variant?: TextVariant }) {
  const styles = useStyles();
  return (
    <Text role="group" aria-label={formatSpokenDiff(diff)} variant={variant}>
      {diff.map(({ op, text }, index) => {
        const words = text.trimEnd();
        // The last word of one document has no whitespace after it, but the other document may continue.
        const whitespace = index < diff.length - 1 && (text.slice(words.length) || ' ');
        const content =
          op === 'eq' ? (
            words
          ) : (
            <Span key={index} style={styles[op]}>
              {words}
            </Span>
          );
        return [content, whitespace];
      })}
    </Text>
  );
}

export function DiffLegend({ documents }: { documents: ComparedDocuments }) {
  const styles = useStyles();
  return (
    <View style={styles.legend}>
      <Text variant="caption" style={styles.ins}>
        Added in {documents.revision.shortName}
      </Text>
      <Text variant="caption" style={styles.del}>
        Only in {documents.base.shortName}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  ins: { color: colors.insertion, backgroundColor: colors.insertionBackground, textDecorationLine: 'underline' },
  del: { color: colors.deletion, backgroundColor: colors.deletionBackground, textDecorationLine: 'line-through' },
  legend: {
    flexGrow: 1,
    flexBasis: 130,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 12,
    rowGap: 3,
    paddingVertical: 4,
  },
}));
