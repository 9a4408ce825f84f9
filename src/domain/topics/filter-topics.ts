import type { Topic } from '../library/topic';
import { listNormalizedWords } from '../text/words';

export interface TopicMatch {
  topic: Topic;
  /** The alias that matched, when the name did not. */
  alias?: string;
}

/**
 * Returns the topics whose name, or one of whose aliases, has a word that starts with each word of `query`. Name
 * matches come first; otherwise the order of `topics` is kept.
 */
export function filterTopics(topics: Topic[], query: string): TopicMatch[] {
  const queryWords = listNormalizedWords(query);
  if (queryWords.length === 0) return topics.map((topic) => ({ topic }));

  const isMatch = (text: string) => {
    const words = listNormalizedWords(text);
    return queryWords.every((queryWord) => words.some((word) => word.spelling.startsWith(queryWord.spelling)));
  };
  const nameMatches = topics.filter((topic) => isMatch(topic.name));
  const aliasMatches = topics
    .filter((topic) => !nameMatches.includes(topic))
    .map((topic) => ({ topic, alias: topic.aliases.find(isMatch) }))
    .filter(({ alias }) => alias !== undefined);
  return [...nameMatches.map((topic) => ({ topic })), ...aliasMatches];
}
