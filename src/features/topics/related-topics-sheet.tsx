import { router } from 'expo-router';
import { useMemo } from 'react';

import { useContent } from '../../content/content-context';
import { findTopic } from '../../content/topic-queries';
import type { Topic } from '../../domain/library/topic';
import { getTopicHref } from '../../ui/navigation/hrefs';
import { Sheet } from '../../ui/sheet';
import { TopicRow } from './topic-row';

export function RelatedTopicsSheet({ topic, onClose }: { topic: Topic; onClose: () => void }) {
  const { database } = useContent();
  const relatedTopics = useMemo(
    () => topic.relatedTopicIds.flatMap((topicId) => findTopic(database, topicId) ?? []),
    [database, topic],
  );

  function openTopic(topicId: string) {
    onClose();
    router.push(getTopicHref(topicId));
  }

  return (
    <Sheet title="Related topics" onClose={onClose}>
      {relatedTopics.map((relatedTopic) => (
        <TopicRow key={relatedTopic.id} topic={relatedTopic} onPress={() => openTopic(relatedTopic.id)} />
      ))}
    </Sheet>
  );
}
