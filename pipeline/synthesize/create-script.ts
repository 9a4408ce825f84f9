import { listSpokenClauses } from '../../src/domain/audio/audio-track';
import type { Passage } from '../../src/domain/library/passage';
import type { Pronunciations } from './flite';
import { normalizeSpeechText } from './normalize-speech-text';
import type { LexiconEntry } from './parse-lexicon';

export type Question = Pick<Passage, 'id' | 'number' | 'title' | 'body'>;

/** The engine's input for one question. It holds only the lexicon entries that the question uses. */
export interface Script {
  announcement: string;
  questionClauses: string[];
  answerClauses: string[];
  pronunciations: Pronunciations;
}

export function createScript(question: Question, lexicon: LexiconEntry[]): Script {
  const pronunciations: Pronunciations = {};
  const clauses = listSpokenClauses(question).map(({ field, start, end }) => {
    const text = normalizeSpeechText((question[field] ?? '').slice(start, end));
    const words = text.match(/[a-z]+/g) ?? [];
    let wordIndex = 0;
    const spokenText = text.replace(/[a-z]+/g, (word) => {
      const entry = findEntry(lexicon, words, wordIndex++);
      if (!entry) return word;
      const spelling = respellWord(entry);
      pronunciations[spelling] = entry.phonemes;
      return spelling;
    });
    return { field, spokenText };
  });

  return {
    announcement: `question ${question.number}.`,
    questionClauses: clauses.filter(({ field }) => field === 'title').map(({ spokenText }) => spokenText),
    answerClauses: clauses.filter(({ field }) => field === 'body').map(({ spokenText }) => spokenText),
    pronunciations,
  };
}

/** Finds the entry for `words[wordIndex]`. An entry whose phrase matches takes precedence over one without. */
function findEntry(lexicon: LexiconEntry[], words: string[], wordIndex: number): LexiconEntry | undefined {
  const entries = lexicon.filter(({ word }) => word === words[wordIndex]);
  const isInPhrase = ({ word, phrase }: LexiconEntry) => {
    const phraseWords = phrase.split(' ');
    const startIndex = wordIndex - phraseWords.indexOf(word);
    return phraseWords.every((phraseWord, index) => phraseWord === words[startIndex + index]);
  };
  return entries.find(isInPhrase) ?? entries.find(({ phrase }) => phrase === '');
}

/**
 * Returns a spelling that is unique to the pronunciation. The engine's lexicon holds one pronunciation for each
 * spelling, and its built-in rules for "lead" and "read" override even that. The result starts and ends like the word,
 * because the engine spells out a word whose start or end it finds unpronounceable.
 */
function respellWord({ word, phonemes }: LexiconEntry): string {
  return word + phonemes.replace(/[^a-z]/g, '') + word;
}
