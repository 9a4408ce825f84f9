import { router } from 'expo-router';
import { View } from 'react-native';

import { useContent } from '../../content/content-context';
import type { StudyPlan } from '../../domain/learn/create-study-plan';
import { type CardStates, type Deck, getCardMaturity } from '../../domain/learn/deck';
import { DocumentCover } from '../../ui/document-cover';
import { Text } from '../../ui/text';
import { createStylesHook, useTheme } from '../../ui/theme/theme';
import { Toggle } from '../../ui/toggle';
import { Touchable } from '../../ui/touchable';
import { useSettings } from '../../user-data/user-data-context';
import { useUpdateSettings } from '../common';
import { getPracticeSetupHref } from './practice/practice-href';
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
  const progress = `${startedCount}\u00A0of\u00A0${maturities.length}\u00A0started`;

  function setIsEnabled(value: boolean) {
    updateSettings({ enabledDecks: value ? [...enabledDecks, deck.id] : enabledDecks.filter((id) => id !== deck.id) });
  }

  return (
    <View style={styles.deck}>
      <Touchable
        accessibilityHint="Opens Practice"
        onPress={() => router.push(getPracticeSetupHref(deck.id))}
        style={styles.summary}
      >
        <View style={styles.header}>
          <DocumentCover document={document} width={36} />
          <View style={styles.texts}>
            <Text variant="title">{document.name}</Text>
            <Text variant="caption" color="textSecondary">{`${status} · ${progress}`}</Text>
          </View>
        </View>
        {isEnabled && <ProgressGrid maturities={maturities} color={documentColors[document.coverColor]} />}
      </Touchable>
      <View style={styles.toggle}>
        <Toggle label={`${document.name} deck`} value={isEnabled} onChange={setIsEnabled} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  summary: { gap: 10, paddingVertical: 12 },
  deck: { borderBottomWidth: 1, borderBottomColor: colors.border },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, paddingRight: 64 },
  texts: { flex: 1, alignSelf: 'center' },
  // Laid over the row, because a control nested in another is unreachable for a screen reader.
  toggle: { position: 'absolute', top: 14, right: 0 },
}));
