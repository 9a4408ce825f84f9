import type { ChangeStatus, ChapterPair, ComparedDocuments } from '../../domain/compare/comparison';
import { COMPARISON_SIDES } from '../../domain/compare/diff-segment';

export const STATUS_LABELS: Record<ChangeStatus, string> = {
  unchanged: 'Unchanged',
  revised: 'Revised',
  rewritten: 'Rewritten',
  added: 'Added',
  omitted: 'Omitted',
};

/** Returns "22.5, 22.6". */
export function formatPassageNumbers(passages: { number: string }[]): string {
  return passages.map((passage) => passage.number).join(', ');
}

/** Returns "Westminster ch. 25 · 1689 ch. 26", with no-break spaces that keep each half on one line. */
export function formatChapterNumbers({ sections }: ChapterPair, documents: ComparedDocuments): string {
  return COMPARISON_SIDES.flatMap((side) => {
    const section = sections[side];
    return section ? `${documents[side].shortName}\u00A0ch.\u00A0${section.number}` : [];
  }).join(' · ');
}

/** Returns the base's title of the chapter, or the revision's when it added the chapter. */
export function getChapterTitle({ sections }: ChapterPair): string {
  const section = sections.base ?? sections.revision;
  return section?.title ?? section?.label ?? '';
}

/** Returns "84% changed", or the status when a percentage would be 0 or 100 by definition. */
export function formatChapterChange({ status, changedFraction }: ChapterPair): string {
  if (status !== 'revised' && status !== 'rewritten') return STATUS_LABELS[status];
  return `${Math.ceil(changedFraction * 100)}% changed`;
}
