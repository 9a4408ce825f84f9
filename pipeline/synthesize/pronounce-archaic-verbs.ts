import { getPhonemes, type Pronunciations } from './flite';

/** An -eth form but not "teeth", or an -est form beside "thou", which tells it from "honest" or "rest". */
const ARCHAIC_VERB_PATTERN = /\b[a-z]+[^e ]eth\b|(?<=\bthou )[a-z]{2,}est\b|\b[a-z]{2,}est(?= thou\b)/g;
const SUFFIX_LENGTH = 3;

/**
 * Returns pronunciations of the -eth and -est verbs in `text`, which the engine's dictionary lacks. The -ing form
 * spells and sounds its stem the same way ("maketh" and "making", "sitteth" and "sitting"), so the rule takes the
 * engine's phonemes for that form and replaces the suffix.
 */
export function pronounceArchaicVerbs(text: string): Pronunciations {
  const verbs = [...new Set(text.match(ARCHAIC_VERB_PATTERN))];
  return Object.fromEntries(
    verbs.map((verb) => {
      const participle = `${verb.slice(0, -SUFFIX_LENGTH).replace(/i$/, 'y')}ing`;
      const suffixPhonemes = verb.endsWith('eth') ? 'ax0 th' : 'ax0 s t';
      return [verb, getPhonemes(participle).replace(/\S+ ng$/, suffixPhonemes)];
    }),
  );
}
