import { screen } from '@testing-library/react-native';

import { pressButtons, seedProgress } from '../../../../test/learn-actions';
import { closeApp, press, renderApp } from '../../../../test/render-app';
import type { UserData } from '../../../user-data/user-data';

const findQuestion = (name: string) => screen.findByRole('heading', { name });

it('starts with this week’s Lord’s Day', async () => {
  await renderApp('/practice');

  await pressButtons('Start practice');

  expect(await findQuestion('What is sin?')).toBeVisible();
  expect(screen.getByText('1 of 3')).toBeVisible();
});

it('practices a chosen Lord’s Day', async () => {
  await renderApp('/practice');

  await press('Lord’s Day', 'radio');
  await pressButtons('Lord’s Day, 1', 'Lord’s Day 4', 'Start practice');

  expect(await findQuestion('What is the church?')).toBeVisible();
});

it('practices a chosen range', async () => {
  await renderApp('/practice');

  await press('Range', 'radio');
  await pressButtons('First question, 1', 'First question 7', 'Start practice');

  expect(await findQuestion('What is justification?')).toBeVisible();
  expect(screen.getByText('1 of 4')).toBeVisible();
});

it('starts with the first enabled deck when nothing has been practiced', async () => {
  await renderApp('/practice', { seedUserData: seedProgress([], { enabledDecks: ['primer'] }) });

  expect(screen.getByRole('radio', { name: 'Primer' })).toBeChecked();
});

it('remembers the last choices', async () => {
  const { services } = await renderApp('/practice');
  await press('Primer', 'radio');
  await pressButtons('Start practice');
  await closeApp();

  await renderApp('/practice', { services });

  expect(screen.getByRole('radio', { name: 'Primer' })).toBeChecked();
});

it('restores the last practiced range when its catechism is selected again', async () => {
  await renderApp('/practice?catechismId=primer');
  await pressButtons('Last question, 3', 'Last question 2', 'Start practice', 'Close');

  await press('Catechism', 'radio');
  await press('Primer', 'radio');

  expect(screen.getByRole('button', { name: 'Last question, 2' })).toBeVisible();
});

it('remembers the range of a catechism after another one is practiced', async () => {
  const { services } = await renderApp('/practice?catechismId=primer');
  await pressButtons('Last question, 3', 'Last question 2', 'Start practice', 'Close');
  await press('Catechism', 'radio');
  await pressButtons('Start practice');
  await closeApp();

  await renderApp('/practice?catechismId=primer', { services });

  expect(screen.getByRole('button', { name: 'Last question, 2' })).toBeVisible();
});

describe('with a stored practiceSetup and no previousPracticeSelections', () => {
  const seedUserData = ({ uiState }: UserData) =>
    uiState.setValue('practiceSetup', {
      documentId: 'primer',
      scope: 'range',
      sectionNumber: 1,
      firstSequence: 2,
      lastSequence: 2,
      mode: 'typing',
      isShuffled: true,
      isLargeType: true,
    });

  it('restores every choice', async () => {
    await renderApp('/practice', { seedUserData });

    expect(screen.getByRole('radio', { name: 'Primer' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'First question, 2' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Last question, 2' })).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Write' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Shuffle' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Large type' })).toBeChecked();
  });

  it('keeps its range after another catechism is practiced', async () => {
    await renderApp('/practice?catechismId=catechism', { seedUserData });
    await pressButtons('Start practice', 'Close');

    await press('Primer', 'radio');

    expect(screen.getByRole('button', { name: 'First question, 2' })).toBeVisible();
  });
});

it('selects the catechism of a deck that is tapped', async () => {
  await renderApp('/learn');

  await pressButtons(/0 of 3 started/);

  expect(screen.getByRole('radio', { name: 'Primer' })).toBeChecked();
});

it('selects the catechism of the Document screen', async () => {
  await renderApp('/document/primer');

  await pressButtons('Practice');

  expect(screen.getByRole('radio', { name: 'Primer' })).toBeChecked();
});

it('enlarges the text with large type', async () => {
  await renderApp('/practice');

  await press('Large type', 'switch');
  await pressButtons('Start practice');

  expect(await findQuestion('What is sin?')).toHaveStyle({ fontSize: 36 });
});
