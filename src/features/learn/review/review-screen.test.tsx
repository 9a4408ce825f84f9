import { fireEvent, screen } from '@testing-library/react-native';

import { createCardState, getStoredCardStates } from '../../../../test/create-card-state';
import { advanceTime, expireDoubleTapGuard, pressButtons, seedProgress } from '../../../../test/learn-actions';
import { closeApp, flushUpdates, press, renderApp } from '../../../../test/render-app';

const MINUTE_MS = 60_000;
const FIRST_QUESTION = 'Who made the world?';
const SECOND_QUESTION = 'Whose world is this?';

const findQuestion = (name: string) => screen.findByRole('heading', { name });
const renderOneDueCard = () =>
  renderApp('/review', { seedUserData: seedProgress([createCardState()], { newPerDay: 0 }) });

it('hides the answer until it is asked for', async () => {
  await renderApp('/review');
  await findQuestion(FIRST_QUESTION);

  expect(screen.queryByText(/God made the heavens/)).toBeNull();
});

it('reveals one clause for a hint', async () => {
  await renderApp('/review');

  await pressButtons('Hint');

  expect(screen.getByText('God made the heavens and the earth, …')).toBeVisible();
});

it('offers the audio and the proofs with the answer', async () => {
  await renderApp('/review');

  await pressButtons('Show answer');

  expect(screen.getByRole('button', { name: 'Listen' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Hebrews 11:3' })).toBeVisible();
});

it('shows the next interval on each grade button', async () => {
  await renderOneDueCard();

  await pressButtons('Show answer');

  for (const name of ['Again, 10 min', 'Hard, 12 days', 'Good, 25 days', 'Easy, 34 days']) {
    expect(screen.getByRole('button', { name })).toBeVisible();
  }
});

it('grades once for two taps before the save has finished', async () => {
  const { userData } = await renderApp('/review');
  await pressButtons('Show answer');
  await expireDoubleTapGuard();

  fireEvent.press(screen.getByRole('button', { name: /^Good/ }));
  fireEvent.press(screen.getByRole('button', { name: /^Good/ }));

  await findQuestion(SECOND_QUESTION);
  await flushUpdates();
  expect(screen.getByText('2 of 10')).toBeVisible();
  expect(getStoredCardStates(userData)).toMatchObject([{ reps: 1 }]);
});

it('does not grade with the second tap of a double tap on Show answer', async () => {
  const { userData } = await renderApp('/review');
  await pressButtons('Show answer');

  await press(/^Good/);

  expect(getStoredCardStates(userData)).toEqual([]);
});

it('restores the card and the new-card count on undo', async () => {
  const { userData } = await renderApp('/review');
  await pressButtons('Show answer', /^Good/);
  await findQuestion(SECOND_QUESTION);

  await press('Undo');

  expect(await findQuestion(FIRST_QUESTION)).toBeVisible();
  expect(screen.getByText('1 of 10')).toBeVisible();
  expect(getStoredCardStates(userData)).toEqual([]);
});

it('grades a new card again after an undo', async () => {
  const { userData } = await renderApp('/review');
  await pressButtons('Show answer', /^Again/, 'Undo');
  await findQuestion(FIRST_QUESTION);

  await pressButtons('Show answer', /^Good/);

  expect(getStoredCardStates(userData)).toMatchObject([{ passageId: 'catechism.1', reps: 1, lapses: 0 }]);
});

it('restores the schedule of a started card on undo from the summary', async () => {
  const { userData } = await renderOneDueCard();
  await pressButtons('Show answer', /^Easy/);
  await screen.findByText('1 card reviewed');

  await press('Undo');

  await findQuestion(FIRST_QUESTION);
  expect(getStoredCardStates(userData)).toEqual([createCardState()]);
});

it('brings a card graded Again back after 10 minutes', async () => {
  const { services } = await renderOneDueCard();
  await pressButtons('Show answer', /^Again/);

  await advanceTime(services, 9 * MINUTE_MS);
  expect(screen.getByText('1 card reviewed')).toBeVisible();
  await advanceTime(services, MINUTE_MS);

  expect(await findQuestion(FIRST_QUESTION)).toBeVisible();
});

it('finishes the current card before one that has just fallen due', async () => {
  const { services } = await renderApp('/review');
  await pressButtons('Show answer', /^Again/);

  await advanceTime(services, 10 * MINUTE_MS);
  expect(await findQuestion(SECOND_QUESTION)).toBeVisible();
  await pressButtons('Show answer', /^Good/);

  expect(await findQuestion(FIRST_QUESTION)).toBeVisible();
});

it('resumes after the app is closed midway', async () => {
  const { services } = await renderApp('/review');
  await pressButtons('Show answer', /^Good/);
  await closeApp();

  await renderApp('/review', { services });

  expect(await findQuestion(SECOND_QUESTION)).toBeVisible();
  expect(screen.getByText('1 of 9')).toBeVisible();
});

it('reports a failed save and accepts the grade again', async () => {
  const { userData } = await renderOneDueCard();
  jest.spyOn(userData.cardStates, 'saveCardState').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await pressButtons('Show answer', /^Good/);
  expect(screen.getByText('Couldn’t save the review. Try again.')).toBeVisible();
  await pressButtons(/^Good/);

  expect(await screen.findByText('1 card reviewed')).toBeVisible();
});

it('shows the next due time when nothing is due', async () => {
  const cardState = createCardState({ dueAt: new Date(2027, 0, 17, 9).toISOString() });

  await renderApp('/review', { seedUserData: seedProgress([cardState], { newPerDay: 0 }) });

  expect(await screen.findByRole('heading', { name: 'All caught up' })).toBeVisible();
  expect(screen.getByText('Your next review is in 4 days, on January 17.')).toBeVisible();
});
