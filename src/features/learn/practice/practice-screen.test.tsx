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
    await pressButtons('First question, 1', 'First question 7', 'Start practice');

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
});

describe('from the Reader', () => {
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
});

describe('modes', () => {
  it('reveals the answer by clause', async () => {
    await renderPrimer('clauses');

    await pressButtons('Next clause');

    expect(screen.getByText('It is God’s world, …')).toBeVisible();
  });

  it('shows first letters', async () => {
    await renderPrimer('letters');

    expect(screen.getByText('I i G w, f h m i.')).toBeVisible();
  });

  it('spells out a clause of first letters for a hint', async () => {
    await renderPrimer('letters');

    await pressButtons('Hint');

    expect(screen.getByText('It is God’s world, f h m i.')).toBeVisible();
  });

  it('hides every word in four steps, from a screen reader too', async () => {
    await renderPrimer('blanks');

    await pressButtons('Hide words', 'Hide more', 'Hide more', 'Hide more');

    expect(screen.getByLabelText('blank blank blank blank, blank blank blank blank.')).toBeVisible();
  });

  it('shows a hidden word that is tapped', async () => {
    await renderPrimer('blanks');
    await pressButtons('Hide words');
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

    await press('Initials', 'radio');
    await press('Write', 'radio');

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

  it('keeps a miss across a change of mode', async () => {
    await renderPrimer('typing');
    await pressButtons('Show answer');
    await press('Initials', 'radio');
    await press('Write', 'radio');

    await submitAnswer(FIRST_ANSWER);
    await pressButtons('Next');

    expect(screen.getByText('0 of 1 from memory')).toBeVisible();
  });
});

describe('closing an unfinished round', () => {
  it('leaves at once when nothing has been answered', async () => {
    const { getPathname } = await renderApp('/practice');

    await pressButtons('Start practice', 'Close');

    expect(getPathname()).toBe('/practice');
  });

  it('shows the results so far', async () => {
    await renderPrimer('clauses', 3);

    await pressButtons('Show answer', 'Not yet', 'Close');

    expect(screen.getByText('0 of 1 from memory')).toBeVisible();
    expect(screen.getByText('2 questions to go.')).toBeVisible();
  });

  it('continues at the next question', async () => {
    await renderPrimer('clauses', 3);

    await pressButtons('Show answer', 'Not yet', 'Close', 'Continue');

    expect(screen.getByText('2 of 3')).toBeVisible();
  });

  it('practices the misses so far', async () => {
    await renderPrimer('clauses', 3);

    await pressButtons('Show answer', 'Not yet', 'Close', 'Practice the misses', 'Show answer', 'Got it');

    expect(screen.getByText('Well done. Nothing was missed.')).toBeVisible();
  });

  it('leaves from the results', async () => {
    const { getPathname } = await renderApp('/practice');

    await pressButtons('Start practice', 'Show answer', 'Not yet', 'Close', 'Close');

    expect(getPathname()).toBe('/practice');
  });
});

describe('round', () => {
  it('shows no position for a single question', async () => {
    await renderPrimer('clauses');

    expect(screen.queryByText('1 of 1')).toBeNull();
  });

  it('repeats only the misses', async () => {
    await renderPrimer('clauses', 2);
    await pressButtons('Show answer', 'Got it', 'Show answer', 'Not yet');

    await pressButtons('Practice the misses');

    expect(await findQuestion('Who forgives us?')).toBeVisible();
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
