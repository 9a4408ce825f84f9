import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useContent } from '../../../content/content-context';
import type { LibraryDocument } from '../../../domain/library/document';
import { Card } from '../../../ui/card';
import { NotFoundScreen } from '../../../ui/not-found-screen';
import { ScreenHeader } from '../../../ui/screen-header';
import { ScrollColumn } from '../../../ui/scroll-column';
import { SectionHeading } from '../../../ui/section-heading';
import { SegmentedControl } from '../../../ui/segmented-control';
import { SettingRow } from '../../../ui/setting-row';
import { Text } from '../../../ui/text';
import { SCREEN_COLUMN } from '../../../ui/theme/layout';
import { Toggle } from '../../../ui/toggle';
import { useReportFailure } from '../../../ui/use-report-failure';
import { FooterButton, SessionFooter } from '../session/session-footer';
import { SessionScreen } from '../session/session-screen';
import { MODE_DESCRIPTIONS, ModeControl } from './mode-control';
import { getPracticeHref, getSequenceRange } from './practice-href';
import { QuestionSelector } from './question-selector';
import { usePracticeSetup } from './use-practice-setup';

export function PracticeSetupScreen() {
  const [firstCatechism, ...otherCatechisms] = useContent().documents.filter((document) => document.hasDeck);
  return firstCatechism ? <PracticeSetupForm catechisms={[firstCatechism, ...otherCatechisms]} /> : <NotFoundScreen />;
}

function PracticeSetupForm({ catechisms }: { catechisms: [LibraryDocument, ...LibraryDocument[]] }) {
  const reportFailure = useReportFailure();
  const { catechismId } = useLocalSearchParams<{ catechismId?: string }>();
  const form = usePracticeSetup(catechisms, catechismId);
  const { setup, selectedPassages, updateSetup, selectDocument, saveSetup } = form;

  function startPractice() {
    router.push(getPracticeHref({ ...setup, ...getSequenceRange(selectedPassages) }));
    reportFailure(saveSetup(), 'Couldn’t remember these choices');
  }

  const footer = (
    <SessionFooter columnStyle={SCREEN_COLUMN}>
      <FooterButton label="Start practice" onPress={startPractice} />
    </SessionFooter>
  );
  return (
    <SessionScreen header={<ScreenHeader title="Practice" />} footer={footer}>
      <ScrollColumn>
        <SegmentedControl
          label="Catechism"
          options={catechisms.map(({ id, shortName }) => ({ value: id, label: shortName }))}
          value={setup.documentId}
          onChange={selectDocument}
        />
        <SectionHeading>Questions</SectionHeading>
        <QuestionSelector form={form} />
        <SectionHeading>Mode</SectionHeading>
        <Card style={styles.card}>
          <ModeControl value={setup.mode} onChange={(mode) => updateSetup({ mode })} />
          <Text color="textSecondary">{MODE_DESCRIPTIONS[setup.mode]}</Text>
          <SettingRow label="Shuffle">
            <Toggle label="Shuffle" value={setup.isShuffled} onChange={(isShuffled) => updateSetup({ isShuffled })} />
          </SettingRow>
          <SettingRow label="Large type" description="For reading together">
            <Toggle
              label="Large type"
              value={setup.isLargeType}
              onChange={(isLargeType) => updateSetup({ isLargeType })}
            />
          </SettingRow>
        </Card>
        <Text variant="caption" color="textSecondary" style={styles.note}>
          Practice never changes your review schedule.
        </Text>
      </ScrollColumn>
    </SessionScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 14 },
  note: { paddingTop: 12, textAlign: 'center' },
});
