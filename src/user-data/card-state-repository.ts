import { catchError, defer, map, of, shareReplay, tap } from 'rxjs';

import type { CardState } from '../domain/learn/card-state';
import type { CardStates } from '../domain/learn/deck';
import type { LiveValue } from './live-value';
import type { UserDatabase } from './user-database';

type CardStatesResult = { status: 'loading' | 'failed' } | { status: 'ready'; cardStates: CardStates };

export interface CardStateRepository extends LiveValue<CardStatesResult> {
  saveCardState: (cardState: CardState) => Promise<void>;
  removeCardState: (passageId: string) => Promise<void>;
}

/** The query starts with the first subscriber, so launch does not wait for it, and then stays live. */
export function createCardStateRepository({ cardStates: collection }: UserDatabase): CardStateRepository {
  let latestResult: CardStatesResult = { status: 'loading' };
  const results = defer(() => collection.find().$).pipe(
    map((records): CardStatesResult => {
      return { status: 'ready', cardStates: new Map(records.map((record) => [record.passageId, record.toJSON()])) };
    }),
    catchError(() => of<CardStatesResult>({ status: 'failed' })),
    tap((result) => (latestResult = result)),
    shareReplay(1),
  );

  return {
    getValue: () => latestResult,
    subscribe(onChange) {
      const subscription = results.subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    async saveCardState(cardState) {
      await collection.upsert(cardState);
    },
    async removeCardState(passageId) {
      const record = await collection.findOne(passageId).exec();
      await record?.remove();
    },
  };
}
