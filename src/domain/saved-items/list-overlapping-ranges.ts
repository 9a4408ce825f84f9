import { formatReferenceId, isSingleVerse, parseReferenceId, type ScriptureReference } from '../scripture/reference';
import { getVerseKeyRange } from '../scripture/verse-key';
import type { Target } from './target';

/** Returns the ranges and chapters among `targets` that share a verse with `reference`, other than itself, in order. */
export function listOverlappingRanges(targets: Target[], reference: ScriptureReference): ScriptureReference[] {
  const [firstKey, lastKey] = getVerseKeyRange(reference);
  const bookTargets = targets.filter(
    ({ targetType, targetId }) => targetType === 'verse' && targetId.startsWith(reference.bookCode),
  );
  const referenceIds = new Set(bookTargets.map((target) => target.targetId));
  referenceIds.delete(formatReferenceId(reference));
  return [...referenceIds]
    .flatMap((referenceId) => parseReferenceId(referenceId) ?? [])
    .filter((range) => {
      const [startKey, endKey] = getVerseKeyRange(range);
      return !isSingleVerse(range) && startKey <= lastKey && endKey >= firstKey;
    })
    .sort((left, right) => getVerseKeyRange(left)[0] - getVerseKeyRange(right)[0]);
}
