import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import type { Settings } from '../settings/settings';
import type { CardState } from './card-state';
import { type CardStates, type Deck, filterEnabledDecks, listNewPassageIds, listStartedCards } from './deck';
import { getAvailableTime } from './schedule-review';

export interface StudyInput {
  /** Every deck of the library, enabled or not. */
  decks: Deck[];
  cardStates: CardStates;
  settings: Pick<Settings, 'enabledDecks' | 'newPerDay'>;
  now: Date;
}

/** What the enabled decks offer at one moment. */
export interface StudyPlan {
  /** Cards in learning or relearning first, then the most overdue. */
  duePassageIds: string[];
  /** The rest of today's new cards, in the order of introduction. */
  newPassageIds: string[];
  /** When the next started card that is not due becomes available. */
  nextDueTime: Date | undefined;
  hasNewCardsTomorrow: boolean;
}

export function createStudyPlan(input: StudyInput): StudyPlan {
  const { cardStates, settings, now } = input;
  const enabledDecks = filterEnabledDecks(input.decks, settings.enabledDecks);
  const cards = listStartedCards(enabledDecks, cardStates)
    .map((cardState) => ({ ...cardState, availableTime: getAvailableTime(cardState) }))
    .sort((left, right) => left.availableTime.getTime() - right.availableTime.getTime());
  const dueCards = cards.filter((card) => card.availableTime <= now);
  const newPassageIds = interleaveNewCards(enabledDecks, cardStates, now);
  const remainingNewCardCount = getRemainingNewCardCount(input);

  return {
    duePassageIds: [
      ...dueCards.filter((card) => card.state !== 'review'),
      ...dueCards.filter((card) => card.state === 'review'),
    ].map((card) => card.passageId),
    newPassageIds: newPassageIds.slice(0, remainingNewCardCount),
    nextDueTime: cards[dueCards.length]?.availableTime,
    hasNewCardsTomorrow: settings.newPerDay > 0 && newPassageIds.length > remainingNewCardCount,
  };
}

/** Disabled decks count too, so that disabling a deck does not renew the day's allowance. */
function getRemainingNewCardCount({ decks, cardStates, settings, now }: StudyInput): number {
  const { todayCount } = summarizeIntroductions(listStartedCards(decks, cardStates), now);
  return Math.max(0, settings.newPerDay - todayCount);
}

/**
 * Returns every new card of `decks`, which take turns. Each round begins with the deck that had waited longest
 * when the day began, so the rotation carries over midnight and the order is stable during the day.
 */
function interleaveNewCards(decks: Deck[], cardStates: CardStates, now: Date): string[] {
  return decks
    .flatMap((deck) => {
      const { todayCount, lastTimeBeforeToday } = summarizeIntroductions(listStartedCards([deck], cardStates), now);
      return listNewPassageIds(deck, cardStates).map((passageId, index) => ({
        passageId,
        roundIndex: todayCount + index,
        lastTimeBeforeToday,
      }));
    })
    .sort((left, right) => left.roundIndex - right.roundIndex || left.lastTimeBeforeToday - right.lastTimeBeforeToday)
    .map((card) => card.passageId);
}

function summarizeIntroductions(cardStates: CardState[], now: Date) {
  const [dayStart, dayEnd] = [startOfDay(now).getTime(), endOfDay(now).getTime()];
  const times = cardStates.flatMap(({ introducedAt }) => (introducedAt ? [Date.parse(introducedAt)] : []));
  return {
    todayCount: times.filter((time) => dayStart <= time && time <= dayEnd).length,
    lastTimeBeforeToday: Math.max(0, ...times.filter((time) => time < dayStart)),
  };
}
