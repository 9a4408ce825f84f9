import { ContentError } from '../content-error';
import { parseTsv } from '../parse/parse-tsv';
import type { SourceFile } from '../read/source-file';

const VOWEL_PATTERN = /^(aa|ae|ah|ao|aw|ax|ay|eh|er|ey|ih|iy|ow|oy|uh|uw)[01]$/;
const CONSONANT_PATTERN = /^([bdfgklmnprstvwyz]|ch|dh|hh|jh|ng|sh|th|zh)$/;

export interface LexiconEntry {
  word: string;
  phonemes: string;
  /** Limits the entry to a homograph's occurrences in this phrase. Empty when the entry applies everywhere. */
  phrase: string;
}

export function parseLexicon(file: SourceFile): LexiconEntry[] {
  return parseTsv(file, ['word', 'phonemes', 'phrase']).map(({ word, phonemes, phrase, location }) => {
    if (!/^[a-z]+$/.test(word)) throw new ContentError(`Expected a lowercase word, found "${word}"`, location);
    if (phrase && !(/^[a-z ]+$/.test(phrase) && phrase.split(' ').includes(word))) {
      throw new ContentError(`Expected lowercase words that include "${word}", found "${phrase}"`, location);
    }
    const unknownPhoneme = phonemes
      .split(' ')
      .find((name) => !VOWEL_PATTERN.test(name) && !CONSONANT_PATTERN.test(name));
    if (unknownPhoneme !== undefined) throw new ContentError(`Unknown phoneme "${unknownPhoneme}"`, location);
    return { word, phonemes, phrase };
  });
}
