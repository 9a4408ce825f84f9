import type { TextFile } from './text-file';

export interface DocumentText extends TextFile {
  title: string;
}

/** Supplies the third-party texts. Both methods throw a `ContentError` for a missing file. */
export interface TextSource {
  readDocument(fileName: string): DocumentText;
  readBible(fileName: string): TextFile;
}
