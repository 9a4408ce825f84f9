import { array, object, string, ValidationError } from 'yup';

import { type CardState, cardStateSchema } from '../learn/card-state';
import { type Settings, settingsSchema, THEME_PREFERENCES } from '../settings/settings';
import { truncateText } from '../text/truncate-text';
import {
  type Bookmark,
  bookmarkSchema,
  idSchema,
  type Note,
  noteSchema,
  type ReadingListItem,
  readingListItemSchema,
} from './saved-item';
import { timestampSchema } from './timestamp';

const EXPORT_VERSION = 1;
const MAX_DETAIL_LENGTH = 120;
const EXPORT_KEY_PATTERN = /^\{[^]*"(exportedAt|bookmarks|readingList|cardStates)"/;
const NOT_AN_EXPORT_MESSAGE = 'This file is not an export from this app. Choose the .json file that Export data made.';
const TRUNCATED_MESSAGE = 'This export is cut short or damaged. Copy the file again, or make a new export.';

export const MAX_IMPORT_MEGABYTES = 50;

export interface ExportData {
  bookmarks: Bookmark[];
  notes: Note[];
  readingList: ReadingListItem[];
  cardStates: CardState[];
  settings: Settings;
}

/** A file that cannot be imported. `message` is written for the user. */
export class InvalidExportError extends Error {}

/** `lastReviewedAt`, `introducedAt` and `theme` are optional in a version 1 file. */
const exportDataSchema = object({
  bookmarks: array(bookmarkSchema).required(),
  notes: array(noteSchema).required(),
  readingList: array(readingListItemSchema).required(),
  cardStates: array(
    cardStateSchema.shape({
      passageId: idSchema,
      dueAt: timestampSchema.required(),
      lastReviewedAt: timestampSchema.nullable().default(null),
      introducedAt: timestampSchema.nullable().default(null),
    }),
  ).required(),
  settings: settingsSchema
    .shape({ theme: string().oneOf(THEME_PREFERENCES).default('system') })
    .default(undefined)
    .required(),
});

export function formatExport(data: ExportData, now: Date): string {
  return JSON.stringify({ version: EXPORT_VERSION, exportedAt: now.toISOString(), ...data }, null, 2);
}

/** Drops unknown fields. Throws `InvalidExportError` unless all of `text` is valid. */
export function parseExport(text: string): ExportData {
  const json = parseJson(text);
  assertSupportedVersion(json);
  try {
    return exportDataSchema.validateSync(json, { stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new InvalidExportError(`This export is damaged: ${truncateText(error.message, MAX_DETAIL_LENGTH)}`);
  }
}

function parseJson(text: string): unknown {
  // `trim` also removes a byte order mark.
  const trimmedText = text.trim();
  if (trimmedText === '') throw new InvalidExportError('This file is empty.');
  try {
    return JSON.parse(trimmedText);
  } catch {
    throw new InvalidExportError(EXPORT_KEY_PATTERN.test(trimmedText) ? TRUNCATED_MESSAGE : NOT_AN_EXPORT_MESSAGE);
  }
}

function assertSupportedVersion(json: unknown): void {
  const { version, exportedAt } = (json ?? {}) as Record<string, unknown>;
  if (exportedAt !== undefined && Number(version) > EXPORT_VERSION) {
    throw new InvalidExportError(
      `This export is from a newer version of the app (format ${Number(version)}). Update the app to import it.`,
    );
  }
  if (exportedAt === undefined || Number(version) !== EXPORT_VERSION) {
    throw new InvalidExportError(NOT_AN_EXPORT_MESSAGE);
  }
}
