import { formatVersesText } from './format-verses-text';
import { createVerseReference } from './reference';
import type { Verse } from './verse';

function createVerse(fields: Pick<Verse, 'verse' | 'blbText' | 'kjvText'>): Verse {
  return { bookCode: 'ACT', chapter: 8, key: 0, citationCount: 0, ...fields };
}

it('labels the verse of a range that falls back to the KJV', () => {
  const verses = [
    createVerse({ verse: 36, blbText: 'Behold, water.', kjvText: 'See, here is water.' }),
    createVerse({ verse: 37, blbText: null, kjvText: 'And Philip said.' }),
  ];
  const reference = { bookCode: 'ACT', startChapter: 8, startVerse: 36, endChapter: 8, endVerse: 37 };

  expect(formatVersesText(reference, verses, 'BLB')).toBe(
    '36 Behold, water.\n37 And Philip said. (KJV)\n\n— Acts 8:36–37 (BLB)',
  );
});

it('does not cite the BLB when it has none of the verses', () => {
  const verse = createVerse({ verse: 37, blbText: null, kjvText: 'And Philip said.' });

  expect(formatVersesText(createVerseReference(verse), [verse], 'BLB')).toBe('And Philip said. (KJV)\n\n— Acts 8:37');
});
