import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../../test/render-app';
import { renderWithSavedItems } from '../../../test/render-with-saved-items';
import { createBookmark, createNote, createReadingListItem } from '../../../test/saved-item-factories';

it.each([
  ['/passage/catechism.1', { targetType: 'passage', targetId: 'catechism.1' }],
  ['/verse/MAT.10.29-MAT.10.31', { targetType: 'verse', targetId: 'MAT.10.29-MAT.10.31' }],
])('bookmarks %s', async (url, expectedTarget) => {
  const { userData } = await renderApp(url);

  await press('Add bookmark');

  expect(screen.getByRole('button', { name: 'Remove bookmark' })).toBeVisible();
  expect((await userData.exports.readExportData()).bookmarks).toMatchObject([expectedTarget]);
});

it.each([
  ['Add bookmark', 'Couldn’t save the bookmark, try again'],
  ['Add to reading list', 'Couldn’t add to the reading list, try again'],
])('shows an error when "%s" fails', async (label, expectedMessage) => {
  const { services } = await renderApp('/passage/catechism.1');
  services.userDataStorage.setReadOnly(true);

  await press(label);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

it('refuses a passage that is already in the reading list', async () => {
  await renderWithSavedItems('/passage/catechism.1', { readingList: [createReadingListItem()] });

  await press('Add to reading list');

  expect(screen.getByText('Already in reading list')).toBeVisible();
});

it('adds the unlisted passages of a whole section', async () => {
  const readingList = [createReadingListItem({ passageId: 'catechism.5' })];
  const { userData } = await renderWithSavedItems('/document/catechism', { readingList });

  await press('Add Lord’s Day 2 to reading list');

  const passageIds = (await userData.exports.readExportData()).readingList.map((item) => item.passageId);
  expect(passageIds).toEqual(['catechism.5', 'catechism.4', 'catechism.6']);
  expect(screen.getByText('2 passages added to reading list')).toBeVisible();
});

it('marks a bookmarked and noted passage in the table of contents', async () => {
  await renderWithSavedItems('/document/catechism', { bookmarks: [createBookmark()], notes: [createNote()] });

  expect(await screen.findByRole('button', { name: 'Bookmarked, Has a note' })).toHaveTextContent(
    /Who made the world\?/,
  );
});

it('marks a noted verse among the verses of a range', async () => {
  const notes = [createNote({ targetType: 'verse', targetId: 'MAT.10.30' })];

  await renderWithSavedItems('/verse/MAT.10.29-MAT.10.31', { notes });

  expect(await screen.findByRole('button', { name: 'Has a note' })).toHaveTextContent(/^30/);
});
