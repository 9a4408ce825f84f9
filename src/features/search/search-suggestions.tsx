import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { Button } from '../../ui/button';
import { Chip, ChipGroup } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { ScrollColumn } from '../../ui/scroll-column';
import { SectionHeading } from '../../ui/section-heading';
import { Text } from '../../ui/text';
import { useReportFailure } from '../../ui/use-report-failure';
import { useUiState, useUserData } from '../../user-data/user-data-context';
import { ScriptureIndexLink } from '../scripture';

const EXAMPLES = ['What is faith?', 'total depravity', 'Rom 8:28', '“word of God”'];

interface SuggestionsProps {
  onSelect: (text: string) => void;
}

/** What Search shows until there is a query. */
export function SearchSuggestions({ onSelect }: SuggestionsProps) {
  return (
    <ScrollColumn>
      <View style={styles.scriptureIndex}>
        <ScriptureIndexLink />
      </View>
      <RecentSearches onSelect={onSelect} />
      <Examples onSelect={onSelect} />
    </ScrollColumn>
  );
}

function RecentSearches({ onSelect }: SuggestionsProps) {
  const { uiState } = useUserData();
  const recentSearches = useUiState('recentSearches');
  const reportFailure = useReportFailure();
  if (recentSearches.length === 0) return null;

  const clearSearches = () => reportFailure(uiState.setValue('recentSearches', []), 'Couldn’t clear recent searches');
  return (
    <>
      <View style={styles.recentHeader}>
        <SectionHeading>Recent</SectionHeading>
        <Button
          variant="text"
          label="Clear"
          aria-label="Clear recent searches"
          onPress={clearSearches}
          style={styles.clearButton}
        />
      </View>
      {recentSearches.map((text) => (
        <ListRow
          key={text}
          leading={<Icon icon={Clock} size={18} color="textSecondary" />}
          trailing={null}
          onPress={() => onSelect(text)}
        >
          <Text numberOfLines={1}>{text}</Text>
        </ListRow>
      ))}
    </>
  );
}

function Examples({ onSelect }: SuggestionsProps) {
  const { documents } = useContent();
  const catechism = documents.find((document) => document.kind === 'catechism' && !document.hasWeeklyCycle);
  const examples = [
    ...EXAMPLES,
    ...(catechism ? [`${catechism.abbreviation} 1`] : []),
    ...(documents.some((document) => document.hasWeeklyCycle) ? ['Lord’s Day 1'] : []),
  ];
  return (
    <>
      <SectionHeading>Try searching for</SectionHeading>
      <ChipGroup>
        {examples.map((example) => (
          <Chip key={example} label={example} onPress={() => onSelect(example)} />
        ))}
      </ChipGroup>
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        Modern words find the old ones: “pardons” also finds “pardoneth”. Put a phrase in quotation marks to match its
        words in order.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  scriptureIndex: { paddingTop: 10 },
  recentHeader: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  clearButton: { paddingTop: 14 },
  hint: { paddingTop: 12 },
});
