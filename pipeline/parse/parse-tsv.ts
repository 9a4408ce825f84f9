import { CsvError, parse } from 'csv-parse/sync';

import { ContentError, type SourceLocation } from '../content-error';
import type { SourceFile } from '../read/source-file';

export type TsvRow<Column extends string> = Record<Column, string> & { location: SourceLocation };

/** Parses tab-separated values without quoting. With `hasHeader`, the first line must equal `columns`. */
export function parseTsv<Column extends string>(
  { filePath, rawText }: SourceFile,
  columns: Column[],
  { hasHeader } = { hasHeader: true },
): TsvRow<Column>[] {
  const validateHeader = (header: string[]) => {
    if (header.join() === columns.join()) return columns;
    throw new ContentError(`Expected the columns ${columns.join(', ')}`, { filePath, lineNumber: 1 });
  };

  try {
    return parse<TsvRow<Column>, Record<string, string>>(rawText, {
      delimiter: '\t',
      quote: false,
      skip_empty_lines: true,
      columns: hasHeader ? validateHeader : columns,
      on_record: (record, { lines }) => ({ ...record, location: { filePath, lineNumber: lines } }) as TsvRow<Column>,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const location = { filePath, lineNumber: Number(error.lines) };
    throw new ContentError(`Expected ${columns.length} tab-separated values`, location);
  }
}

/** Splits a cell that holds a space-separated list. */
export function splitList(cell: string): string[] {
  return cell.split(' ').filter(Boolean);
}
