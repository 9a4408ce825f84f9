import { diffArrays } from 'diff';

import type { DiffSegment } from '../../src/domain/compare/diff-segment';
import { cleanUpHunks, type Hunk, type TokenPair } from './clean-up-hunks';
import { joinOpenCompounds, splitTokens, type Token } from './split-tokens';

/** Returns the word diff of two texts, in which spelling, case and punctuation alone are no change. */
export function diffTexts(baseText: string, revisionText: string): DiffSegment[] {
  const baseTokens = splitTokens(baseText);
  const revisionTokens = splitTokens(revisionText);
  const tokens = {
    base: joinOpenCompounds(baseTokens, revisionTokens),
    revision: joinOpenCompounds(revisionTokens, baseTokens),
  };
  return createSegments(cleanUpHunks(findHunks(tokens), tokens), tokens);
}

/** Returns one hunk for each run of deleted or inserted tokens of the shortest edit script. */
function findHunks({ base, revision }: TokenPair): Hunk[] {
  const changes = diffArrays(base, revision, { comparator: (left, right) => left.key === right.key });
  const hunks: Hunk[] = [];
  let baseIndex = 0;
  let revisionIndex = 0;
  for (const { added, removed, count } of changes) {
    const hunk = {
      base: { start: baseIndex, end: added ? baseIndex : baseIndex + count },
      revision: { start: revisionIndex, end: removed ? revisionIndex : revisionIndex + count },
    };
    if (added || removed) hunks.push(hunk);
    baseIndex = hunk.base.end;
    revisionIndex = hunk.revision.end;
  }
  return hunks;
}

function createSegments(hunks: Hunk[], { base, revision }: TokenPair): DiffSegment[] {
  const createEqualSegment = (hunkBefore?: Hunk, hunkAfter?: Hunk): DiffSegment => {
    const baseText = joinTokens(base.slice(hunkBefore?.base.end, hunkAfter?.base.start));
    const text = joinTokens(revision.slice(hunkBefore?.revision.end, hunkAfter?.revision.start));
    return baseText === text ? { op: 'eq', text } : { op: 'eq', text, baseText };
  };
  const segments = hunks.flatMap((hunk, index): DiffSegment[] => [
    createEqualSegment(hunks[index - 1], hunk),
    { op: 'del', text: joinTokens(base.slice(hunk.base.start, hunk.base.end)) },
    { op: 'ins', text: joinTokens(revision.slice(hunk.revision.start, hunk.revision.end)) },
  ]);
  return [...segments, createEqualSegment(hunks.at(-1))].filter((segment) => segment.text !== '');
}

function joinTokens(tokens: Token[]): string {
  return tokens.map((token) => token.text).join('');
}
