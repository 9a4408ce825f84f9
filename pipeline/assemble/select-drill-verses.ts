import { groupBy } from '../../src/domain/collections/group-by';
import { type DrillCandidate, listDistinctiveStems } from '../../src/domain/learn/drill';
import type { Proof } from '../../src/domain/library/passage';
import type { Topic } from '../../src/domain/library/topic';
import { isWholeChapter } from '../../src/domain/scripture/reference';
import type { Verse } from '../../src/domain/scripture/verse';
import { listVerseKeys } from '../../src/domain/scripture/verse-key';
import type { AssembledPassage, Library } from './library';

/** A verse from a longer range is often only the context of the verse that makes the point. */
const MAX_RANGE_VERSE_COUNT = 2;
const MAX_VERSES_PER_TOPIC = 8;
/** Drops the weakest verses of the topics that have few proofs. */
const MAX_VERSE_COUNT = 450;
const MIN_TRANSLATION_LENGTH_RATIO = 0.6;

type VerseTexts = Pick<Verse, 'blbText' | 'kjvText'>;

interface DrillVerse extends DrillCandidate {
  /** The proof that the feedback shows. */
  passageId: string;
  proofNumber: number;
}

/** A citation of one verse by a primary passage on `topic`. */
interface TopicCitation {
  verseKey: number;
  verseTexts: VerseTexts;
  topic: Topic;
  passage: AssembledPassage;
  proof: Proof;
  /** 1 divided by the number of the passage's primary topics, since the verse may be cited for any of them. */
  topicWeight: number;
}

interface ScoredVerse extends DrillVerse {
  score: number;
}

/** Gives each cited verse its highest-scoring topic, and keeps the highest-scoring verses of each topic. */
export function selectDrillVerses(library: Library): DrillVerse[] {
  const citationGroups = groupBy(listTopicCitations(library), ({ verseKey, topic }) => `${verseKey} ${topic.id}`);
  const rankedVerses = [...citationGroups.values()].map(scoreVerse).sort(compareScores);
  const distinctVerses = [...groupBy(rankedVerses, (verse) => verse.verseKey).values()].map(([best]) => best);
  return [...groupBy(distinctVerses, (verse) => verse.topicId).values()]
    .flatMap((verses) => verses.slice(0, MAX_VERSES_PER_TOPIC))
    .sort(compareScores)
    .slice(0, MAX_VERSE_COUNT)
    .map(({ score, ...verse }) => verse);
}

function compareScores(left: ScoredVerse, right: ScoredVerse): number {
  return right.score - left.score;
}

/** A rejection of errors has no primary topic, so its proofs never count. */
function listTopicCitations({ bible, topics, topicLinks, passagesById }: Library): TopicCitation[] {
  const primaryLinks = groupBy(
    topicLinks.filter((link) => link.isPrimary),
    (link) => link.passageId,
  );
  return [...passagesById.values()].flatMap((passage) => {
    const primaryTopics = topics.filter(({ id }) => primaryLinks.get(passage.id)?.some((link) => link.topicId === id));
    const topicWeight = 1 / primaryTopics.length;
    return passage.proofs.flatMap((proof) =>
      listUsableVerseKeys(proof).flatMap((verseKey) => {
        const verseTexts = bible.get(verseKey);
        if (!verseTexts || !isCompleteInBothTranslations(verseTexts)) return [];
        return primaryTopics.map((topic) => ({ verseKey, verseTexts, topic, passage, proof, topicWeight }));
      }),
    );
  });
}

function listUsableVerseKeys({ references }: Proof): number[] {
  return references
    .filter((reference) => !isWholeChapter(reference) && !reference.isSuspectedMisprint)
    .map(listVerseKeys)
    .filter((verseKeys) => verseKeys.length <= MAX_RANGE_VERSE_COUNT)
    .flat();
}

/** A translation that omits much of a verse, as the BLB does in 1 John 5:7, may omit the words that make the point. */
function isCompleteInBothTranslations({ blbText, kjvText }: VerseTexts): boolean {
  return blbText === null || blbText.length >= kjvText.length * MIN_TRANSLATION_LENGTH_RATIO;
}

/** The score is each document's highest `topicWeight`, summed, plus a bonus for a verse that uses the topic's words. */
function scoreVerse(citations: [TopicCitation, ...TopicCitation[]]): ScoredVerse {
  const [{ verseKey, verseTexts, topic }] = citations;
  const verseText = `${verseTexts.blbText ?? ''} ${verseTexts.kjvText}`;
  const topicText = [topic.name, ...topic.aliases, topic.description].join(' ');
  const documentWeights = [...groupBy(citations, ({ passage }) => passage.documentId).values()].map((group) =>
    Math.max(...group.map((citation) => citation.topicWeight)),
  );
  const wordingBonus =
    Math.min(1, countSharedStems(verseText, topic.name)) + Math.min(2, countSharedStems(verseText, topicText)) / 2;

  const getCitationScore = ({ topicWeight, proof }: TopicCitation) =>
    topicWeight * (1 + countSharedStems(proof.proofSpanExcerpt, `${topicText} ${verseText}`));
  const bestCitation = citations.reduce((best, next) =>
    getCitationScore(next) > getCitationScore(best) ? next : best,
  );
  return {
    verseKey,
    topicId: topic.id,
    documentCount: documentWeights.length,
    passageId: bestCitation.passage.id,
    proofNumber: bestCitation.proof.number,
    score: documentWeights.reduce((sum, topicWeight) => sum + topicWeight, wordingBonus),
  };
}

function countSharedStems(leftText: string, rightText: string): number {
  const leftStems = new Set(listDistinctiveStems(leftText));
  return new Set(listDistinctiveStems(rightText).filter((stem) => leftStems.has(stem))).size;
}
