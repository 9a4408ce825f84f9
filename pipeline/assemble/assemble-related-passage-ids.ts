import { ContentError } from '../content-error';
import { parseTsv, splitList } from '../parse/parse-tsv';
import type { SourceFile } from '../read/source-file';
import { assertUnique, assertUniqueValues } from '../validate/assert-unique';
import { getPassage } from './get-passage';
import type { PassagesById } from './library';

/** Maps each passage to the passages of other documents that share a row of `file` with it, in file order. */
export function assembleRelatedPassageIds(file: SourceFile, passagesById: PassagesById): Map<string, string[]> {
  const rows = parseTsv(file, ['subject', 'passages']);
  assertUnique(rows, 'subject', (row) => row.subject);

  const relatedPassageIds = new Map<string, string[]>();
  for (const row of rows) {
    const passageIds = splitList(row.passages);
    assertUniqueValues(passageIds, 'passage', row.location);
    const passages = passageIds.map((passageId) => getPassage(passagesById, passageId, row.location));

    for (const { id, documentId, isRejection } of passages) {
      if (isRejection) throw new ContentError(`Rejection "${id}" is listed as a parallel`, row.location);
      const otherIds = passages.filter((other) => other.documentId !== documentId).map((other) => other.id);
      relatedPassageIds.set(id, [...new Set([...(relatedPassageIds.get(id) ?? []), ...otherIds])]);
    }
  }
  return relatedPassageIds;
}
