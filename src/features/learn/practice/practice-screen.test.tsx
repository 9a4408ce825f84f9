import { fireEvent, screen } from '@testing-library/react-native';

import { getStoredCardStates } from '../../../../test/create-card-state';
import { pressButtons } from '../../../../test/learn-actions';
import { closeApp, press, renderApp } from '../../../../test/render-app';

const FIRST_ANSWER = 'It is God’s world, for he made it.';

const renderPrimer = (mode: string, lastSequence = 1) =>
  renderApp(`/practice/primer?firstSequence=1&lastSequence=${lastSequence}&mode=${mode}`);
const findQuestion = (name: string) => screen.findByRole('heading', { name });

async function submitAnswer(text: string) {
  fireEvent.changeText(screen.getByLabelText('Your answer'), text);
  await pressButtons('Check');
}

describe('setup', () => {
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
    await pressButtons('From Q., 1', 'From Q. 7', 'Start practice');

    expect(await findQuestion('What is justification?')).toBeVisible();
    expect(screen.getByText('1 of 4')).toBeVisible();
  });

  it('remembers the last choices', async () => {
    const { services } = await renderApp('/practice');
    await press('Primer', 'radio');
    await pressButtons('Start practice');
    await closeApp();

    await renderApp('/practice', { services });

    expect(screen.getByRole('radio', { name: 'Primer' })).toBeChecked();
  });

  it('enlarges the text with large type', async () => {
    await renderApp('/practice');

    await press('Large type', 'switch');
    await pressButtons('Start practice');

    expect(await findQuestion('What is sin?')).toHaveStyle({ fontSize: 36 });
  });
});

describe('from the Reader', () => {
  it('practices the open question', async () => {
    await renderApp('/passage/catechism.8');

    await press('Practice this question');

    expect(await screen.findByText('1 of 1')).toBeVisible();
    expect(screen.getByText('Sample Catechism · Q. 8')).toBeVisible();
  });

  it('is not offered for a confession', async () => {
    await renderApp('/passage/first.1.1');

    expect(screen.queryByRole('button', { name: 'Practice this question' })).toBeNull();
  });
});

describe('modes', () => {
  it('reveals the answer by clause', async () => {
    await renderPrimer('clauses');

    await pressButtons('Next clause');

    expect(screen.getByText('It is God’s world, …')).toBeVisible();
  });

  it('shows first letters, and spells out a clause for a hint', async () => {
    await renderPrimer('letters');
    expect(screen.getByText('I i G w, f h m i.')).toBeVisible();

    await pressButtons('Hint');

    expect(screen.getByText('It is God’s world, f h m i.')).toBeVisible();
  });

  it('hides every word in four steps, from a screen reader too', async () => {
    await renderPrimer('blanks');

    await pressButtons('Hide more', 'Hide more', 'Hide more', 'Hide more');

    expect(screen.getByLabelText('blank blank blank blank, blank blank blank blank.')).toBeVisible();
  });

  it('shows a hidden word that is tapped', async () => {
    await renderPrimer('blanks');
    await pressButtons('Hide more');
    const getBlanks = () => screen.getAllByTestId('blank', { includeHiddenElements: true });

    fireEvent.press(getBlanks()[0]!);

    expect(getBlanks()).toHaveLength(1);
  });

  it('accepts a typed answer without case or punctuation', async () => {
    await renderPrimer('typing');

    await submitAnswer('it is gods world for he made it');

    expect(screen.getByText('Word-perfect')).toBeVisible();
  });

  it('shows the missed words of a typed answer', async () => {
    await renderPrimer('typing');

    await submitAnswer('It is God’s earth, for he made it');

    expect(screen.getByTestId('missed-word')).toHaveTextContent('world');
    expect(screen.getByTestId('extra-word')).toHaveTextContent('earth');
  });

  it('keeps typed text across a change of mode', async () => {
    await renderPrimer('typing');
    fireEvent.changeText(screen.getByLabelText('Your answer'), 'It is');

    await press('Letters', 'radio');
    await press('Type', 'radio');

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('It is');
  });

  it('counts an answer typed correctly at the second attempt as missed', async () => {
    await renderPrimer('typing');
    await submitAnswer('It is');
    await pressButtons('Try again');

    await submitAnswer(FIRST_ANSWER);
    await pressButtons('Next');

    expect(screen.getByText('0 of 1 from memory')).toBeVisible();
  });
});

describe('round', () => {
  it('repeats only the misses', async () => {
    await renderPrimer('clauses', 2);
    await pressButtons('Show answer', 'Got it', 'Show answer', 'Not yet');

    await pressButtons('Repeat the misses');

    expect(await findQuestion('Who forgives us?')).toBeVisible();
    expect(screen.getByText('1 of 1')).toBeVisible();
  });

  it('goes back to the previous question', async () => {
    await renderPrimer('clauses', 2);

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
