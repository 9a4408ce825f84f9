import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { listSectionPassages } from '../../content/passage-queries';
import type { LibraryDocument } from '../../domain/library/document';
import { formatSectionCitation, formatSectionText } from '../../domain/library/passage';
import { Card } from '../../ui/card';
import { Chip, ChipGroup } from '../../ui/chip';
import { getPagingParams } from '../../ui/navigation/hrefs';
import { Heading } from '../../ui/text';
import { LordsDayPracticeButton } from '../learn';
import { ReadingListButton } from '../saved-items';
import { ShareButton } from './share-button';

interface LordsDayCardProps {
  document: LibraryDocument;
  sectionNumber: number;
  currentPassageId: string;
}

/** The questions of one Lord's Day, and the actions on all of them. */
export function LordsDayCard({ document, sectionNumber, currentPassageId }: LordsDayCardProps) {
  const { database } = useContent();
  const questions = useMemo(
    () => listSectionPassages(database, document.id, sectionNumber),
    [database, document.id, sectionNumber],
  );
  const sectionLabel = `Lord’s Day ${sectionNumber}`;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Heading variant="overline" color="primary" style={styles.title}>
          {sectionLabel}
        </Heading>
        <ReadingListButton passageIds={questions.map(({ id }) => id)} groupLabel={sectionLabel} />
        <ShareButton
          label={`Copy or share ${sectionLabel}`}
          passages={questions}
          citation={formatSectionCitation(document, sectionLabel)}
          text={formatSectionText(document, sectionLabel, questions)}
        />
      </View>
      <ChipGroup>
        {questions.map(({ id, label, number }) => (
          <Chip
            key={id}
            label={label}
            aria-label={`Question ${number}`}
            isSelected={id === currentPassageId}
            isCurrent={id === currentPassageId}
            onPress={() => router.setParams(getPagingParams(id))}
          />
        ))}
        <LordsDayPracticeButton documentId={document.id} questions={questions} />
      </ChipGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 20, paddingTop: 4, paddingBottom: 12 },
  // The touch targets extend into the card's padding, so that the last icon aligns with its content.
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  title: { flex: 1 },
});
