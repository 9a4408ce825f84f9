import { type InferType, number, object, string } from 'yup';

export const MIN_EASE = 1.3;
export const MAX_INTERVAL_DAYS = 365;

/** The schedule of one catechism question. Times are ISO 8601 in UTC. */
export const cardStateSchema = object({
  passageId: string().required(),
  state: string()
    .oneOf(['new', 'learning', 'review', 'relearning'] as const)
    .required(),
  ease: number().min(MIN_EASE).required(),
  intervalDays: number().min(0).max(MAX_INTERVAL_DAYS).required(),
  dueAt: string().datetime().required(),
  reps: number().integer().min(0).required(),
  lapses: number().integer().min(0).required(),
  lastReviewedAt: string().datetime().nullable().defined(),
  introducedAt: string().datetime().nullable().defined(),
});

export type CardState = InferType<typeof cardStateSchema>;
