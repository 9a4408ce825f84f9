const QUESTION_WORDS = ['how', 'what', 'when', 'where', 'who', 'why'];
const AUXILIARY_VERBS = [
  'am',
  'are',
  'can',
  'did',
  'do',
  'is',
  'may',
  'must',
  'shall',
  'should',
  'was',
  'were',
  'will',
];

/** Returns the question word that opens `terms`, "whether" for a yes-no question, or null for a statement. */
export function getQuestionType([firstTerm = '']: string[]): string | null {
  if (QUESTION_WORDS.includes(firstTerm)) return firstTerm;
  if (firstTerm === 'which') return 'what';
  return AUXILIARY_VERBS.includes(firstTerm) ? 'whether' : null;
}
