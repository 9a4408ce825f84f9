import { openSqlDatabase } from '../../test/open-sql-database';
import { listAlignedPassageIds } from './comparison-queries';

it.each([
  { kind: 'a passage of the base', passageId: 'first.3.1', expectedIds: ['revised.4.2'] },
  { kind: 'a passage of the revision', passageId: 'revised.4.1', expectedIds: ['first.3.2'] },
  { kind: 'an omitted passage', passageId: 'first.4.1', expectedIds: [] },
  { kind: 'a passage of another document', passageId: 'creed.1', expectedIds: [] },
])('aligns $kind with $expectedIds', ({ passageId, expectedIds }) => {
  expect(listAlignedPassageIds(openSqlDatabase(), passageId)).toEqual(expectedIds);
});
