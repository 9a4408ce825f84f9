import { CONTENT_DATABASE_PATH } from '../../pipeline/paths';
import { loadContent } from '../../src/content/content';
import { listDecks } from '../../src/content/deck-queries';
import { getDrillCitation, listDrillCandidates } from '../../src/content/drill-queries';
import { listPassages } from '../../src/content/passage-queries';
import { listTopics } from '../../src/content/topic-queries';
import { checkTypedAnswer, MAX_TYPED_ANSWER_LENGTH } from '../../src/domain/learn/check-typed-answer';
import { createDrillRound } from '../../src/domain/learn/drill';
import { encodeVerseKey } from '../../src/domain/scripture/verse-key';
import { createSeededRandomSource } from '../fakes/create-seeded-random-source';
import { openSqlDatabase } from '../open-sql-database';

const database = openSqlDatabase(CONTENT_DATABASE_PATH);
const questions = listDecks(loadContent(database)).flatMap((deck) => listPassages(database, deck.id));
const candidates = listDrillCandidates(database);

const findTopicId = (bookCode: string, chapter: number, verse: number) =>
  candidates.find(({ verseKey }) => verseKey === encodeVerseKey({ bookCode, chapter, verse }))?.topicId;

describe('decks', () => {
  it('contain 432 questions', () => {
    expect(questions.filter((passage) => passage.title)).toHaveLength(432);
  });

  it('number each question by its position, which the range picker relies on', () => {
    expect(questions.filter(({ number, sequence }) => number !== String(sequence))).toEqual([]);
  });

  it('accept every answer typed in lower case without punctuation', () => {
    const typeAnswer = (body: string) =>
      body
        .toLowerCase()
        .replace(/[’]/g, '')
        .replace(/[^a-z]+/g, ' ');

    expect(questions.filter(({ body }) => !checkTypedAnswer(body, typeAnswer(body)).isPerfect)).toEqual([]);
  });

  it('have no answer near the typing limit', () => {
    expect(Math.max(...questions.map(({ body }) => body.length)) * 2).toBeLessThan(MAX_TYPED_ANSWER_LENGTH);
  });
});

describe('drill', () => {
  it('backs every verse with a usable citation by a primary passage on its topic', () => {
    const unsupportedVerses = database.getAll(
      `SELECT verseKey FROM drillVerses EXCEPT
       SELECT verseKey FROM drillVerses
       JOIN citations USING (verseKey, passageId, proofNumber) JOIN topicLinks USING (topicId, passageId)
       JOIN passages ON passages.id = passageId
       WHERE isPrimary AND NOT (isWholeChapter OR isSuspectedMisprint OR isRejection)`,
    );

    expect(unsupportedVerses).toEqual([]);
  });

  it('finds three distractors for every verse', () => {
    const input = {
      topics: listTopics(database),
      getCitation: (verseKey: number) => getDrillCitation(database, verseKey),
      getFraction: createSeededRandomSource().getFraction,
    };

    expect(
      candidates.filter((candidate) => createDrillRound({ ...input, candidates: [candidate] }).length === 0),
    ).toEqual([]);
  });

  it('excludes 1 John 5:7, most of which the BLB omits', () => {
    expect(findTopicId('1JN', 5, 7)).toBeUndefined();
  });

  it('does not assign Acts 1:11, on the ascension, to the resurrection topic', () => {
    expect(findTopicId('ACT', 1, 11)).not.toBe('resurrection-of-christ');
  });
});
