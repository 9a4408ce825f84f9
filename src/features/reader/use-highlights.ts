import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { useContent } from '../../content/content-context';
import { getMatchPattern } from '../../content/search/resolve-query';
import type { Passage, PassageField, Proof } from '../../domain/library/passage';
import { findBestWindow } from '../../domain/search/create-snippet';
import { EMPTY_MATCH_PATTERN, findMatches, type MatchPattern } from '../../domain/search/find-matches';
import type { TextRange } from '../../domain/text/text-range';

/** About two lines of text, like the snippet that the user tapped. */
const BEST_WINDOW_LENGTH = 80;
const PROOF_NUMBERS_PATTERN = /^\d+(,\d+)*$/;

interface Highlights {
  /** In the passage's title or, without one, its section title. */
  title: TextRange[];
  editorialHeading: TextRange[];
  body: TextRange[];
  /** The offset in the body to scroll into view. */
  scrollTargetOffset: number | undefined;
}

/** Returns the ranges of `passage` that the route's `proofs` or `query` parameter selects. */
export function useHighlights(passage: Passage, proofs: Proof[]): Highlights {
  const { query, proofs: proofsParam } = useLocalSearchParams();
  const { database } = useContent();
  return useMemo(() => {
    if (typeof proofsParam === 'string' && PROOF_NUMBERS_PATTERN.test(proofsParam)) {
      const proofNumbers = proofsParam.split(',').map(Number);
      return getProofHighlights(proofs.filter((proof) => proofNumbers.includes(proof.number)));
    }
    const pattern = typeof query === 'string' ? getMatchPattern(database, query) : EMPTY_MATCH_PATTERN;
    return getSearchHighlights(passage, pattern);
  }, [database, passage, proofs, proofsParam, query]);
}

function getProofHighlights(proofs: Proof[]): Highlights {
  const listSpans = (field: PassageField) =>
    proofs.filter((proof) => proof.field === field).map((proof) => proof.proofSpan);
  const title = listSpans('title');
  const body = listSpans('body');
  // A span in the title is in view without scrolling.
  return { title, editorialHeading: [], body, scrollTargetOffset: title.length > 0 ? undefined : body[0]?.start };
}

function getSearchHighlights(passage: Passage, pattern: MatchPattern): Highlights {
  const body = findMatches(passage.body, pattern);
  return {
    title: findMatches(passage.title ?? passage.sectionTitle ?? '', pattern),
    editorialHeading: findMatches(passage.editorialHeading ?? '', pattern),
    body,
    scrollTargetOffset: findBestWindow(body, BEST_WINDOW_LENGTH)[0]?.start,
  };
}
