import { array, boolean, type InferType, object, string } from 'yup';

import { COVER_COLORS, DOCUMENT_KINDS } from '../../src/domain/library/document';
import type { SourceFile } from '../read/source-file';
import { parseYaml } from './parse-yaml';

const documentEntrySchema = object({
  id: string()
    .matches(/^[a-z]+$/)
    .required(),
  file: string().required(),
  name: string().required(),
  shortName: string().required(),
  abbreviation: string().max(4).required(),
  kind: string().oneOf(DOCUMENT_KINDS).required(),
  /** The name of each component of a locator: `[Chapter, Paragraph]` for `11.1`. */
  units: array(string().required()).required(),
  labelPrefix: string(),
  introduction: string().required(),
  /** Replaces the license line of the source file's front matter. */
  license: string(),
  credit: string(),
  hasAudio: boolean().default(false),
  hasDeck: boolean().default(false),
  hasWeeklyCycle: boolean().default(false),
  baseDocumentId: string(),
}).exact();

const groupSchema = object({
  name: string().required(),
  coverColor: string().oneOf(COVER_COLORS).required(),
  documents: array(documentEntrySchema).required(),
}).exact();

const manifestSchema = object({
  isSample: boolean().default(false),
  bibleFile: string().required(),
  groups: array(groupSchema).required(),
}).exact();

export type DocumentEntry = InferType<typeof documentEntrySchema>;
export type DocumentGroup = InferType<typeof groupSchema>;

export function parseManifest(file: SourceFile): InferType<typeof manifestSchema> {
  return parseYaml(file, manifestSchema);
}
