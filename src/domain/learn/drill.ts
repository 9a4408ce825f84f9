import { stemmer } from 'stemmer';

import { shuffle } from '../collections/shuffle';
import type { PassageSummary } from '../library/passage';
import type { Topic } from '../library/topic';
import type { Verse } from '../scripture/verse';
import { listNormalizedWords } from '../text/words';

const DRILL_ROUND_LENGTH = 10;
const DISTRACTOR_COUNT = 3;

/** Words that point to no topic in particular. */
const GENERIC_STEMS = new Set(
  `a all an and are as at be by for from has have he him his how in is it its no not of on one or our that the their
   them they this to was we what when which who whom why will with christ god jesus lord`
    .split(/\s+/)
    .map((word) => stemmer(word)),
);

/** A verse that makes a fair question, and its one correct topic. */
export interface DrillCandidate {
  verseKey: number;
  topicId: string;
  /** The number of documents that cite the verse in a primary passage on the topic. */
  documentCount: number;
}

export interface DrillCitation {
  verse: Verse;
  /** A primary passage on the topic that cites the verse. */
  passage: PassageSummary;
  proofSpanExcerpt: string;
  /** The topics of every passage that cites the verse in any way. */
  linkedTopicIds: string[];
}

export interface DrillItem extends DrillCitation {
  topic: Topic;
  /** `topic` and the distractors, shuffled. */
  options: Topic[];
}

interface DrillRoundInput {
  candidates: DrillCandidate[];
  topics: Topic[];
  getCitation: (verseKey: number) => DrillCitation;
  getFraction: () => number;
}

/** Returns up to `DRILL_ROUND_LENGTH` items. A candidate's weight is the square of its `documentCount`. */
export function createDrillRound({ candidates, topics, getCitation, getFraction }: DrillRoundInput): DrillItem[] {
  const items: DrillItem[] = [];
  for (const { verseKey, topicId } of shuffle(candidates, getFraction, ({ documentCount }) => documentCount ** 2)) {
    const topic = topics.find(({ id }) => id === topicId);
    if (!topic) throw new Error(`Unknown topic "${topicId}" of drill verse ${verseKey}`);
    const citation = getCitation(verseKey);
    const distractors = selectDistractors(topic, citation, shuffle(topics, getFraction));
    if (distractors.length < DISTRACTOR_COUNT) continue;
    items.push({ ...citation, topic, options: shuffle([topic, ...distractors], getFraction) });
    if (items.length === DRILL_ROUND_LENGTH) break;
  }
  return items;
}

/** Returns the stems of the words of `text`, without the generic ones. */
export function listDistinctiveStems(text: string): string[] {
  return listNormalizedWords(text)
    .map(({ spelling }) => stemmer(spelling))
    .filter((stem) => !GENERIC_STEMS.has(stem));
}

/**
 * A distractor is never linked to the verse or related to `topic`. One that a student could still defend is used
 * only when a small library offers no other.
 */
function selectDistractors(topic: Topic, { verse, linkedTopicIds }: DrillCitation, shuffledTopics: Topic[]): Topic[] {
  const verseStems = new Set(listDistinctiveStems(`${verse.blbText ?? ''} ${verse.kjvText}`));
  const linkedTopics = shuffledTopics.filter(({ id }) => linkedTopicIds.includes(id));
  const isAmbiguousDistractor = (other: Topic) =>
    other.groupName === topic.groupName ||
    linkedTopics.some((linkedTopic) => areRelated(linkedTopic, other)) ||
    listDistinctiveStems(other.name).some((stem) => verseStems.has(stem));

  const allowedTopics = shuffledTopics.filter(
    (other) => !linkedTopicIds.includes(other.id) && !areRelated(topic, other),
  );
  const unambiguousTopics: Topic[] = [];
  for (const other of allowedTopics) {
    if (!isAmbiguousDistractor(other)) unambiguousTopics.push(other);
    if (unambiguousTopics.length === DISTRACTOR_COUNT) return unambiguousTopics;
  }
  return [...unambiguousTopics, ...allowedTopics.filter(isAmbiguousDistractor)].slice(0, DISTRACTOR_COUNT);
}

function areRelated(left: Topic, right: Topic): boolean {
  return left.relatedTopicIds.includes(right.id) || right.relatedTopicIds.includes(left.id);
}
