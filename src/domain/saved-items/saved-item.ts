import { boolean, type InferType, number, object, string } from 'yup';

import { isWithinNoteLimit, MAX_NOTE_LENGTH } from './note-body';
import { type Target, TARGET_TYPES } from './target';
import { timestampSchema } from './timestamp';

export const idSchema = string().max(80).required();

const targetedItemSchema = object({
  id: idSchema,
  targetType: string().oneOf(TARGET_TYPES).required(),
  targetId: idSchema,
  createdAt: timestampSchema.required(),
});

export const bookmarkSchema = targetedItemSchema;

export const noteSchema = targetedItemSchema.shape({
  body: string()
    .defined()
    .test({
      message: `\${path} must be at most ${MAX_NOTE_LENGTH} characters`,
      skipAbsent: true,
      test: isWithinNoteLimit,
    }),
  updatedAt: timestampSchema.required(),
});

export const readingListItemSchema = object({
  id: idSchema,
  passageId: idSchema,
  position: number().integer().min(0).max(1e9).required(),
  done: boolean().required(),
  addedAt: timestampSchema.required(),
});

export type Bookmark = InferType<typeof bookmarkSchema>;
export type Note = InferType<typeof noteSchema>;
export type ReadingListItem = InferType<typeof readingListItemSchema>;

/** Unsaved text of the Note Editor. It has no length limit, so that a long paste is never cut. */
export interface NoteDraft extends Target {
  body: string;
  updatedAt: string;
}
