import { StyleSheet, View } from 'react-native';

import type { CitationCounts } from '../../content/scripture-queries';
import { formatCount } from '../../domain/text/format-count';
import { joinDetails } from '../../domain/text/join-details';
import { Heading, Text } from '../../ui/text';

/** The title of a Scripture Index screen, above the totals of `counts`. */
export function IndexTitle({ title, counts }: { title: string; counts: CitationCounts[] }) {
  const citedVerseCount = counts.reduce((sum, item) => sum + item.citedVerseCount, 0);
  const citationCount = counts.reduce((sum, item) => sum + item.citationCount, 0);
  return (
    <View style={styles.title}>
      <Heading level={1} variant="display" maxFontSizeMultiplier={1.3}>
        {title}
      </Heading>
      <Text color="textSecondary">
        {citationCount === 0
          ? 'No verse is cited in these documents'
          : joinDetails([formatCount(citedVerseCount, 'cited verse'), formatCount(citationCount, 'citation')])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ title: { gap: 2, paddingBottom: 16 } });
