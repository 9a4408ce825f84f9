import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { countTopicPassages, findTopic, listTopicPassages } from '../../content/topic-queries';
import type { Topic } from '../../domain/library/topic';
import { formatTopicText } from '../../domain/topics/format-topic-text';
import { createTopicComparison } from '../../domain/topics/topic-comparison';
import { IconButton } from '../../ui/icon-button';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Heading, Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/theme/layout';
import { useIsLandscapePhone } from '../../ui/theme/use-is-landscape-phone';
import { useShareText } from '../common';
import { ColumnPager, type ColumnState } from './column-pager';
import { ColumnPicker } from './column-picker';
import { DocumentColumn } from './document-column';
import { RelatedTopicsSheet } from './related-topics-sheet';
import { type TopicSheet, TopicToolbar } from './topic-toolbar';
import { TopicVersesSheet } from './topic-verses-sheet';
import { UnlinkedDocumentsColumn } from './unlinked-documents-column';
import { usePagerLayout } from './use-pager-layout';

/** In a shorter window, or with text enlarged to the same effect, the title moves into the bar to leave room to read. */
const MIN_HEIGHT_FOR_LARGE_TITLE = 640;

export function TopicCompareScreen() {
  const { topicId } = useLocalSearchParams<{ topicId: string }>();
  const { database } = useContent();
  const topic = useMemo(() => findTopic(database, topicId), [database, topicId]);
  return topic ? <TopicCompareView key={topic.id} topic={topic} /> : <NotFoundScreen />;
}

function TopicCompareView({ topic }: { topic: Topic }) {
  const { database, documents } = useContent();
  const shareText = useShareText();
  const { height, fontScale } = useWindowDimensions();
  const isLandscapePhone = useIsLandscapePhone();
  const hasLargeTitle = height / fontScale >= MIN_HEIGHT_FOR_LARGE_TITLE;

  const passageCounts = useMemo(() => countTopicPassages(database, topic.id), [database, topic.id]);
  const linkedDocuments = documents.filter(({ id }) => passageCounts.has(id));
  const unlinkedDocuments = documents.filter(({ id }) => !passageCounts.has(id));
  const columnLabels = [
    ...linkedDocuments.map(({ id, shortName }) => `${shortName} (${passageCounts.get(id)})`),
    ...(unlinkedDocuments.length > 0 ? [`Not addressed (${unlinkedDocuments.length})`] : []),
  ];
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [openSheet, setOpenSheet] = useState<TopicSheet>();
  const closeSheet = () => setOpenSheet(undefined);
  const layout = usePagerLayout(columnLabels.length, selectedIndex);

  function shareTopic() {
    const comparison = createTopicComparison(documents, listTopicPassages(database, topic.id));
    void shareText(formatTopicText(topic, comparison));
  }

  function renderColumn(index: number, state: ColumnState) {
    const document = linkedDocuments[index];
    if (!document) return <UnlinkedDocumentsColumn documents={unlinkedDocuments} isVisible={state.isVisible} />;
    return <DocumentColumn topicId={topic.id} document={document} {...state} />;
  }

  const toolbar = (
    <TopicToolbar
      topic={topic}
      unlinkedDocumentCount={unlinkedDocuments.length}
      isInHeader={isLandscapePhone}
      onOpenSheet={setOpenSheet}
      onShowUnlinkedDocuments={() => setSelectedIndex(linkedDocuments.length)}
    />
  );
  const actions = (
    <>
      {isLandscapePhone && toolbar}
      <IconButton icon={Share} label="Share topic" onPress={shareTopic} />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader title={hasLargeTitle ? undefined : topic.name} actions={actions} />}
      footer={!isLandscapePhone && toolbar}
      isFooterRaised={!isLandscapePhone}
    >
      {hasLargeTitle && <TopicTitle topic={topic} />}
      <ColumnPicker labels={columnLabels} layout={layout} onSelect={setSelectedIndex} />
      <ColumnPager layout={layout} onSelect={setSelectedIndex} renderColumn={renderColumn} />
      {openSheet === 'verses' && <TopicVersesSheet topic={topic} onClose={closeSheet} />}
      {openSheet === 'relatedTopics' && <RelatedTopicsSheet topic={topic} onClose={closeSheet} />}
    </Screen>
  );
}

function TopicTitle({ topic }: { topic: Topic }) {
  return (
    <View style={styles.title}>
      <Text variant="overline" color="primary">
        Topic · {topic.groupName}
      </Text>
      <Heading level={1} variant="display" maxFontSizeMultiplier={1}>
        {topic.name}
      </Heading>
      <Text color="textSecondary">{topic.description}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ title: { gap: 2, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 } });
