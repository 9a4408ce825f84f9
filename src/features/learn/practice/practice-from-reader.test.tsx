import { screen } from '@testing-library/react-native';

import { pressButtons } from '../../../../test/learn-actions';
import { closeApp, press, renderApp } from '../../../../test/render-app';

const findQuestion = (name: string) => screen.findByRole('heading', { name });

it('practices the open question', async () => {
  await renderApp('/passage/catechism.8');

  await press('Practice this question');

  expect(await screen.findByText('Sample Catechism · Q. 8')).toBeVisible();
});

it('starts in Clauses whatever mode was last used', async () => {
  const { services } = await renderApp('/practice');
  await press('Write', 'radio');
  await pressButtons('Start practice');
  await closeApp();
  await renderApp('/passage/catechism.8', { services });

  await press('Practice this question');

  expect(screen.getByRole('radio', { name: 'Clauses' })).toBeChecked();
});

it('opens another question of the Lord’s Day', async () => {
  const { getPathname } = await renderApp('/passage/catechism.4');

  await pressButtons('Question 6');

  expect(getPathname()).toBe('/passage/catechism.6');
});

it('practices the whole Lord’s Day', async () => {
  await renderApp('/passage/catechism.5');

  await pressButtons('Practice this Lord’s Day');

  expect(screen.getByText('Sample Catechism · Q. 4')).toBeVisible();
  expect(screen.getByText('1 of 3')).toBeVisible();
});

it('practices a Lord’s Day in large type', async () => {
  await renderApp('/passage/catechism.5');

  await pressButtons('Practice this Lord’s Day');

  expect(await findQuestion('What is sin?')).toHaveStyle({ fontSize: 36 });
});

it('offers no Lord’s Day for a catechism without a weekly cycle', async () => {
  await renderApp('/passage/primer.1');

  expect(screen.queryByRole('button', { name: 'Practice this Lord’s Day' })).toBeNull();
});

it('is not offered for a confession', async () => {
  await renderApp('/passage/first.1.1');

  expect(screen.queryByRole('button', { name: 'Practice this question' })).toBeNull();
});
