import { parseTsv } from '../parse/parse-tsv';
import type { SourceFile } from '../read/source-file';
import { assertUnique } from '../validate/assert-unique';
import type { PassagesById } from './library';
import { parsePassageList } from './parse-passage-list';

/** Maps each passage to the passages of other documents that share a row of `file` with it, in file order. */
export function assembleRelatedPassageIds(file: SourceFile, passagesById: PassagesById): Map<string, string[]> {
  const rows = parseTsv(file, ['subject', 'passages']);
  assertUnique(rows, 'subject', (row) => row.subject);

  const relatedPassageIds = new Map<string, string[]>();
  for (const row of rows) {
    const passages = parsePassageList(row, passagesById, 'parallel');
    for (const { id, documentId } of passages) {
      const otherIds = passages.filter((other) => other.documentId !== documentId).map((other) => other.id);
      relatedPassageIds.set(id, [...new Set([...(relatedPassageIds.get(id) ?? []), ...otherIds])]);
    }
  }
  return relatedPassageIds;
}
