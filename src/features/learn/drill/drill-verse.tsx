import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { createVerseReference, formatReference } from '../../../domain/scripture/reference';
import type { Verse } from '../../../domain/scripture/verse';
import { Card } from '../../../ui/card';
import { Heading } from '../../../ui/text';
import { useIsLargeWindow } from '../../../ui/theme/use-is-large-window';
import { LargeTypeProvider } from '../../common';
import { VerseText } from '../../scripture';

const CARD_HEIGHT_FRACTION = 0.42;

/** The verse in question. A large window shows it on a card whose height keeps the options still from item to item. */
export function DrillVerse({ verse }: { verse: Verse }) {
  const { width, height } = useWindowDimensions();
  const isLargeWindow = useIsLargeWindow();
  const text = (
    <View style={styles.text}>
      <Heading level={1} variant="overline" color="primary">
        {formatReference(createVerseReference(verse))}
      </Heading>
      <VerseText verse={verse} variant="passage" />
    </View>
  );
  if (!isLargeWindow) return text;
  return (
    <Card style={[styles.card, { minHeight: height * CARD_HEIGHT_FRACTION }]}>
      <LargeTypeProvider isLargeType={height > width}>{text}</LargeTypeProvider>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: 8 },
  card: { justifyContent: 'center', paddingHorizontal: 40, paddingVertical: 24 },
});
