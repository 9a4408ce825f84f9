import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContent } from '../../../content/content-context';
import { listSectionPassages } from '../../../content/passage-queries';
import type { PassageSummary } from '../../../domain/library/passage';
import { Button } from '../../../ui/button';
import { Chip, ChipGroup } from '../../../ui/chip';
import { getPagingParams } from '../../../ui/navigation/hrefs';
import { SectionHeading } from '../../../ui/section-heading';
import { getRecitationHref } from './practice-href';

/** The questions of the Lord's Day of the Reader's `passage`. Renders nothing outside a weekly catechism. */
export function LordsDayPanel({ passage }: { passage: PassageSummary }) {
  const { documentId, sectionNumber } = passage;
  const { database, getDocument } = useContent();
  const { hasWeeklyCycle } = getDocument(documentId);
  const questions = useMemo(
    () => (hasWeeklyCycle && sectionNumber !== null ? listSectionPassages(database, documentId, sectionNumber) : []),
    [database, documentId, hasWeeklyCycle, sectionNumber],
  );
  if (questions.length === 0) return null;

  return (
    <View>
      <SectionHeading>{`Lord’s Day ${sectionNumber}`}</SectionHeading>
      <ChipGroup>
        {questions.map(({ id, label, number }) => (
          <Chip
            key={id}
            label={label}
            aria-label={`Question ${number}`}
            isSelected={id === passage.id}
            isCurrent={id === passage.id}
            onPress={() => router.setParams(getPagingParams(id))}
          />
        ))}
      </ChipGroup>
      <Button
        variant="tonal"
        label="Practice this Lord’s Day"
        onPress={() => router.push(getRecitationHref(documentId, questions, { isLargeType: true }))}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({ button: { marginTop: 8 } });
