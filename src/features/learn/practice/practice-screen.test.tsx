import { screen } from '@testing-library/react-native';

import { getStoredCardStates } from '../../../../test/create-card-state';
import { pressButtons } from '../../../../test/learn-actions';
import { renderApp } from '../../../../test/render-app';

const renderPrimer = (lastSequence: number) =>
  renderApp(`/practice/primer?firstSequence=1&lastSequence=${lastSequence}`);
const findQuestion = (name: string) => screen.findByRole('heading', { name });

describe('round', () => {
  it('shows no position for a single question', async () => {
    await renderPrimer(1);

    expect(screen.queryByText('1 of 1')).toBeNull();
  });

  it('repeats only the misses', async () => {
    await renderPrimer(2);
    await pressButtons('Show answer', 'Got it', 'Show answer', 'Not yet');

    await pressButtons('Retry misses');

    expect(await findQuestion('Who forgives us?')).toBeVisible();
  });

  it('goes back to the previous question', async () => {
    await renderPrimer(2);

    await pressButtons('Show answer', 'Got it', 'Previous question');

    expect(await findQuestion('Whose world is this?')).toBeVisible();
  });

  it('shuffles the questions', async () => {
    await renderApp('/practice/catechism?firstSequence=1&lastSequence=12&isShuffled=true');

    expect(screen.getByText(/^Sample Catechism · Q\./)).not.toHaveTextContent('Sample Catechism · Q. 1');
  });

  it('never changes the schedule', async () => {
    const { userData } = await renderApp('/learn');

    await pressButtons('Practice', 'Start practice', 'Show answer', 'Got it');

    expect(getStoredCardStates(userData)).toEqual([]);
  });

  it.each([
    'primer?firstSequence=1&lastSequence=4',
    'primer?firstSequence=3&lastSequence=2',
    'primer?firstSequence=one&lastSequence=2',
    'primer?firstSequence=1&lastSequence=2&mode=unknown',
    'first?firstSequence=1&lastSequence=2',
    'unknown',
  ])('shows Not found for %s', async (path) => {
    await renderApp(`/practice/${path}`);

    expect(screen.getByRole('heading', { name: 'Not found' })).toBeVisible();
  });
});

describe('closing an unfinished round', () => {
  it('leaves at once when nothing has been answered', async () => {
    const { getPathname } = await renderApp('/practice');

    await pressButtons('Start practice', 'Close');

    expect(getPathname()).toBe('/practice');
  });

  it('shows the results so far', async () => {
    await renderPrimer(3);

    await pressButtons('Show answer', 'Not yet', 'Close');

    expect(screen.getByText('0 of 1 from memory')).toBeVisible();
    expect(screen.getByText('2 questions to go.')).toBeVisible();
  });

  it('continues at the next question', async () => {
    await renderPrimer(3);

    await pressButtons('Show answer', 'Not yet', 'Close', 'Continue');

    expect(screen.getByText('2 of 3')).toBeVisible();
  });

  it('practices the misses so far', async () => {
    await renderPrimer(3);

    await pressButtons('Show answer', 'Not yet', 'Close', 'Retry misses', 'Show answer', 'Got it');

    expect(screen.getByText('Well done. Nothing was missed.')).toBeVisible();
  });

  it('leaves from the results', async () => {
    const { getPathname } = await renderApp('/practice');

    await pressButtons('Start practice', 'Show answer', 'Not yet', 'Close', 'Close');

    expect(getPathname()).toBe('/practice');
  });
});
