import { fireEvent, screen } from '@testing-library/react-native';

import { createSeededRandomSource } from '../../../../test/fakes/create-seeded-random-source';
import { expireDoubleTapGuard, pressButtons, seedProgress } from '../../../../test/learn-actions';
import { openSqlDatabase } from '../../../../test/open-sql-database';
import { renderApp } from '../../../../test/render-app';
import { getDrillCitation, listDrillCandidates } from '../../../content/drill-queries';
import { listTopics } from '../../../content/topic-queries';
import { createDrillRound, type DrillItem } from '../../../domain/learn/drill';
import { createVerseReference, formatReference, formatReferenceId } from '../../../domain/scripture/reference';

const database = openSqlDatabase();
/** The round that the screen creates from the same seed. */
const items = createDrillRound({
  candidates: listDrillCandidates(database),
  topics: listTopics(database),
  getCitation: (verseKey) => getDrillCitation(database, verseKey),
  getFraction: createSeededRandomSource().getFraction,
});
const firstItem = items[0]!;

async function answerItem({ topic, options }: DrillItem, isCorrect: boolean) {
  const chosenTopic = isCorrect ? topic : options.find((option) => option !== topic)!;
  await expireDoubleTapGuard();
  fireEvent.press(screen.getByText(chosenTopic.name));
}

async function finishRoundMissingFirstItem() {
  for (const item of items) {
    await answerItem(item, item !== firstItem);
    await pressButtons(/^(Next|See score)$/);
  }
}

it('shows a verse in the selected translation', async () => {
  await renderApp('/drill', { seedUserData: seedProgress([], { translation: 'KJV' }) });

  expect(screen.getByText(firstItem.verse.kjvText)).toBeVisible();
});

it('offers four options', async () => {
  await renderApp('/drill');

  expect(screen.getAllByTestId('drill-option')).toHaveLength(4);
});

it('confirms a correct answer with the words that the verse supports', async () => {
  await renderApp('/drill');

  await answerItem(firstItem, true);

  expect(screen.getByText('Correct')).toBeVisible();
  expect(screen.getByText(firstItem.proofSpanExcerpt)).toBeVisible();
});

it('names the correct topic after a wrong answer, and takes no second answer', async () => {
  await renderApp('/drill');

  await answerItem(firstItem, false);

  expect(screen.getByText(`The answer is ${firstItem.topic.name}`)).toBeVisible();
  expect(screen.queryAllByTestId('drill-option')).toEqual([]);
});

it('opens the citing passage from the feedback', async () => {
  const { getPathname } = await renderApp('/drill');
  await answerItem(firstItem, true);

  await pressButtons(/Cites this verse/);

  expect(getPathname()).toBe(`/passage/${firstItem.passage.id}`);
});

it('keeps only the chosen and the correct option after an answer', async () => {
  await renderApp('/drill');

  await answerItem(firstItem, false);

  expect(firstItem.options.filter(({ name }) => screen.queryByText(name))).toHaveLength(2);
});

it('ends with the score', async () => {
  await renderApp('/drill');

  await finishRoundMissingFirstItem();

  expect(screen.getByRole('heading', { name: '9 of 10 correct' })).toBeVisible();
});

it('opens a missed verse from the score', async () => {
  const { getPathname } = await renderApp('/drill');
  const reference = createVerseReference(firstItem.verse);
  await finishRoundMissingFirstItem();

  await pressButtons(new RegExp(formatReference(reference)));

  expect(getPathname()).toBe(`/verse/${formatReferenceId(reference)}`);
});

it('starts a new round from the score', async () => {
  await renderApp('/drill');
  await finishRoundMissingFirstItem();

  await pressButtons('New round');

  expect(screen.getByText('1 of 10')).toBeVisible();
});
