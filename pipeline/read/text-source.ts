import type { SourceFile } from './source-file';

export interface DocumentText extends SourceFile {
  title: string;
}

/** Supplies the third-party texts. Both methods throw a `ContentError` for a missing file. */
export interface TextSource {
  readDocument(fileName: string): DocumentText;
  readBible(fileName: string): SourceFile;
}
