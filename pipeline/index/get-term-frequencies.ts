/** BM25F parameters: the weight of an occurrence, and the strength of the length normalization (b). */
const FIELDS = [
  { name: 'title', weight: 3, lengthNormalization: 0.5 },
  { name: 'heading', weight: 2, lengthNormalization: 0.3 },
  { name: 'sectionTitle', weight: 1, lengthNormalization: 0.7 },
  { name: 'documentName', weight: 1, lengthNormalization: 0 },
  { name: 'body', weight: 1, lengthNormalization: 0.5 },
] as const;

export type FieldName = (typeof FIELDS)[number]['name'];

export interface IndexedPassage {
  ordinal: number;
  isRejection: boolean;
  terms: Record<FieldName, string[]>;
}

interface TermFrequency {
  term: string;
  passage: IndexedPassage;
  frequency: number;
}

/** Returns the BM25F frequency of each distinct term of each passage. */
export function getTermFrequencies(passages: IndexedPassage[]): TermFrequency[] {
  const fields = FIELDS.map((field) => {
    const lengths = passages.map(({ terms }) => terms[field.name].length).filter((length) => length > 0);
    return { ...field, averageLength: lengths.reduce((total, length) => total + length, 0) / lengths.length };
  });

  return passages.flatMap((passage) => {
    const frequencyByTerm = new Map<string, number>();
    for (const { name, weight, lengthNormalization, averageLength } of fields) {
      const terms = passage.terms[name];
      const lengthNorm = 1 - lengthNormalization + (lengthNormalization * terms.length) / averageLength;
      for (const term of terms) frequencyByTerm.set(term, (frequencyByTerm.get(term) ?? 0) + weight / lengthNorm);
    }
    return [...frequencyByTerm].map(([term, frequency]) => ({ term, passage, frequency }));
  });
}
