import { CONTENT_DIRECTORY } from '../paths';
import { readSourceFile } from '../read/source-file';
import { createScript } from './create-script';
import { getPhonemes } from './flite';
import { parseLexicon } from './parse-lexicon';
import { pronounceArchaicVerbs } from './pronounce-archaic-verbs';

const lexicon = parseLexicon(readSourceFile(CONTENT_DIRECTORY, 'lexicon.tsv'));

function getSpokenPhonemes(body: string) {
  const { answerClauses, pronunciations } = createScript({ id: 'test.1', number: '1', title: 'Why?', body }, lexicon);
  return getPhonemes(answerClauses.join(' '), pronunciations);
}

describe('the lexicon', () => {
  it('is followed by the engine in every entry', () => {
    const ignoredEntries = lexicon.filter(
      ({ word, phrase, phonemes }) => !getSpokenPhonemes(phrase || word).includes(phonemes),
    );

    expect(ignoredEntries).toEqual([]);
  });

  it('gives a homograph both of its readings in one clause', () => {
    expect(getSpokenPhonemes('the use that we use')).toMatch(/y uw\d s .* y uw1 z$/);
  });

  it('applies to a possessive', () => {
    expect(getSpokenPhonemes('Pilate’s')).toBe('p ay1 l ax0 t s');
  });
});

describe('pronounceArchaicVerbs', () => {
  it.each([
    ['he maketh', { maketh: 'm ey1 k ax0 th' }],
    ['he sitteth', { sitteth: 's ih1 t ax0 th' }],
    ['he applieth', { applieth: 'ax0 p l ay1 ax0 th' }],
    ['what takest thou', { takest: 't ey1 k ax0 s t' }],
    ['thou believest', { believest: 'b ih0 l iy1 v ax0 s t' }],
  ])('pronounces the verb in "%s"', (text, expected) => {
    expect(pronounceArchaicVerbs(text)).toEqual(expected);
  });

  it('returns no pronunciation for other words with these endings', () => {
    expect(pronounceArchaicVerbs('thou rest, and the honest teeth')).toEqual({});
  });
});
