import { screen } from '@testing-library/react-native';

import { press } from '../../../test/render-app';
import { renderWithSavedItems } from '../../../test/render-with-saved-items';
import { createReadingListItem } from '../../../test/saved-item-factories';

const READING_LIST = [
  createReadingListItem({ passageId: 'catechism.1', position: 0 }),
  createReadingListItem({ passageId: 'catechism.2', position: 1, done: true }),
  createReadingListItem({ passageId: 'savoy.1', position: 2 }),
  createReadingListItem({ passageId: 'catechism.4', position: 3 }),
];

const openPassage = (passageId: string) => renderWithSavedItems(`/passage/${passageId}`, { readingList: READING_LIST });

it('marks the passage done', async () => {
  const { userData } = await openPassage('catechism.1');

  await press('Mark done');

  expect((await userData.exports.readExportData()).readingList[0]).toMatchObject({ done: true });
});

it('marks the passage done and opens the next unfinished one that the library has', async () => {
  const { getPathname } = await openPassage('catechism.1');

  await press('Next: Sample Catechism 4');

  expect(getPathname()).toBe('/passage/catechism.4');
  expect(screen.getByText('2 of 4 done')).toBeVisible();
});

it('offers no next passage on the last item', async () => {
  await openPassage('catechism.4');

  expect(await screen.findByRole('button', { name: 'Mark done' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Next: Sample Catechism/ })).toBeNull();
});

it.each(['catechism.2', 'catechism.3'])('is absent under %s, which is not an unfinished item', async (passageId) => {
  await openPassage(passageId);

  expect(screen.queryByRole('button', { name: 'Mark done' })).toBeNull();
});
