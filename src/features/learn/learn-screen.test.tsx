import { screen } from '@testing-library/react-native';

import { createCardState } from '../../../test/create-card-state';
import { advanceTime, foregroundApp, seedProgress } from '../../../test/learn-actions';
import { press, renderApp } from '../../../test/render-app';

it('shares the new cards among the decks of a fresh install', async () => {
  await renderApp('/learn');

  expect(await screen.findByText(/^0 due · 7 new/)).toBeVisible();
  expect(screen.getByText(/^0 due · 3 new/)).toBeVisible();
});

it('leaves out the cards of a deck that is turned off', async () => {
  await renderApp('/learn', { seedUserData: seedProgress([createCardState({ passageId: 'catechism.1' })]) });

  await press('Sample Catechism deck', 'switch');

  expect(await screen.findByText('cards today · 0 due, 3 new')).toBeVisible();
});

it('counts the started cards of a deck', async () => {
  await renderApp('/learn', { seedUserData: seedProgress([createCardState({ passageId: 'catechism.1' })]) });

  expect(await screen.findByText(/ 1 of 12 started$/)).toBeVisible();
});

it('shows no count when no card is left for today', async () => {
  await renderApp('/learn', { seedUserData: seedProgress([], { newPerDay: 0 }) });
  await screen.findByText('All caught up');

  expect(screen.queryByText(/cards today/)).toBeNull();
});

it('describes the progress grid', async () => {
  const cardStates = [
    createCardState({ passageId: 'primer.1', intervalDays: 21 }),
    createCardState({ passageId: 'primer.2', intervalDays: 20 }),
  ];

  await renderApp('/learn', { seedUserData: seedProgress(cardStates) });

  expect(await screen.findByRole('img', { name: 'Known: 1, Learning: 1, Not started: 1' })).toBeVisible();
});

it('counts a card once its time has come', async () => {
  const cardState = createCardState({ state: 'relearning', dueAt: new Date(2027, 0, 13, 9, 1).toISOString() });
  const { services } = await renderApp('/learn', { seedUserData: seedProgress([cardState], { newPerDay: 0 }) });
  await screen.findByText('All caught up');

  await advanceTime(services, 60_000);

  expect(screen.getByText('card today · 1 due, 0 new')).toBeVisible();
});

it('updates the counts on returning to the foreground', async () => {
  const cardState = createCardState({ dueAt: new Date(2027, 0, 14, 9).toISOString() });
  const { services } = await renderApp('/learn', { seedUserData: seedProgress([cardState], { newPerDay: 0 }) });
  await screen.findByText('Your next review is tomorrow.');

  services.clock.now = new Date(2027, 0, 14, 6);
  await foregroundApp();

  expect(screen.getByText('card today · 1 due, 0 new')).toBeVisible();
});

it('ignores the card state of a passage that the library lacks', async () => {
  await renderApp('/learn', { seedUserData: seedProgress([createCardState({ passageId: 'catechism.99' })]) });

  expect(await screen.findByText('cards today · 0 due, 10 new')).toBeVisible();
});

it('launches without reading the card states', async () => {
  const { userData } = await renderApp('/');

  expect(userData.cardStates.getValue().status).toBe('loading');
});
