import fs from 'node:fs';
import path from 'node:path';

import { ContentError } from '../content-error';

export interface TextFile {
  filePath: string;
  rawText: string;
}

/** Reads a UTF-8 file. `TextDecoder` drops a byte order mark. */
export function readTextFile(directory: string, fileName: string): TextFile {
  const filePath = path.join(directory, fileName);
  if (!fs.existsSync(filePath)) throw new ContentError(`Missing file "${fileName}"`, { filePath: directory });
  return { filePath, rawText: new TextDecoder().decode(fs.readFileSync(filePath)) };
}
