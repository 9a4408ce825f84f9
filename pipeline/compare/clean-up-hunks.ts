import type { ComparisonSide } from '../../src/domain/compare/diff-segment';
import { createWordSet } from '../../src/domain/text/words';
import type { Token } from './split-tokens';

export type TokenPair = Record<ComparisonSide, Token[]>;

/** The tokens of the base that one change deletes, and those of the revision that it inserts. `end` is exclusive. */
export type Hunk = Record<ComparisonSide, { start: number; end: number }>;

const FUNCTION_WORDS = createWordSet(
  `a all also an and any are as at be being but by for from hath have he her him his in into is it its may no nor not of
   on or our shall so such that the their them these they this those to unto upon us was we were which who whom with`,
);

/** A run of only these words never separates two changes. */
const NEGLIGIBLE_WORDS = ['the', 'of'];

// An unchanged run is a spurious match when its weight is at most the word count of each change beside it.
const FUNCTION_WORD_WEIGHT = 0.5;
const CONTENT_WORD_WEIGHT = 3;
/** A heavier run is shared wording, however long the changes around it are. */
const MAX_MERGED_RUN_WEIGHT = 6;

const CLAUSE_END_PATTERN = /[,;:.?!)]\s*$/;

/** Turns the hunks of a shortest edit script, which matches every stray "the" and "of", into whole phrases. */
export function cleanUpHunks(hunks: Hunk[], tokens: TokenPair): Hunk[] {
  return mergeHunks(hunks, tokens)
    .map((hunk) => trimHunk(hunk, tokens))
    .map((hunk, index, trimmedHunks) => alignHunkWithClause(hunk, trimmedHunks[index - 1], tokens));
}

function mergeHunks(hunks: Hunk[], tokens: TokenPair): Hunk[] {
  const mergedHunks: Hunk[] = [];
  for (let hunk of hunks) {
    // A merge lengthens the hunk, which can make the run before it a spurious match too.
    let previousHunk = mergedHunks.at(-1);
    while (previousHunk && shouldMerge(previousHunk, hunk, tokens)) {
      hunk = joinHunks(previousHunk, hunk);
      mergedHunks.pop();
      previousHunk = mergedHunks.at(-1);
    }
    mergedHunks.push(hunk);
  }
  return mergedHunks;
}

function shouldMerge(first: Hunk, second: Hunk, tokens: TokenPair): boolean {
  const unchangedTokens = tokens.base.slice(first.base.end, second.base.start);
  // Merging two insertions, or two deletions, usually shows the words between them as both deleted and inserted.
  const isOneSided = (side: ComparisonSide) => countTokens(first, side) + countTokens(second, side) === 0;
  if (isOneSided('base') || isOneSided('revision')) {
    const isNegligibleRun = unchangedTokens.every(({ key }) => NEGLIGIBLE_WORDS.includes(key));
    return isNegligibleRun || isOneRunAfterTrimming(joinHunks(first, second), tokens);
  }
  const weight = unchangedTokens.reduce(
    (sum, { key }) => sum + (FUNCTION_WORDS.has(key) ? FUNCTION_WORD_WEIGHT : CONTENT_WORD_WEIGHT),
    0,
  );
  return weight <= Math.min(getHunkLength(first), getHunkLength(second), MAX_MERGED_RUN_WEIGHT);
}

function isOneRunAfterTrimming(hunk: Hunk, tokens: TokenPair): boolean {
  const trimmedHunk = trimHunk(hunk, tokens);
  return countTokens(trimmedHunk, 'base') === 0 || countTokens(trimmedHunk, 'revision') === 0;
}

/** Removes the words that both sides of `hunk` start or end with. */
function trimHunk(hunk: Hunk, tokens: TokenPair): Hunk {
  const { base, revision } = hunk;
  if (countTokens(hunk, 'base') === 0 || countTokens(hunk, 'revision') === 0) return hunk;
  if (isSameWord(tokens, base.start, revision.start)) return trimHunk(moveHunkBounds(hunk, 1, 0), tokens);
  if (isSameWord(tokens, base.end - 1, revision.end - 1)) return trimHunk(moveHunkBounds(hunk, 0, -1), tokens);
  return hunk;
}

/**
 * An insertion or deletion that ends with the word before it can stand one word earlier. Moves `hunk` back to where
 * it ends a clause, if it can: "faith, and [hope, and] love" becomes "faith, [and hope,] and love".
 */
function alignHunkWithClause(hunk: Hunk, previousHunk: Hunk | undefined, tokens: TokenPair): Hunk {
  if (countTokens(hunk, 'base') > 0 && countTokens(hunk, 'revision') > 0) return hunk;
  const side = countTokens(hunk, 'base') > 0 ? 'base' : 'revision';
  const minBaseStart = previousHunk ? previousHunk.base.end + 1 : 0;

  for (let candidate = hunk; candidate.base.start >= minBaseStart; candidate = moveHunkBounds(candidate, -1, -1)) {
    if (CLAUSE_END_PATTERN.test(tokens[side][candidate[side].end - 1]?.text ?? '')) return candidate;
    if (!isSameWord(tokens, candidate.base.end - 1, candidate.revision.end - 1)) break;
  }
  return hunk;
}

function isSameWord(tokens: TokenPair, baseIndex: number, revisionIndex: number): boolean {
  return tokens.base[baseIndex]?.key === tokens.revision[revisionIndex]?.key;
}

function joinHunks(first: Hunk, second: Hunk): Hunk {
  return {
    base: { start: first.base.start, end: second.base.end },
    revision: { start: first.revision.start, end: second.revision.end },
  };
}

function moveHunkBounds({ base, revision }: Hunk, startOffset: number, endOffset: number): Hunk {
  return {
    base: { start: base.start + startOffset, end: base.end + endOffset },
    revision: { start: revision.start + startOffset, end: revision.end + endOffset },
  };
}

function countTokens(hunk: Hunk, side: ComparisonSide): number {
  return hunk[side].end - hunk[side].start;
}

function getHunkLength(hunk: Hunk): number {
  return Math.max(countTokens(hunk, 'base'), countTokens(hunk, 'revision'));
}
