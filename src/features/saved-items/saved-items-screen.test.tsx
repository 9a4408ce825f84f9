import { act, fireEvent, screen } from '@testing-library/react-native';
import Database from 'better-sqlite3';
import { router } from 'expo-router';

import { createTestServices } from '../../../test/create-test-services';
import { createTestStorage } from '../../../test/create-test-storage';
import { flushUpdates, press, renderApp } from '../../../test/render-app';
import { renderWithSavedItems } from '../../../test/render-with-saved-items';
import { createBookmark, createNote, createReadingListItem } from '../../../test/saved-item-factories';
import { waitForPreload } from '../../../test/wait-for-preload';
import { TAB_ROLE } from '../../ui/touchable';

const READING_LIST_URL = '/saved?segment=readingList';
const READING_LIST = [1, 2, 3].map((number) =>
  createReadingListItem({ passageId: `catechism.${number}`, position: number }),
);

async function runRowAction(name: RegExp, actionName: string) {
  fireEvent(await screen.findByRole('button', { name }), 'accessibilityAction', { nativeEvent: { actionName } });
  await flushUpdates();
}

function expectRows(questionNumbers: number[]) {
  const citations = screen.queryAllByText(/^Sample Catechism \d+$/);
  expect(citations).toHaveLength(questionNumbers.length);
  questionNumbers.forEach((number, index) => expect(citations[index]).toHaveTextContent(`Sample Catechism ${number}`));
}

it.each(['bookmarks', 'notes', 'readingList'])('explains how to save when %s is empty', async (segment) => {
  await renderApp(`/saved?segment=${segment}`);

  expect(await screen.findByRole('heading', { name: 'Nothing saved yet' })).toBeVisible();
  expect(screen.getByText(/^Tap the/)).toBeVisible();
});

it.each([
  ['bookmarks', 'No bookmarks yet', { notes: [createNote()] }],
  ['notes', 'No notes yet', { bookmarks: [createBookmark()] }],
  ['readingList', 'Nothing to read yet', { bookmarks: [createBookmark()] }],
])('titles empty %s "%s" when something else is saved', async (segment, expectedTitle, data) => {
  await renderWithSavedItems(`/saved?segment=${segment}`, data);

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeVisible();
});

it('says when the saved items cannot be read', async () => {
  const connection = new Database(':memory:');
  const services = { ...createTestServices(), userDataStorage: createTestStorage(connection) };
  const corruptBookmarks = async () => connection.exec(`INSERT INTO "bookmarks-0" VALUES ('a', '1-a', 0, 0, '{')`);

  await renderApp('/saved', { services, seedUserData: corruptBookmarks });

  expect(await screen.findByRole('heading', { name: 'Couldn’t read your saved items' })).toBeVisible();
});

describe('without a segment parameter', () => {
  it.each([
    ['Bookmarks', { bookmarks: [createBookmark()], notes: [createNote()] }],
    ['Notes', { notes: [createNote()], readingList: READING_LIST }],
    ['Reading List', { readingList: READING_LIST }],
    ['Bookmarks', {}],
  ])('opens on %s, the first segment with items or else the first of all', async (expectedName, data) => {
    await renderWithSavedItems('/saved', data);

    expect(await screen.findByRole('radio', { name: expectedName, checked: true })).toBeVisible();
  });

  it('stays on Bookmarks after the last bookmark is removed', async () => {
    await renderWithSavedItems('/saved', { bookmarks: [createBookmark()], notes: [createNote()] });

    await runRowAction(/Sample Catechism 1/, 'Remove');

    expect(screen.getByRole('heading', { name: 'No bookmarks yet' })).toBeVisible();
  });

  it('chooses its segment at the first visit, not when it is preloaded', async () => {
    const bookmark = createBookmark();
    const { userData } = await renderWithSavedItems('/', { bookmarks: [bookmark], notes: [createNote()] });
    await waitForPreload();
    await act(() => userData.bookmarks.removeBookmark(bookmark));

    await press('My Stuff', TAB_ROLE);

    expect(screen.getByRole('radio', { name: 'Notes' })).toBeChecked();
  });

  it('shows the first item that is saved after an empty visit', async () => {
    await renderApp('/saved');
    act(() => router.push('/passage/catechism.1'));
    await flushUpdates();
    await press('Add to reading list');

    await press('Back');

    expect(screen.getByRole('radio', { name: 'Reading List' })).toBeChecked();
  });
});

