import type { Href } from 'expo-router';
import { boolean, number, object, ref, string } from 'yup';

import { PRACTICE_MODES, type PracticeOptions } from '../../../domain/learn/practice-setup';
import type { PassageSummary } from '../../../domain/library/passage';

const optionsSchema = object({
  documentId: string().required(),
  firstSequence: number().integer().min(1).required(),
  lastSequence: number().integer().min(ref('firstSequence')).required(),
  mode: string().oneOf(PRACTICE_MODES).default('clauses'),
  isShuffled: boolean().default(false),
  isLargeType: boolean().default(false),
});

export function getPracticeHref(options: PracticeOptions): Href {
  const { documentId, firstSequence, lastSequence, mode, isShuffled, isLargeType } = options;
  return {
    pathname: '/practice/[documentId]',
    params: {
      documentId,
      firstSequence,
      lastSequence,
      mode,
      isShuffled: String(isShuffled),
      isLargeType: String(isLargeType),
    },
  };
}

/** Reveals the consecutive `passages` clause by clause, in order, whatever setup was last used. */
export function getRecitationHref(
  documentId: string,
  passages: PassageSummary[],
  { isLargeType }: { isLargeType: boolean },
): Href {
  return getPracticeHref({
    documentId,
    ...getSequenceRange(passages),
    mode: 'clauses',
    isShuffled: false,
    isLargeType,
  });
}

export function getPracticeSetupHref(catechismId: string): Href {
  return { pathname: '/practice', params: { catechismId } };
}

export function getSequenceRange(passages: PassageSummary[]): Pick<PracticeOptions, 'firstSequence' | 'lastSequence'> {
  const sequences = passages.map((passage) => passage.sequence);
  return { firstSequence: Math.min(...sequences), lastSequence: Math.max(...sequences) };
}

/** The inverse of `getPracticeHref`. Returns undefined for a malformed link. */
export function parsePracticeParams(params: object): PracticeOptions | undefined {
  return optionsSchema.isValidSync(params) ? optionsSchema.cast(params) : undefined;
}
