import { splitClauses } from './split-clauses';

const getClauseTexts = (text: string) => splitClauses(text).map(({ start, end }) => text.slice(start, end));

it('splits after punctuation', () => {
  expect(getClauseTexts('He made the world; he keeps it still.')).toEqual(['He made the world;', 'he keeps it still.']);
});

it('joins the short items of a list', () => {
  expect(getClauseTexts('He is wise, just, good, kind, and always true.')).toEqual([
    'He is wise,',
    'just, good, kind,',
    'and always true.',
  ]);
});

it('joins a short ending to the clause before it', () => {
  expect(getClauseTexts('So let it be. Amen.')).toEqual(['So let it be. Amen.']);
});

it('ends a clause at the end of a paragraph', () => {
  expect(getClauseTexts('First line\nSecond line')).toEqual(['First line', 'Second line']);
});
