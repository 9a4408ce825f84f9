import { createCardState, indexCardStates } from '../../../test/create-card-state';
import type { CardState } from './card-state';
import { createStudyPlan, type StudyInput } from './create-study-plan';
import { createNewCardState, scheduleReview } from './schedule-review';

const NOW = new Date(2027, 0, 13, 9, 0);
const DECKS = ['a', 'b', 'c'].map((id) => ({ id, passageIds: [1, 2, 3].map((number) => `${id}.${number}`) }));

function createPlan(cardStates: CardState[], settings: Partial<StudyInput['settings']> = {}, now = NOW) {
  return createStudyPlan({
    decks: DECKS,
    cardStates: indexCardStates(cardStates),
    settings: { enabledDecks: ['a', 'b', 'c'], newPerDay: 4, ...settings },
    now,
  });
}

const introduceCard = (passageId: string, now = NOW) => scheduleReview(createNewCardState(passageId, now), 'good', now);

describe('new cards', () => {
  it('come from the decks in turn, in question order', () => {
    expect(createPlan([]).newPassageIds).toEqual(['a.1', 'b.1', 'c.1', 'a.2']);
  });

  it('keep their order as the day’s cards are introduced', () => {
    expect(createPlan([introduceCard('a.1')]).newPassageIds).toEqual(['b.1', 'c.1', 'a.2']);
  });

  it('continue the rotation on the next day', () => {
    const plan = createPlan([introduceCard('a.1')], { newPerDay: 1 }, new Date(2027, 0, 14));

    expect(plan.newPassageIds).toEqual(['b.1']);
  });

  it('come from the other decks when one is exhausted', () => {
    const startedCards = ['a.1', 'a.2', 'a.3'].map((passageId) => createCardState({ passageId }));

    expect(createPlan(startedCards).newPassageIds).toEqual(['b.1', 'c.1', 'b.2', 'c.2']);
  });

  it('are none when newPerDay is 0', () => {
    expect(createPlan([], { newPerDay: 0 })).toMatchObject({ newPassageIds: [], hasNewCardsTomorrow: false });
  });

  it('are none when newPerDay is lowered below the number introduced today', () => {
    expect(createPlan([introduceCard('a.1'), introduceCard('b.1')], { newPerDay: 1 }).newPassageIds).toEqual([]);
  });

  it('are not renewed by disabling the deck that used the allowance', () => {
    expect(createPlan([introduceCard('a.1')], { newPerDay: 1, enabledDecks: ['b'] }).newPassageIds).toEqual([]);
  });

  it.each([
    { now: new Date(2027, 0, 13, 23, 59, 59), expectedCount: 0 },
    { now: new Date(2027, 0, 14), expectedCount: 1 },
  ])('reset at local midnight: $expectedCount at $now', ({ now, expectedCount }) => {
    expect(createPlan([introduceCard('a.1')], { newPerDay: 1 }, now).newPassageIds).toHaveLength(expectedCount);
  });

  it('include a stored card in the new state', () => {
    const plan = createPlan([createNewCardState('a.1', NOW)], { newPerDay: 1 });

    expect(plan).toMatchObject({ newPassageIds: ['a.1'], duePassageIds: [] });
  });
});

describe('due cards', () => {
  it('start with those in relearning, then the most overdue', () => {
    const plan = createPlan([
      createCardState({ passageId: 'a.1', dueAt: new Date(2027, 0, 12).toISOString() }),
      createCardState({ passageId: 'a.2', dueAt: new Date(2027, 0, 5).toISOString() }),
      createCardState({ passageId: 'a.3', state: 'relearning', dueAt: NOW.toISOString() }),
    ]);

    expect(plan.duePassageIds).toEqual(['a.3', 'a.2', 'a.1']);
  });

  it('exclude a relearning card until its minute', () => {
    const dueTime = new Date(2027, 0, 13, 9, 1);

    const plan = createPlan([createCardState({ passageId: 'a.1', state: 'relearning', dueAt: dueTime.toISOString() })]);

    expect(plan).toMatchObject({ duePassageIds: [], nextDueTime: dueTime });
  });

  it('exclude disabled decks', () => {
    expect(createPlan([createCardState({ passageId: 'a.1' })], { enabledDecks: ['b'] }).duePassageIds).toEqual([]);
  });
});

it('ignores the state of a passage that the library lacks', () => {
  const unknownCard = createCardState({ passageId: 'a.99', introducedAt: NOW.toISOString() });

  expect(createPlan([unknownCard])).toEqual(createPlan([]));
});