describe('bookmarks', () => {
  it('opens the range of a verse bookmark', async () => {
    const bookmarks = [createBookmark({ targetType: 'verse', targetId: 'MAT.10.29-MAT.10.31' })];
    const { getPathname } = await renderWithSavedItems('/saved', { bookmarks });

    await press(/Matthew 10:29–31/);

    expect(getPathname()).toBe('/verse/MAT.10.29-MAT.10.31');
  });

  it('labels a rejection of errors', async () => {
    await renderWithSavedItems('/saved', { bookmarks: [createBookmark({ targetId: 'canons.1.r1' })] });

    expect(await screen.findByText('Rejection of errors')).toBeVisible();
  });

  it.each([
    ['passage', 'savoy.1'],
    ['verse', 'ROM.99.1'],
    ['verse', 'TOB.1.1'],
  ] as const)('lists the %s %s, which the library lacks', async (targetType, targetId) => {
    await renderWithSavedItems('/saved', { bookmarks: [createBookmark({ targetType, targetId })] });

    expect(await screen.findByRole('button', { name: targetId })).toHaveTextContent(/Not in this library/);
  });

  it('offers Undo for 5 seconds', async () => {
    await renderWithSavedItems('/saved', { bookmarks: [createBookmark()] });
    await runRowAction(/Sample Catechism 1/, 'Remove');

    act(() => jest.advanceTimersByTime(4_900));
    expect(screen.getByRole('button', { name: 'Undo' })).toBeVisible();
    act(() => jest.advanceTimersByTime(100));
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('keeps the row and shows an error when a removal fails', async () => {
    const { services } = await renderWithSavedItems('/saved', { bookmarks: [createBookmark()] });
    services.userDataStorage.setReadOnly(true);

    await runRowAction(/Sample Catechism 1/, 'Remove');

    expect(screen.getByText('Couldn’t remove the bookmark, try again')).toBeVisible();
    expectRows([1]);
  });
});

describe('notes', () => {
  const notes = [createNote({ body: 'On creation' }), createNote({ targetId: 'catechism.4', body: 'On the fall' })];

  it.each([
    ['creation', [1]],
    ['what is sin', [4]],
  ])('filters by "%s"', async (filterText, expectedNumbers) => {
    await renderWithSavedItems('/saved?segment=notes', { notes });

    fireEvent.changeText(await screen.findByLabelText('Filter notes'), filterText);

    expectRows(expectedNumbers);
  });

  it('says when nothing matches the filter', async () => {
    await renderWithSavedItems('/saved?segment=notes', { notes });

    fireEvent.changeText(await screen.findByLabelText('Filter notes'), 'zebra');

    expect(screen.getByRole('heading', { name: 'No matches' })).toBeVisible();
  });

  it('offers Undo again when it fails', async () => {
    const { services } = await renderWithSavedItems('/saved?segment=notes', { notes });
    await runRowAction(/On creation/, 'Remove');
    services.userDataStorage.setReadOnly(true);
    await press('Undo');
    services.userDataStorage.setReadOnly(false);

    await press('Undo');

    expect(screen.getByText('On creation')).toBeVisible();
  });
});

describe('reading list', () => {
  it('restores several quick removals to their positions', async () => {
    const { userData } = await renderWithSavedItems(READING_LIST_URL, { readingList: READING_LIST });
    await runRowAction(/Sample Catechism 1/, 'Remove');
    await runRowAction(/Sample Catechism 2/, 'Remove');
    expect(screen.getByText('2 passages removed')).toBeVisible();

    await press('Undo');

    expect((await userData.exports.readExportData()).readingList).toEqual(READING_LIST);
  });

  it('moves a row with an accessibility action', async () => {
    await renderWithSavedItems(READING_LIST_URL, { readingList: READING_LIST });

    await runRowAction(/Sample Catechism 1/, 'Move down');

    expectRows([2, 1, 3]);
  });

  it('marks a passage done', async () => {
    await renderWithSavedItems(READING_LIST_URL, { readingList: READING_LIST });

    await press('Done: Sample Catechism 2', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Done: Sample Catechism 2' })).toBeChecked();
    expect(screen.getByText('1 of 3 done')).toBeVisible();
  });

  it('clears the passages that are done', async () => {
    const readingList = READING_LIST.map((item) => ({ ...item, done: item.position !== 2 }));
    await renderWithSavedItems(READING_LIST_URL, { readingList });

    await press('Clear done');

    expectRows([2]);
  });

  it('restores the cleared passages with one Undo', async () => {
    const readingList = READING_LIST.map((item) => ({ ...item, done: item.position !== 2 }));
    await renderWithSavedItems(READING_LIST_URL, { readingList });
    await press('Clear done');
    expect(screen.getByText('2 passages removed')).toBeVisible();

    await press('Undo');

    expectRows([1, 2, 3]);
  });

  it('has no drag handles while it is filtered', async () => {
    await renderWithSavedItems(READING_LIST_URL, { readingList: READING_LIST });
    expect(await screen.findAllByTestId('drag-handle')).toHaveLength(3);

    fireEvent.changeText(screen.getByLabelText('Filter reading list'), 'sample');

    expect(screen.queryAllByTestId('drag-handle')).toEqual([]);
  });
});
