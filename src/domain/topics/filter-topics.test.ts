import { createTopic } from '../../../test/create-topic';
import { filterTopics } from './filter-topics';

it.each(['lord', 'LORDS SUP', "lord's", 'supper lord', '  supper '])('matches a name with the query %j', (query) => {
  expect(filterTopics([createTopic('Lord’s Supper')], query)).toHaveLength(1);
});

it('does not match the middle of a word', () => {
  expect(filterTopics([createTopic('Providence')], 'den')).toEqual([]);
});

it('matches a British spelling', () => {
  expect(filterTopics([createTopic('Last Judgment')], 'judgement')).toHaveLength(1);
});

it('lists name matches before alias matches, and names the alias', () => {
  const topics = [
    createTopic('Effectual Calling', { aliases: ['irresistible grace'] }),
    createTopic('Grace', { aliases: ['grace alone'] }),
  ];

  expect(filterTopics(topics, 'grace')).toEqual([
    { topic: topics[1] },
    { topic: topics[0], alias: 'irresistible grace' },
  ]);
});

it('keeps every topic for a query without words', () => {
  expect(filterTopics([createTopic('Sin'), createTopic('Grace')], ' *( ')).toHaveLength(2);
});
