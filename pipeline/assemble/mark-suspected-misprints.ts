import { formatReferenceId } from '../../src/domain/scripture/reference';
import { ContentError } from '../content-error';
import { parseTsv } from '../parse/parse-tsv';
import type { SourceFile } from '../read/source-file';
import { getPassage } from './get-passage';
import type { PassagesById } from './library';

/** Sets `isSuspectedMisprint` on each proof reference that `file` lists. */
export function markSuspectedMisprints(file: SourceFile, passagesById: PassagesById): void {
  for (const row of parseTsv(file, ['passage', 'proof', 'reference'])) {
    const proof = getPassage(passagesById, row.passage, row.location).proofs[Number(row.proof) - 1];
    const reference = proof?.references.find((candidate) => formatReferenceId(candidate) === row.reference);
    if (!reference) {
      throw new ContentError(`Proof ${row.proof} of "${row.passage}" does not cite "${row.reference}"`, row.location);
    }
    reference.isSuspectedMisprint = true;
  }
}
