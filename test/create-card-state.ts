import type { CardState } from '../src/domain/learn/card-state';
import type { CardStates } from '../src/domain/learn/deck';
import type { UserData } from '../src/user-data/user-data';
import { DEFAULT_NOW } from './fakes/fake-clock';

/** A card in `review`, due at `DEFAULT_NOW`, unless `overrides` say otherwise. */
export function createCardState(overrides: Partial<CardState> = {}): CardState {
  return {
    passageId: 'catechism.1',
    state: 'review',
    ease: 2.5,
    intervalDays: 10,
    dueAt: DEFAULT_NOW.toISOString(),
    reps: 3,
    lapses: 0,
    lastReviewedAt: new Date(2027, 0, 3).toISOString(),
    introducedAt: new Date(2026, 11, 1).toISOString(),
    ...overrides,
  };
}

export function indexCardStates(cardStates: CardState[]): CardStates {
  return new Map(cardStates.map((cardState) => [cardState.passageId, cardState]));
}

/** Returns the stored card states, once a screen has loaded them. */
export function getStoredCardStates(userData: UserData): CardState[] {
  const result = userData.cardStates.getValue();
  if (result.status !== 'ready') throw new Error(`The card states have the status "${result.status}"`);
  return [...result.cardStates.values()];
}
