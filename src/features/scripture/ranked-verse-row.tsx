import { StyleSheet, View } from 'react-native';

import { createVerseReference, formatReference, type ScriptureReference } from '../../domain/scripture/reference';
import type { Verse } from '../../domain/scripture/verse';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { VerseText } from './verse-text';

interface RankedVerseRowProps {
  verse: Verse;
  /** The count by which the list is ranked: "7 documents". */
  countLabel: string;
  numberOfLines?: number;
  onSelect: (reference: ScriptureReference) => void;
}

export function RankedVerseRow({ verse, countLabel, numberOfLines, onSelect }: RankedVerseRowProps) {
  const reference = createVerseReference(verse);
  return (
    <ListRow onPress={() => onSelect(reference)}>
      <View style={styles.titleLine}>
        <Text variant="label">{formatReference(reference)}</Text>
        <Text variant="caption" color="textSecondary">
          {countLabel}
        </Text>
      </View>
      <VerseText verse={verse} variant="excerpt" numberOfLines={numberOfLines} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
