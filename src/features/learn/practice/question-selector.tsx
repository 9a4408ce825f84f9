import { StyleSheet, View } from 'react-native';

import { moveRangeBound } from '../../../domain/learn/practice-setup';
import { formatCount } from '../../../domain/text/format-count';
import { Card } from '../../../ui/card';
import { SegmentedControl } from '../../../ui/segmented-control';
import { StatusText } from '../../../ui/status-text';
import { Text } from '../../../ui/text';
import { NumberPicker } from './number-picker';
import type { usePracticeSetup } from './use-practice-setup';

const MAX_PREVIEW_COUNT = 3;
const SCOPE_OPTIONS = [
  { value: 'thisWeek', label: 'This week' },
  { value: 'section', label: 'Lord’s Day' },
  { value: 'range', label: 'Range' },
] as const;
const BOUND_LABELS = {
  firstSequence: { label: 'First question', shortLabel: 'First' },
  lastSequence: { label: 'Last question', shortLabel: 'Last' },
};

/** Chooses the questions of a catechism, and previews the choice. */
export function QuestionSelector({ form }: { form: ReturnType<typeof usePracticeSetup> }) {
  const { setup, document, sections, section, selectedPassages, updateSetup } = form;
  const summary = [section?.label, formatCount(selectedPassages.length, 'question')].filter(Boolean).join(' · ');
  const previewPassages = selectedPassages.slice(0, MAX_PREVIEW_COUNT);
  const remainingCount = selectedPassages.length - previewPassages.length;

  return (
    <Card style={styles.card}>
      {document.hasWeeklyCycle && (
        <SegmentedControl
          label="Questions"
          options={SCOPE_OPTIONS}
          value={setup.scope}
          onChange={(scope) => updateSetup({ scope })}
        />
      )}
      {setup.scope === 'section' && (
        <NumberPicker
          label="Lord’s Day"
          value={setup.sectionNumber}
          maxValue={sections.length}
          onChange={(sectionNumber) => updateSetup({ sectionNumber })}
        />
      )}
      {setup.scope === 'range' && (
        <View style={styles.bounds}>
          {(['firstSequence', 'lastSequence'] as const).map((bound) => (
            <NumberPicker
              key={bound}
              {...BOUND_LABELS[bound]}
              value={setup[bound]}
              maxValue={document.passageCount}
              onChange={(sequence) => updateSetup(moveRangeBound(setup, bound, sequence))}
            />
          ))}
        </View>
      )}
      <View style={styles.preview}>
        <StatusText variant="overline" color="primary">
          {summary}
        </StatusText>
        {previewPassages.map((passage) => (
          <View key={passage.id} style={styles.question}>
            <Text variant="captionBold" color="textSecondary" style={styles.label}>
              {passage.label}
            </Text>
            <Text variant="excerpt" numberOfLines={2} style={styles.title}>
              {passage.title}
            </Text>
          </View>
        ))}
        {remainingCount > 0 && <Text variant="caption" color="textSecondary">{`and ${remainingCount} more`}</Text>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: 14 },
  bounds: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  preview: { gap: 6 },
  question: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  label: { minWidth: 42 },
  title: { flex: 1 },
});
