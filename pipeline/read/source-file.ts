import fs from 'node:fs';
import path from 'node:path';

import { ContentError } from '../content-error';

export interface SourceFile {
  filePath: string;
  rawText: string;
}

/** Reads a UTF-8 file. `TextDecoder` drops a byte order mark. */
export function readSourceFile(directory: string, fileName: string): SourceFile {
  const filePath = path.join(directory, fileName);
  if (!fs.existsSync(filePath)) throw new ContentError(`Missing file "${fileName}"`, { filePath: directory });
  return { filePath, rawText: new TextDecoder().decode(fs.readFileSync(filePath)) };
}
