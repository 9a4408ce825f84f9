import { isNode, LineCounter, parseDocument } from 'yaml';
import { type Schema, ValidationError } from 'yup';

import { ContentError } from '../content-error';
import type { SourceFile } from '../read/source-file';

/** Parses `file` and validates it against `schema`. An error names the line of the invalid value. */
export function parseYaml<Value>({ filePath, rawText }: SourceFile, schema: Schema<Value>): Value {
  const lineCounter = new LineCounter();
  const document = parseDocument(rawText, { lineCounter, prettyErrors: false });
  const createError = (description: string, offset: number) =>
    new ContentError(description, { filePath, lineNumber: lineCounter.linePos(offset).line });

  const [syntaxError] = document.errors;
  if (syntaxError) throw createError(`Invalid YAML (${syntaxError.message})`, syntaxError.pos[0]);

  try {
    return schema.validateSync(document.toJS());
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const keys = error.path?.match(/[^.[\]]+/g) ?? [];
    const node = document.getIn(keys, true) ?? document.getIn(keys.slice(0, -1), true);
    throw createError(`Invalid value (${error.message})`, (isNode(node) && node.range?.[0]) || 0);
  }
}
