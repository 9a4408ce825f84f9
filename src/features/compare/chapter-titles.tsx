import { View } from 'react-native';

import type { ChapterPair, ComparedDocuments } from '../../domain/compare/comparison';
import { selectSideSegments } from '../../domain/compare/diff-segment';
import { DocumentCover } from '../../ui/document-cover';
import { Heading, Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme/theme';
import { DiffText } from './diff-text';
import { SideBySide } from './side-by-side';

/** The change to the chapter's title. It renders nothing without one, since the picker shows the title. */
export function MergedTitle({ chapterPair: { sections, titleDiff } }: { chapterPair: ChapterPair }) {
  const styles = useStyles();
  if (!sections.base || !sections.revision || titleDiff.every(({ op }) => op === 'eq')) return null;
  return (
    <View style={[styles.block, styles.texts]}>
      <Text variant="overline" color="textSecondary">
        Title
      </Text>
      <DiffText diff={titleDiff} variant="compactPassageTitle" />
    </View>
  );
}

/** The heads of the two columns: each document, and its title of the chapter. */
export function SideBySideTitles({
  documents,
  chapterPair,
}: {
  documents: ComparedDocuments;
  chapterPair: ChapterPair;
}) {
  const styles = useStyles();
  return (
    <SideBySide
      style={styles.block}
      renderSide={(side) => (
        <View style={styles.document}>
          <DocumentCover document={documents[side]} width={36} />
          <View style={[styles.fill, styles.texts]}>
            <Heading variant="overline" color="textSecondary">
              {documents[side].name}
            </Heading>
            {chapterPair.sections[side] && (
              <DiffText diff={selectSideSegments(chapterPair.titleDiff, side)} variant="compactPassageTitle" />
            )}
          </View>
        </View>
      )}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  block: { paddingTop: 8, paddingBottom: 16, borderBottomWidth: 1, borderBottomColor: colors.border },
  document: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  texts: { gap: 6 },
  fill: { flex: 1 },
}));
