import { act, fireEvent, screen } from '@testing-library/react-native';

import { closeApp, flushUpdates, press, renderApp } from '../../../test/render-app';
import { renderWithSavedItems } from '../../../test/render-with-saved-items';
import { createNote } from '../../../test/saved-item-factories';
import { DRAFT_INTERVAL_MS } from './use-draft-body';

const READER_URL = '/passage/catechism.1';
const EDITOR_URL = '/note/passage/catechism.1';

const findInput = () => screen.findByLabelText('Note on Sample Catechism 1');
const typeNote = async (body: string) => fireEvent.changeText(await findInput(), body);

async function openEditorOnNote(body: string) {
  const app = await renderWithSavedItems(READER_URL, { notes: [createNote({ body })] });
  await press('Edit note');
  return app;
}

it('shows a saved note under its passage', async () => {
  await renderApp(READER_URL);
  await press('Add note');
  await typeNote('On creation');

  await press('Save');

  expect(screen.getByRole('button', { name: 'My note' })).toHaveTextContent(/On creation/);
});

it('opens an existing note for editing', async () => {
  await openEditorOnNote('On creation');

  expect(await findInput()).toHaveDisplayValue('On creation');
});

it('goes back one screen after a double tap on Save', async () => {
  const { getPathname } = await openEditorOnNote('On creation');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect(getPathname()).toBe(READER_URL);
});

it('deletes a note that is saved empty, with Undo', async () => {
  await openEditorOnNote('On creation');
  await typeNote('  ');
  await press('Save');
  expect(screen.queryByText('On creation')).toBeNull();

  await press('Undo');

  expect(screen.getByText('On creation')).toBeVisible();
});

it('deletes a note with the Delete button', async () => {
  const { userData } = await openEditorOnNote('On creation');

  await press('Delete note');

  expect((await userData.notes.loadItems()).size).toBe(0);
});

it('keeps Undo for its 5 seconds beside a later message', async () => {
  await openEditorOnNote('On creation');
  await press('Delete note');

  await press('Add to reading list');
  act(() => jest.advanceTimersByTime(4_500));

  expect(screen.getByText('Added to reading list')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeVisible();
});

it.each(['MAT.10.29', 'MAT.10.29-MAT.10.30'])('shows the note of an overlapping range on %s', async (referenceId) => {
  const notes = [createNote({ targetType: 'verse', targetId: 'MAT.10.29-MAT.10.31', body: 'Sparrows' })];

  await renderWithSavedItems(`/verse/${referenceId}`, { notes });

  expect(await screen.findByRole('button', { name: 'My note on Matthew 10:29–31' })).toHaveTextContent(/Sparrows/);
});

it('keeps the text and shows an error when saving fails', async () => {
  const { services } = await renderApp(EDITOR_URL);
  await typeNote('On creation');
  services.userDataStorage.setReadOnly(true);

  await press('Save');

  expect(screen.getByText(/^Couldn’t save the note/)).toBeVisible();
  expect(await findInput()).toHaveDisplayValue('On creation');
});

it.each(['/note/passage/catechism.99', '/note/topic/grace'])('shows Not found for %s', async (url) => {
  await renderApp(url);

  expect(await screen.findByRole('heading', { name: 'Not found' })).toBeVisible();
});

it('opens a note whose target the library lacks', async () => {
  await renderWithSavedItems('/note/passage/savoy.1', { notes: [createNote({ targetId: 'savoy.1', body: 'Kept' })] });

  expect(await screen.findByLabelText('Note on savoy.1')).toHaveDisplayValue('Kept');
});

describe('length limit', () => {
  it('shows a counter near the limit', async () => {
    await renderApp(EDITOR_URL);

    await typeNote('x'.repeat(9_500));

    expect(screen.getByText('9,500 of 10,000 characters')).toBeVisible();
  });

  it('keeps all of a longer paste and says how much to remove', async () => {
    await renderApp(EDITOR_URL);

    await typeNote('x'.repeat(10_250));

    expect(await findInput()).toHaveDisplayValue('x'.repeat(10_250));
    expect(screen.getByText('Too long to save: remove 250 characters')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('draft', () => {
  it('survives leaving the editor', async () => {
    await openEditorOnNote('Saved');
    await typeNote('Saved, and more');

    await press('Back');
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Unsaved draft' })).toHaveTextContent(/Saved, and more/);
  });

  it('is stored while the editor is still open', async () => {
    const { userData } = await renderApp(EDITOR_URL);
    await typeNote('Half a thought');

    act(() => jest.advanceTimersByTime(DRAFT_INTERVAL_MS));
    await flushUpdates();

    expect([...(await userData.notes.drafts.loadItems()).values()]).toMatchObject([{ body: 'Half a thought' }]);
  });

  it('returns after a relaunch', async () => {
    const { services } = await renderApp(EDITOR_URL);
    await typeNote('Half a thought');
    await press('Back');
    await closeApp();

    await renderApp(EDITOR_URL, { services });

    expect(await findInput()).toHaveDisplayValue('Half a thought');
  });

  it('can be discarded', async () => {
    await openEditorOnNote('Saved');
    await typeNote('Changed');

    await press('Discard changes');

    expect(await findInput()).toHaveDisplayValue('Saved');
  });
});
