import { encodeVerseKey } from '../../src/domain/scripture/verse-key';
import { assembleSampleLibrary } from '../../test/assemble-sample-library';
import { selectDrillVerses } from './select-drill-verses';

const drillVerses = selectDrillVerses(assembleSampleLibrary());

const findDrillVerse = (bookCode: string, chapter: number, verse: number) =>
  drillVerses.find(({ verseKey }) => verseKey === encodeVerseKey({ bookCode, chapter, verse }));

it('gives a verse the primary topic and the proof of its citing passage', () => {
  expect(findDrillVerse('PHP', 4, 6)).toMatchObject({ topicId: 'prayer', passageId: 'catechism.11', proofNumber: 2 });
});

it('counts the documents that cite a verse on its topic', () => {
  expect(findDrillVerse('2TI', 3, 16)?.documentCount).toBe(3);
});

it('excludes a verse that is much shorter in the BLB', () => {
  expect(findDrillVerse('GEN', 1, 1)).toBeUndefined();
});

it.each([
  { reason: 'a whole-chapter proof', location: ['PSA', 119, 1] },
  { reason: 'a suspected misprint', location: ['LUK', 18, 31] },
  { reason: 'a range of three verses', location: ['MAT', 10, 30] },
  { reason: 'a passage without a primary topic', location: ['1JN', 3, 4] },
] as const)('excludes a verse cited only by $reason', ({ location: [bookCode, chapter, verse] }) => {
  expect(findDrillVerse(bookCode, chapter, verse)).toBeUndefined();
});
