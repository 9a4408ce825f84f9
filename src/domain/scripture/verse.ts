import type { VerseLocation } from './reference';

export const TRANSLATIONS = ['BLB', 'KJV'] as const;
export type Translation = (typeof TRANSLATIONS)[number];

export const TRANSLATION_NAMES: Record<Translation, string> = {
  BLB: 'Berean Literal Bible',
  KJV: 'King James Version',
};

/** A verse in KJV versification, which is why only the BLB text can be missing. */
export interface Verse extends VerseLocation {
  key: number;
  blbText: string | null;
  kjvText: string;
  /** Number of passages that cite the verse, whole-chapter citations aside. */
  citationCount: number;
}

/** Returns the text in `translation`, or in the KJV when the BLB omits the verse, and which of them it is. */
export function getVerseText(verse: Verse, translation: Translation): { text: string; translation: Translation } {
  return translation === 'BLB' && verse.blbText !== null
    ? { text: verse.blbText, translation: 'BLB' }
    : { text: verse.kjvText, translation: 'KJV' };
}
