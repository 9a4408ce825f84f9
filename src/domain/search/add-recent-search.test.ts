import { addRecentSearch } from './add-recent-search';

it('moves a repeated search to the front, whatever its case', () => {
  expect(addRecentSearch(['faith', 'grace'], ' Grace ')).toEqual(['Grace', 'faith']);
});

it('keeps the six latest searches', () => {
  expect(addRecentSearch(['aa', 'bb', 'cc', 'dd', 'ee', 'ff'], 'gg')).toEqual(['gg', 'aa', 'bb', 'cc', 'dd', 'ee']);
});
