import { type InferType, number, object, string } from 'yup';

import { ContentError } from '../content-error';
import type { SourceFile } from '../read/source-file';
import { markdownParser } from './markdown-parser';
import { parseYaml } from './parse-yaml';

const frontMatterSchema = object({
  title: string().required(),
  year: number().integer().required(),
  year_label: string(),
  edition: string().required(),
  license: string().required(),
});

export function parseFrontMatter({ filePath, rawText }: SourceFile): InferType<typeof frontMatterSchema> {
  const [firstToken] = markdownParser.parse(rawText, {});
  if (firstToken?.type !== 'front_matter') {
    throw new ContentError('Missing front matter', { filePath, lineNumber: 1 });
  }
  // Restoring the opening delimiter keeps YAML line numbers equal to the file's.
  return parseYaml({ filePath, rawText: `---\n${firstToken.meta}` }, frontMatterSchema);
}
