import { View } from 'react-native';

import { useContent } from '../../content/content-context';
import type { StudyPlan } from '../../domain/learn/create-study-plan';
import { type CardStates, type Deck, getCardMaturity } from '../../domain/learn/deck';
import { DocumentCover } from '../../ui/document-cover';
import { Heading, Text } from '../../ui/text';
import { createStylesHook, useTheme } from '../../ui/theme/theme';
import { Toggle } from '../../ui/toggle';
import { useSettings } from '../../user-data/user-data-context';
import { useUpdateSettings } from '../common';
import { ProgressGrid } from './progress-grid';

export function DeckRow({ deck, plan, cardStates }: { deck: Deck; plan: StudyPlan; cardStates: CardStates }) {
  const styles = useStyles();
  const { documentColors } = useTheme();
  const document = useContent().getDocument(deck.id);
  const { enabledDecks } = useSettings();
  const updateSettings = useUpdateSettings();
  const isEnabled = enabledDecks.includes(deck.id);

  const deckPassageIds = new Set(deck.passageIds);
  const countInDeck = (passageIds: string[]) => passageIds.filter((id) => deckPassageIds.has(id)).length;
  const maturities = deck.passageIds.map((passageId) => getCardMaturity(cardStates.get(passageId)));
  const startedCount = maturities.filter((maturity) => maturity !== 'new').length;
  const status = isEnabled ? `${countInDeck(plan.duePassageIds)} due · ${countInDeck(plan.newPassageIds)} new` : 'Off';

  function setIsEnabled(value: boolean) {
    updateSettings({ enabledDecks: value ? [...enabledDecks, deck.id] : enabledDecks.filter((id) => id !== deck.id) });
  }

  return (
    <View style={styles.deck}>
      <View style={styles.header}>
        <DocumentCover document={document} width={36} />
        <View style={styles.texts}>
          <Heading level={3} variant="title">
            {document.name}
          </Heading>
          <Text variant="caption" color="textSecondary">
            {`${status} · ${startedCount} of ${maturities.length} started`}
          </Text>
        </View>
        <Toggle label={`${document.name} deck`} value={isEnabled} onChange={setIsEnabled} />
      </View>
      {isEnabled && <ProgressGrid maturities={maturities} color={documentColors[document.coverColor]} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  deck: { gap: 10, paddingVertical: 12, borderBottomWidth: 1, borderBottomColor: colors.border },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
}));
