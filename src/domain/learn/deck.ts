import type { CardState } from './card-state';

const MATURE_INTERVAL_DAYS = 21;

/** The questions of one catechism, in order. `id` is its document id. */
export interface Deck {
  id: string;
  passageIds: string[];
}

/** By passage id. A question that was never reviewed has no entry. */
export type CardStates = ReadonlyMap<string, CardState>;

export type CardMaturity = 'new' | 'young' | 'mature';

export function getCardMaturity(cardState: CardState | undefined): CardMaturity {
  if (!cardState || cardState.state === 'new') return 'new';
  return cardState.intervalDays < MATURE_INTERVAL_DAYS ? 'young' : 'mature';
}

/** Returns the states of the reviewed cards of `decks`. The state of any other passage is ignored. */
export function listStartedCards(decks: Deck[], cardStates: CardStates): CardState[] {
  return decks
    .flatMap((deck) => deck.passageIds.flatMap((passageId) => cardStates.get(passageId) ?? []))
    .filter((cardState) => cardState.state !== 'new');
}

export function listNewPassageIds(deck: Deck, cardStates: CardStates): string[] {
  return deck.passageIds.filter((passageId) => getCardMaturity(cardStates.get(passageId)) === 'new');
}

export function filterEnabledDecks(decks: Deck[], enabledDeckIds: string[]): Deck[] {
  return decks.filter((deck) => enabledDeckIds.includes(deck.id));
}
