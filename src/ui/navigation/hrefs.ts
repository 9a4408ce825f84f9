import type { Href } from 'expo-router';

import { formatReferenceId, type ScriptureReference } from '../../domain/scripture/reference';

// Features link to each other's screens through these functions, so a link needs no import of the other feature.

export function getDocumentHref(documentId: string): Href {
  return { pathname: '/document/[documentId]', params: { documentId } };
}

export function getDocumentSearchHref(documentId: string): Href {
  return { pathname: '/document-search/[documentId]', params: { documentId } };
}

/** The Reader highlights the matches of the search `query`, or the spans of the proofs with `proofNumbers`. */
export function getPassageHref(
  passageId: string,
  { proofNumbers, ...options }: { query?: string; proofNumbers?: number[] } = {},
): Href {
  const proofs = proofNumbers && { proofs: proofNumbers.join(',') };
  return { pathname: '/passage/[passageId]', params: { passageId, ...options, ...proofs } };
}

/** Returns the argument of `router.setParams` that shows another passage in the open Reader, without highlights. */
export function getPagingParams(passageId: string) {
  return { passageId, query: undefined, proofs: undefined };
}

/** `highlightedReference` is a part of `reference` that Verse Detail marks and scrolls to. */
export function getVerseHref(reference: ScriptureReference, highlightedReference?: ScriptureReference): Href {
  const highlight = highlightedReference && { highlight: formatReferenceId(highlightedReference) };
  return { pathname: '/verse/[referenceId]', params: { referenceId: formatReferenceId(reference), ...highlight } };
}

export function getPlayerHref(documentId: string): Href {
  return { pathname: '/listen/[documentId]', params: { documentId } };
}

export function getBookHref(bookCode: string): Href {
  return { pathname: '/scripture/[bookCode]', params: { bookCode } };
}

export function getChapterHref(bookCode: string, chapter: number): Href {
  return { pathname: '/scripture/[bookCode]/[chapter]', params: { bookCode, chapter } };
}

/** With `passageId`, Compare opens at that paragraph of either compared document. */
export function getCompareHref(passageId?: string): Href {
  return { pathname: '/compare', params: passageId ? { passageId } : {} };
}

export function getTopicHref(topicId: string): Href {
  return { pathname: '/topic/[topicId]', params: { topicId } };
}
