import { createTopic } from '../../../test/create-topic';
import { createSeededRandomSource } from '../../../test/fakes/create-seeded-random-source';
import type { Topic } from '../library/topic';
import { createDrillRound, type DrillCitation } from './drill';

const CORRECT_TOPIC = createTopic('prayer', { relatedTopicIds: ['worship'] });
const LINKED_TOPIC = createTopic('church');
const UNRELATED_TOPICS = ['creation', 'adoption', 'baptism'].map((id) => createTopic(id));

function createRound(topics: Topic[], documentCounts = [1], seed = 1) {
  return createDrillRound({
    candidates: documentCounts.map((documentCount, verseKey) => ({ verseKey, topicId: 'prayer', documentCount })),
    topics: [CORRECT_TOPIC, LINKED_TOPIC, ...topics],
    getCitation: (key) =>
      ({
        verse: { key, blbText: null, kjvText: 'Ask in faith' },
        linkedTopicIds: ['prayer', 'church'],
      }) as DrillCitation,
    getFraction: createSeededRandomSource(seed).getFraction,
  });
}

it('has 10 distinct verses', () => {
  const items = createRound(UNRELATED_TOPICS, Array(30).fill(1));

  expect(new Set(items.map(({ verse }) => verse.key)).size).toBe(10);
});

it('varies the position of the correct option', () => {
  const items = createRound(UNRELATED_TOPICS, Array(10).fill(1));

  expect(new Set(items.map(({ options }) => options.indexOf(CORRECT_TOPIC))).size).toBeGreaterThan(2);
});

it('prefers a verse that several documents cite', () => {
  const firstKeys = Array.from({ length: 100 }, (_, seed) => createRound(UNRELATED_TOPICS, [1, 3], seed)[0]?.verse.key);

  expect(firstKeys.filter((key) => key === 1).length).toBeGreaterThan(80);
});

it.each([
  { reason: 'is linked to the verse', topic: LINKED_TOPIC },
  { reason: 'the correct topic lists as related', topic: createTopic('worship') },
  { reason: 'lists the correct topic as related', topic: createTopic('fasting', { relatedTopicIds: ['prayer'] }) },
])('drops an item rather than offer a topic that $reason', ({ topic }) => {
  expect(createRound([...UNRELATED_TOPICS.slice(1), topic])).toEqual([]);
});

it.each([
  { reason: 'is in the group of the correct topic', topic: createTopic('sabbath', { groupName: 'prayer' }) },
  { reason: 'is named in the verse', topic: createTopic('saving-faith', { name: 'Saving Faith' }) },
  { reason: 'is related to a linked topic', topic: createTopic('discipline', { relatedTopicIds: ['church'] }) },
])('avoids a distractor that $reason', ({ topic }) => {
  const items = createRound([...UNRELATED_TOPICS, topic], Array(10).fill(1));

  expect(items.flatMap(({ options }) => options)).not.toContain(topic);
});
