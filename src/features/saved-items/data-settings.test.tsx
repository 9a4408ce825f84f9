import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, press, renderApp } from '../../../test/render-app';
import { renderWithSavedItems } from '../../../test/render-with-saved-items';
import { createBookmark, createExportData, createNote } from '../../../test/saved-item-factories';
import { type ExportData, formatExport } from '../../domain/saved-items/export-format';
import { createPassageTarget } from '../../domain/saved-items/target';

const createExportText = (data: Partial<ExportData>) => formatExport(createExportData(data), new Date());

async function pickFile(text: string | undefined, localData: Partial<ExportData> = {}) {
  const app = await renderWithSavedItems('/settings', localData);
  app.services.fileTransfer.textToPick = text;
  await press(/^Import data/);
  return app;
}

describe('export', () => {
  it('shares a dated JSON file', async () => {
    const bookmarks = [createBookmark({ targetId: 'savoy.1' })];
    const { services } = await renderWithSavedItems('/settings', { bookmarks });

    await press(/^Export data/);

    const [file] = services.fileTransfer.sharedFiles;
    expect(file?.name).toBe('confessions-export-2027-01-13.json');
    expect(JSON.parse(file!.text)).toMatchObject({ version: 1, bookmarks });
  });

  it('says when sharing fails', async () => {
    const { services } = await renderApp('/settings');
    services.fileTransfer.shareError = new Error('Failed to share the file');

    await press(/^Export data/);

    expect(screen.getByText('Export failed, try again')).toBeVisible();
  });

  it('shares the notes in library order, with full citations', async () => {
    const notes = [
      createNote({ targetType: 'verse', targetId: 'GEN.1.1' }),
      createNote({ targetId: 'canons.1.r1' }),
      createNote({ targetId: 'catechism.2' }),
    ];
    const { services } = await renderWithSavedItems('/settings', { notes });

    await press(/^Export notes/);

    expect(services.fileTransfer.sharedFiles[0]?.text.match(/^## .*/gm)).toEqual([
      expect.stringMatching(/Catechism 2$/),
      expect.stringContaining('(Rejection of errors)'),
      '## Genesis 1:1',
    ]);
  });

  it('says when there are no notes to export', async () => {
    await renderApp('/settings');

    await press(/^Export notes/);

    expect(screen.getByText('You have no saved notes yet')).toBeVisible();
  });
});

describe('export with drafts', () => {
  async function renderWithDrafts(bodies: string[]) {
    return renderApp('/settings', {
      seedUserData: ({ notes }) =>
        Promise.all(bodies.map((body, index) => notes.saveDraft(createPassageTarget(`catechism.${index + 1}`), body))),
    });
  }

  it.each(['Export data', 'Export notes'])('asks before %s shares a file', async (label) => {
    const { services } = await renderWithDrafts(['First', 'Second']);

    await press(new RegExp(`^${label}`));

    expect(screen.getByRole('heading', { name: '2 unsaved drafts are not included' })).toBeVisible();
    expect(services.fileTransfer.sharedFiles).toEqual([]);
  });

  it('includes the drafts once they are saved', async () => {
    const { services } = await renderWithDrafts(['First', 'Second']);
    await press(/^Export notes/);

    await press('Save them and export');

    expect(services.fileTransfer.sharedFiles[0]?.text).toMatch(/First[^]*Second/);
  });

  it('can leave the drafts out', async () => {
    const { services } = await renderWithDrafts(['First', 'Second']);
    await press(/^Export data/);

    await press('Export without them');

    expect(JSON.parse(services.fileTransfer.sharedFiles[0]!.text)).toMatchObject({ notes: [] });
  });

  it('does not offer to save a draft over the limit', async () => {
    await renderWithDrafts(['x'.repeat(10_001)]);

    await press(/^Export data/);

    expect(screen.getByText('1 draft is too long to save')).toBeVisible();
    expect(screen.queryByRole('button', { name: /and export$/ })).toBeNull();
  });
});

describe('import', () => {
  it('previews the changes without writing them', async () => {
    const notes = [createNote({ body: 'Theirs' }), createNote({ targetId: 'catechism.2' })];

    const { userData } = await pickFile(createExportText({ notes }), { notes: [createNote({ body: 'Mine' })] });

    expect(screen.getByText('1 new, 1 extended')).toBeVisible();
    expect((await userData.exports.readExportData()).notes).toMatchObject([{ body: 'Mine' }]);
  });

  it('previews only the kinds of item that change', async () => {
    await pickFile(createExportText({ bookmarks: [createBookmark()] }));

    expect(screen.getByText('Bookmarks')).toBeVisible();
    expect(screen.queryByText('Reading list')).toBeNull();
  });

  it('says why a file with nothing new cannot be imported', async () => {
    const data = createExportData({ bookmarks: [createBookmark()] });

    await pickFile(createExportText(data), data);

    expect(screen.getByText('You already have everything in this file.')).toBeVisible();
  });

  it('writes the changes on confirmation', async () => {
    const bookmarks = [createBookmark()];
    const { userData } = await pickFile(createExportText({ bookmarks }));

    await press('Import');

    expect(screen.getByText('Import complete')).toBeVisible();
    expect((await userData.exports.readExportData()).bookmarks).toEqual(bookmarks);
  });

  it('names a note that would pass the limit', async () => {
    await pickFile(createExportText({ notes: [createNote({ body: 'x'.repeat(10_000) })] }), { notes: [createNote()] });

    expect(screen.getByText(/yours stays as it is: Sample Catechism 1/)).toBeVisible();
  });

  it('turns an imported reminder off without permission', async () => {
    const settings = { ...createExportData().settings, reminderOn: true, newPerDay: 20 };
    const { userData } = await pickFile(createExportText({ settings }));

    await press('Import');

    expect(userData.settings.getValue()).toMatchObject({ reminderOn: false, newPerDay: 20 });
  });

  it('can be tried again after a failed write', async () => {
    const { services } = await pickFile(createExportText({ bookmarks: [createBookmark()] }));
    services.userDataStorage.setReadOnly(true);
    await press('Import');
    services.userDataStorage.setReadOnly(false);

    // The sheet shows the snackbar above the screen's own copy.
    fireEvent.press(screen.getAllByRole('button', { name: 'Try again' })[0]!);
    await flushUpdates();

    expect(screen.getByText('Import complete')).toBeVisible();
  });

  it.each([
    ['is not an export', () => 'Sermon outline', /not an export from this app/],
    ['is over the size limit', () => ' '.repeat(50_000_001), /larger than the 50 MB/],
  ])('names the cause when the file %s', async (_, createText, expectedMessage) => {
    await pickFile(createText());

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('shows nothing when the picker is cancelled', async () => {
    await pickFile(undefined);

    expect(screen.queryByRole('heading', { name: 'Import data' })).toBeNull();
  });
});
