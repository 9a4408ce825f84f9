import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { StyleSheet, View } from 'react-native';

import type { ChapterPair, ComparedDocuments } from '../../domain/compare/comparison';
import { TouchableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Heading, Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { formatChapterNumbers, getChapterTitle } from './compare-labels';

interface ChapterPickerProps {
  documents: ComparedDocuments;
  chapterPair: ChapterPair;
  /** In the header, the picker has no card and its chapter title is the screen's heading. */
  isInHeader: boolean;
  onPress: () => void;
}

/** The button that names the current chapter pair and opens the sheet of all of them. */
export function ChapterPicker({ documents, chapterPair, isInHeader, onPress }: ChapterPickerProps) {
  const numbers = formatChapterNumbers(chapterPair, documents);
  const title = getChapterTitle(chapterPair);
  const Trigger = isInHeader ? Touchable : TouchableCard;
  return (
    <Trigger
      aria-label={`${numbers} ${title}, choose a chapter`}
      onPress={onPress}
      style={isInHeader ? styles.headerButton : styles.cardButton}
    >
      <View style={styles.names}>
        <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {numbers}
        </Text>
        {isInHeader ? (
          <Heading level={1} variant="title" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Heading>
        ) : (
          <Text variant="title" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        )}
      </View>
      <Icon icon={ChevronsUpDown} size={20} color="textSecondary" />
    </Trigger>
  );
}

const styles = StyleSheet.create({
  cardButton: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  headerButton: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  names: { flex: 1, gap: 2 },
});
