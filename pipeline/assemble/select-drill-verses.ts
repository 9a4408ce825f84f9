import { groupBy } from '../../src/domain/collections/group-by';
import { type DrillCandidate, listDistinctiveStems } from '../../src/domain/learn/drill';
import type { Proof } from '../../src/domain/library/passage';
import type { Topic } from '../../src/domain/library/topic';
import { isWholeChapter } from '../../src/domain/scripture/reference';
import { getVerseKeyRange } from '../../src/domain/scripture/verse-key';
import { getPassage } from './get-passage';
import type { AssembledPassage, Library } from './library';

/** A verse from a longer range is often only the context of the verse that makes the point. */
const MAX_RANGE_VERSE_COUNT = 2;
const MAX_VERSES_PER_TOPIC = 10;

export interface DrillVerse extends DrillCandidate {
  /** The proof that the feedback shows. */
  passageId: string;
  proofNumber: number;
}

/** A citation of one verse by a main passage on `topic`. */
interface TopicCitation {
  verseKey: number;
  topic: Topic;
  passage: AssembledPassage;
  proof: Proof;
}

interface ScoredVerse extends DrillVerse {
  score: number;
}

/** Gives each cited verse its best-supported topic, and keeps the best-supported verses of each topic. */
export function selectDrillVerses(library: Library): DrillVerse[] {
  const citationGroups = groupBy(listTopicCitations(library), ({ verseKey, topic }) => `${verseKey} ${topic.id}`);
  const rankedVerses = [...citationGroups.values()]
    .map((citations) => scoreVerse(citations, library))
    .sort((left, right) => right.score - left.score);
  const distinctVerses = [...groupBy(rankedVerses, (verse) => verse.verseKey).values()].map(([best]) => best);
  return [...groupBy(distinctVerses, (verse) => verse.topicId).values()]
    .flatMap((verses) => verses.slice(0, MAX_VERSES_PER_TOPIC))
    .map(({ score, ...verse }) => verse);
}

/** A rejection of errors has no primary topic, so its proofs never count. */
function listTopicCitations({ topics, topicLinks, passagesById }: Library): TopicCitation[] {
  return topics.flatMap((topic) =>
    topicLinks
      .filter((link) => link.topicId === topic.id && link.isPrimary)
      .map((link) => getPassage(passagesById, link.passageId, { filePath: 'topics.yaml' }))
      .flatMap((passage) =>
        passage.proofs.flatMap((proof) =>
          listUsableVerseKeys(proof).map((verseKey) => ({ verseKey, topic, passage, proof })),
        ),
      ),
  );
}

function listUsableVerseKeys({ references }: Proof): number[] {
  return references
    .filter((reference) => !isWholeChapter(reference) && !reference.isSuspectedMisprint)
    .map(getVerseKeyRange)
    .filter(([firstKey, lastKey]) => lastKey - firstKey < MAX_RANGE_VERSE_COUNT)
    .flatMap(([firstKey, lastKey]) => Array.from({ length: lastKey - firstKey + 1 }, (_, index) => firstKey + index));
}

function scoreVerse(citations: [TopicCitation, ...TopicCitation[]], { bible }: Library): ScoredVerse {
  const [{ verseKey, topic }] = citations;
  const texts = bible.get(verseKey);
  const verseStems = new Set(listDistinctiveStems(`${texts?.blbText ?? ''} ${texts?.kjvText}`));
  const countSharedStems = (text: string) =>
    new Set(listDistinctiveStems(text).filter((stem) => stem.length > 3 && verseStems.has(stem))).size;
  const clearestCitation = citations.reduce((best, citation) =>
    countSharedStems(citation.proof.proofSpanExcerpt) > countSharedStems(best.proof.proofSpanExcerpt) ? citation : best,
  );
  const documentCount = new Set(citations.map(({ passage }) => passage.documentId)).size;
  const isTopicNamed = countSharedStems([topic.name, ...topic.aliases].join(' ')) > 0;
  return {
    verseKey,
    topicId: topic.id,
    documentCount,
    passageId: clearestCitation.passage.id,
    proofNumber: clearestCitation.proof.number,
    score: documentCount + (isTopicNamed ? 1.5 : 0) + citations.length / 100,
  };
}
