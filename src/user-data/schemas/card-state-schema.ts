import type { RxJsonSchema } from 'rxdb';

import type { CardState } from '../../domain/learn/card-state';

export const cardStateRecordSchema: RxJsonSchema<CardState> = {
  version: 0,
  primaryKey: 'passageId',
  type: 'object',
  properties: {
    passageId: { type: 'string', maxLength: 100 },
    state: { type: 'string' },
    ease: { type: 'number' },
    intervalDays: { type: 'number' },
    dueAt: { type: 'string' },
    reps: { type: 'integer' },
    lapses: { type: 'integer' },
    lastReviewedAt: { type: ['string', 'null'] },
    introducedAt: { type: ['string', 'null'] },
  },
  required: ['passageId', 'state', 'ease', 'intervalDays', 'dueAt', 'reps', 'lapses', 'lastReviewedAt', 'introducedAt'],
};
