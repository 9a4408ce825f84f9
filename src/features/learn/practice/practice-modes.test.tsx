import { fireEvent, screen } from '@testing-library/react-native';

import { pressButtons } from '../../../../test/learn-actions';
import { press, renderApp } from '../../../../test/render-app';

const FIRST_ANSWER = 'It is God’s world, for he made it.';

const renderPrimer = (mode: string) => renderApp(`/practice/primer?firstSequence=1&lastSequence=1&mode=${mode}`);

async function submitAnswer(text: string) {
  fireEvent.changeText(screen.getByLabelText('Your answer'), text);
  await pressButtons('Check');
}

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

it('marks consecutive missed words as one phrase, up to a punctuation mark', async () => {
  await renderPrimer('typing');

  await submitAnswer('It is made it');

  const [firstPhrase, secondPhrase] = screen.getAllByTestId('missed-word');
  expect(firstPhrase).toHaveTextContent('God’s world');
  expect(secondPhrase).toHaveTextContent('for he');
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
