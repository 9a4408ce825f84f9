import { router } from 'expo-router';
import { View } from 'react-native';

import type { ComparedDocuments, ComparePair } from '../../domain/compare/comparison';
import { COMPARISON_SIDES, type ComparisonSide, selectSideSegments } from '../../domain/compare/diff-segment';
import { getPassageHref } from '../../ui/navigation/hrefs';
import { Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme/theme';
import { Touchable } from '../../ui/touchable';
import { formatPassageNumbers } from './compare-labels';
import { DiffText } from './diff-text';
import { SideBySide } from './side-by-side';
import { StatusLabel } from './status-label';

interface PairProps {
  documents: ComparedDocuments;
  pair: ComparePair;
}

/** A pair as one text that holds both the deletions and the insertions. */
export function MergedPair({ documents, pair }: PairProps) {
  const styles = useStyles();
  const hasBothSides = COMPARISON_SIDES.every((side) => pair.passages[side].length > 0);
  return (
    <View style={styles.pair}>
      <View style={styles.labels}>
        <View style={styles.links}>
          <ReaderLink documents={documents} pair={pair} side="base" />
          {hasBothSides && (
            <Text aria-hidden variant="caption" color="textSecondary">
              →
            </Text>
          )}
          <ReaderLink documents={documents} pair={pair} side="revision" />
        </View>
        <StatusLabel status={pair.status} />
      </View>
      <DiffText diff={pair.diff} />
    </View>
  );
}

/** A pair as two columns: the base with its deletions, and the revision with its insertions. */
export function SideBySidePair({ documents, pair }: PairProps) {
  const styles = useStyles();
  return (
    <SideBySide
      style={styles.pair}
      renderSide={(side) => (
        <>
          <View style={styles.labels}>
            <View style={styles.links}>
              <ReaderLink documents={documents} pair={pair} side={side} />
            </View>
            {side === 'revision' && <StatusLabel status={pair.status} />}
          </View>
          {pair.passages[side].length > 0 ? (
            <DiffText diff={selectSideSegments(pair.diff, side)} />
          ) : (
            <Text color="textSecondary">No matching paragraph in the {documents[side].name}</Text>
          )}
        </>
      )}
    />
  );
}

function ReaderLink({ documents, pair, side }: PairProps & { side: ComparisonSide }) {
  const styles = useStyles();
  const [firstPassage] = pair.passages[side];
  if (!firstPassage) return null;

  const numbers = formatPassageNumbers(pair.passages[side]);
  return (
    <Touchable
      aria-label={`Read ${documents[side].name} ${numbers}`}
      onPress={() => router.push(getPassageHref(firstPassage.id))}
      style={styles.link}
    >
      <Text variant="overline" color="primary">
        {documents[side].abbreviation} {numbers}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pair: { paddingBottom: 18, borderBottomWidth: 1, borderBottomColor: colors.border },
  labels: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 12, paddingTop: 4 },
  links: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  link: { maxWidth: '100%', justifyContent: 'center' },
}));
