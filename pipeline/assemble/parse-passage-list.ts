import { ContentError } from '../content-error';
import { splitList, type TsvRow } from '../parse/parse-tsv';
import { assertUniqueValues } from '../validate/assert-unique';
import { getPassage } from './get-passage';
import type { AssembledPassage, PassagesById } from './library';

/**
 * Resolves the `passages` cell of a row. Throws for a repeated or unknown id, and for a rejection of errors.
 * `itemName` names one of the passages in that error: "parallel".
 */
export function parsePassageList(
  { passages: cell, location }: TsvRow<'passages'>,
  passagesById: PassagesById,
  itemName: string,
): AssembledPassage[] {
  const passageIds = splitList(cell);
  assertUniqueValues(passageIds, 'passage', location);
  const passages = passageIds.map((passageId) => getPassage(passagesById, passageId, location));
  const rejection = passages.find((passage) => passage.isRejection);
  if (rejection) throw new ContentError(`Rejection "${rejection.id}" is listed as a ${itemName}`, location);
  return passages;
}
