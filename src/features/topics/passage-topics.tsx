import { router } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';

import { useContent } from '../../content/content-context';
import { listPassageTopics } from '../../content/topic-queries';
import { Chip, ChipGroup } from '../../ui/chip';
import { getTopicHref } from '../../ui/navigation/hrefs';
import { SectionHeading } from '../../ui/section-heading';

/** The Reader's links to the topics that a passage teaches. */
export function PassageTopics({ passageId }: { passageId: string }) {
  const { database } = useContent();
  const topics = useMemo(() => listPassageTopics(database, passageId), [database, passageId]);
  if (topics.length === 0) return null;
  return (
    <View>
      <SectionHeading>Topics</SectionHeading>
      <ChipGroup>
        {topics.map((topic) => (
          <Chip key={topic.id} label={topic.name} onPress={() => router.push(getTopicHref(topic.id))} />
        ))}
      </ChipGroup>
    </View>
  );
}
