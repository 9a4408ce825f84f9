import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { findPassageBySequence, listSectionPassages, listSections } from '../../content/passage-queries';
import type { LibraryDocument } from '../../domain/library/document';
import { getCurrentLordsDay } from '../../domain/library/get-current-lords-day';
import type { PassageSummary } from '../../domain/library/passage';
import { formatCitation } from '../../domain/library/passage';
import { bindNumbers } from '../../domain/text/bind-numbers';
import { useNow } from '../../services/use-now';
import { TouchableCard } from '../../ui/card';
import { getPassageHref } from '../../ui/navigation/hrefs';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { RejectionLabel } from '../../ui/warning-label';
import { useLastReadPassage } from './use-last-read-passage';

const MIN_CARD_WIDTH = 150;

export function ShortcutCards() {
  const weeklyDocument = useContent().documents.find((document) => document.hasWeeklyCycle);
  return (
    <View style={styles.cards}>
      <ContinueCard />
      {weeklyDocument && <ThisWeekCard document={weeklyDocument} />}
    </View>
  );
}

/** Offers the last passage read, or the first passage of the library to a new reader. */
function ContinueCard() {
  const { database, documents, getDocument } = useContent();
  const lastReadPassage = useLastReadPassage();
  const passage = lastReadPassage ?? (documents[0] && findPassageBySequence(database, documents[0].id, 1));
  if (!passage) return null;

  const document = getDocument(passage.documentId);
  return (
    <PassageCard
      overline={lastReadPassage ? 'Continue' : 'Start here'}
      passage={passage}
      caption={bindNumbers(formatCitation(document, passage))}
      progress={lastReadPassage && passage.sequence / document.passageCount}
    />
  );
}

function ThisWeekCard({ document }: { document: LibraryDocument }) {
  const { database } = useContent();
  const sections = useMemo(() => listSections(database, document.id), [database, document.id]);
  const section = sections[getCurrentLordsDay(useNow(), sections.length) - 1];
  const [firstPassage, ...otherPassages] = section ? listSectionPassages(database, document.id, section.number) : [];
  if (!section || !firstPassage) return null;

  const questionRange = [firstPassage.label, otherPassages.at(-1)?.number].filter(Boolean).join('–');
  return <PassageCard overline="This week" passage={firstPassage} caption={`${section.label} · ${questionRange}`} />;
}

interface PassageCardProps {
  overline: string;
  passage: PassageSummary;
  caption: string;
  progress?: number;
}

function PassageCard({ overline, passage, caption, progress }: PassageCardProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <TouchableCard
      onPress={() => router.push(getPassageHref(passage.id))}
      style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
    >
      <Text variant="overline" color="primary">
        {overline}
      </Text>
      <Text variant="title" numberOfLines={3}>
        {passage.title ?? passage.sectionTitle ?? passage.excerpt}
      </Text>
      <View style={styles.cardFooter}>
        {passage.isRejection && <RejectionLabel />}
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
        {progress !== undefined && <ProgressBar fraction={progress} />}
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  card: { flexGrow: 1, gap: 6, padding: 14 },
  cardFooter: { flexGrow: 1, justifyContent: 'flex-end', gap: 8 },
});
