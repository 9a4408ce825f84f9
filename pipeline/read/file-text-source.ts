import { parseFrontMatter } from '../parse/parse-front-matter';
import { readTextFile, type TextFile } from './text-file';
import type { DocumentText, TextSource } from './text-source';

export class FileTextSource implements TextSource {
  constructor(private readonly sourceDirectory: string) {}

  readDocument(fileName: string): DocumentText {
    const file = readTextFile(this.sourceDirectory, fileName);
    return { ...file, title: parseFrontMatter(file).title };
  }

  readBible(fileName: string): TextFile {
    return readTextFile(this.sourceDirectory, fileName);
  }
}
