import { StyleSheet, View } from 'react-native';

import type { ChapterPair } from '../../domain/compare/comparison';
import { TouchableCard } from '../../ui/card';
import { Text } from '../../ui/text';
import { SCREEN_COLUMN } from '../../ui/theme/layout';
import { getChapterTitle } from './compare-labels';

interface ChapterNavigationProps {
  /** The chapter pairs that can be reached, which need not include the current one. */
  chapterPairs: ChapterPair[];
  chapterPair: ChapterPair;
  onSelect: (chapterPairNumber: number) => void;
}

/** The links to the previous and the next chapter, at the end of a chapter. */
export function ChapterNavigation({ chapterPairs, chapterPair, onSelect }: ChapterNavigationProps) {
  const links = [
    { label: 'Previous', target: chapterPairs.filter(({ number }) => number < chapterPair.number).at(-1) },
    { label: 'Next', target: chapterPairs.find(({ number }) => number > chapterPair.number) },
  ];
  return (
    <View style={[SCREEN_COLUMN, styles.links]}>
      {links.map(
        ({ label, target }) =>
          target && (
            <TouchableCard key={label} onPress={() => onSelect(target.number)} style={styles.link}>
              <Text variant="overline" color="primary">
                {label}
              </Text>
              <Text variant="title" numberOfLines={3} maxFontSizeMultiplier={1.3}>
                {getChapterTitle(target)}
              </Text>
            </TouchableCard>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', gap: 12, paddingTop: 20, paddingBottom: 32 },
  link: { flex: 1, gap: 6, padding: 14 },
});
