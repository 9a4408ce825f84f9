import { ContentError, type SourceLocation } from '../content-error';
import type { AssembledPassage, PassagesById } from './library';

/** Resolves a passage id that is at `location` in the editorial data. */
export function getPassage(passagesById: PassagesById, passageId: string, location: SourceLocation): AssembledPassage {
  const passage = passagesById.get(passageId);
  if (!passage) throw new ContentError(`Unknown passage "${passageId}"`, location);
  return passage;
}
