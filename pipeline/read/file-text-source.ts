import { parseFrontMatter } from '../parse/parse-front-matter';
import { readSourceFile, type SourceFile } from './source-file';
import type { DocumentText, TextSource } from './text-source';

export class FileTextSource implements TextSource {
  constructor(private readonly sourceDirectory: string) {}

  readDocument(fileName: string): DocumentText {
    const file = readSourceFile(this.sourceDirectory, fileName);
    return { ...file, title: parseFrontMatter(file).title };
  }

  readBible(fileName: string): SourceFile {
    return readSourceFile(this.sourceDirectory, fileName);
  }
}
