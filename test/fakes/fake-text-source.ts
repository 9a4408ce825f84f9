import path from 'node:path';

import { parseFrontMatter } from '../../pipeline/parse/parse-front-matter';
import { SAMPLE_DIRECTORY } from '../../pipeline/paths';
import { readSourceFile, type SourceFile } from '../../pipeline/read/source-file';
import type { TextSource } from '../../pipeline/read/text-source';

/** Functions that rewrite a sample file's text, by file name. */
export type FileEdits = Record<string, (rawText: string) => string>;

export function readEditedFile(directory: string, fileName: string, edits: FileEdits): SourceFile {
  const { rawText } = readSourceFile(directory, fileName);
  return { filePath: fileName, rawText: edits[fileName]?.(rawText) ?? rawText };
}

/** Serves the sample library's texts with `edits` applied. */
export class FakeTextSource implements TextSource {
  constructor(private readonly edits: FileEdits = {}) {}

  readDocument(fileName: string) {
    const file = this.readFile(fileName);
    return { ...file, title: parseFrontMatter(file).title };
  }

  readBible(fileName: string) {
    return this.readFile(fileName);
  }

  private readFile(fileName: string) {
    return readEditedFile(path.join(SAMPLE_DIRECTORY, 'source'), fileName, this.edits);
  }
}
