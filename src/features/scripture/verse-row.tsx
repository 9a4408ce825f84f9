import { router } from 'expo-router';
import { View } from 'react-native';

import { createVerseTarget } from '../../domain/saved-items/target';
import {
  createChapterReference,
  createVerseReference,
  formatReference,
  type ScriptureReference,
} from '../../domain/scripture/reference';
import type { Verse } from '../../domain/scripture/verse';
import { formatCount } from '../../domain/text/format-count';
import { getVerseHref } from '../../ui/navigation/hrefs';
import { SectionHeading } from '../../ui/section-heading';
import { Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme/theme';
import { Touchable } from '../../ui/touchable';
import { SavedMarks } from '../saved-items';
import { VerseText } from './verse-text';

interface VerseRowProps {
  verse: Verse;
  /** The range or chapter that the verse is shown in. */
  reference: ScriptureReference;
  isHighlighted: boolean;
}

/** One verse of a range, with its citation count in the margin. It opens the verse alone. */
export function VerseRow({ verse, reference, isHighlighted }: VerseRowProps) {
  const styles = useStyles();
  const startsChapter = verse.verse === 1 && reference.startChapter !== reference.endChapter;
  return (
    <>
      {startsChapter && (
        <SectionHeading>{formatReference(createChapterReference(verse.bookCode, verse.chapter))}</SectionHeading>
      )}
      <Touchable
        isCurrent={isHighlighted}
        onPress={() => router.push(getVerseHref(createVerseReference(verse)))}
        style={[styles.row, isHighlighted && styles.highlightedRow]}
      >
        <View style={styles.text}>
          <VerseText verse={verse} variant="passage" isNumbered />
        </View>
        <View style={styles.margin}>
          {verse.citationCount > 0 && (
            <View
              collapsable={false}
              role="img"
              aria-label={formatCount(verse.citationCount, 'citation')}
              style={styles.badge}
            >
              <Text variant="captionBold" color="primary" maxFontSizeMultiplier={1.2}>
                {verse.citationCount}
              </Text>
            </View>
          )}
          <SavedMarks target={createVerseTarget(createVerseReference(verse))} />
        </View>
      </Touchable>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: 6,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    paddingVertical: 5,
  },
  highlightedRow: { backgroundColor: colors.highlight },
  text: { flex: 1 },
  margin: { width: 28, paddingTop: 5 },
  badge: { alignItems: 'center', paddingVertical: 2, borderRadius: 11, backgroundColor: colors.primaryContainer },
}));
