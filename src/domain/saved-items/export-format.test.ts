import { createCardState } from '../../../test/create-card-state';
import { createBookmark, createExportData, createNote } from '../../../test/saved-item-factories';
import { formatExport, parseExport } from './export-format';

const DATA = createExportData({
  bookmarks: [createBookmark()],
  notes: [createNote({ body: 'One\nTwo' })],
  cardStates: [createCardState()],
});
const TEXT = formatExport(DATA, new Date('2027-01-13T09:00:00Z'));
const JSON_VALUE = JSON.parse(TEXT);
const replaceFields = (fields: object) => JSON.stringify({ ...JSON_VALUE, ...fields });

it('writes the version 1 envelope', () => {
  expect(JSON_VALUE).toEqual({ version: 1, exportedAt: '2027-01-13T09:00:00.000Z', ...DATA });
});

it.each([
  ['a byte order mark', `\uFEFF${TEXT}`],
  ['CRLF line endings', TEXT.replace(/\n/g, '\r\n')],
  ['reordered keys', JSON.stringify(Object.fromEntries(Object.entries(JSON_VALUE).reverse()))],
  ['unknown fields', replaceFields({ device: 'x', notes: [{ ...DATA.notes[0], color: 'red', _deleted: true }] })],
  ['a zone offset', replaceFields({ bookmarks: [{ ...DATA.bookmarks[0], createdAt: '2027-01-10T04:00:00-05:00' }] })],
])('reads a file with %s as the clean file', (_, text) => {
  expect(parseExport(text)).toEqual(DATA);
});

it('reads a file without the optional fields', () => {
  const { introducedAt, lastReviewedAt, ...cardState } = createCardState();
  const { theme, ...settings } = DATA.settings;

  expect(parseExport(replaceFields({ cardStates: [cardState], settings }))).toMatchObject({
    cardStates: [{ introducedAt: null, lastReviewedAt: null }],
    settings: { theme: 'system' },
  });
});

it.each([
  ['is empty', '', 'This file is empty'],
  ['is not JSON', '# My notes', 'not an export'],
  ['is JSON null', 'null', 'not an export'],
  ['is other JSON with a version', '{"name": "app", "version": 2}', 'not an export'],
  ['is truncated', TEXT.slice(0, 200), 'cut short'],
  ['has a newer version', replaceFields({ version: 2, notes: 'moved' }), 'newer version of the app (format 2)'],
  ['lacks a collection', replaceFields({ notes: undefined }), 'notes is a required field'],
  ['lacks settings', replaceFields({ settings: undefined }), 'settings is a required field'],
  ['has a null note', replaceFields({ notes: [null] }), 'notes[0]'],
  ['has a note without text', replaceFields({ notes: [{ ...createNote(), body: null }] }), 'notes[0].body'],
  ['has a note over the limit', replaceFields({ notes: [createNote({ body: 'x'.repeat(10_001) })] }), 'at most 10000'],
  [
    'has an impossible date',
    replaceFields({ notes: [createNote({ updatedAt: '2027-02-30T09:00:00Z' })] }),
    'updatedAt',
  ],
  [
    'has a time without a zone',
    replaceFields({ notes: [createNote({ updatedAt: '2027-01-10T09:00:00' })] }),
    'updatedAt',
  ],
  ['has a setting out of range', replaceFields({ settings: { ...DATA.settings, newPerDay: 51 } }), 'newPerDay'],
])('names the cause when the file %s', (_, text, expectedMessage) => {
  expect(() => parseExport(text)).toThrow(expectedMessage);
});
