import { createCardState } from '../../../test/create-card-state';
import {
  createBookmark,
  createExportData,
  createNote,
  createReadingListItem,
} from '../../../test/saved-item-factories';
import type { ExportData } from './export-format';
import { type LocalData, planImport } from './plan-import';

function createPlan(local: Partial<LocalData>, imported: Partial<ExportData>) {
  const localData = { ...createExportData(), noteDrafts: [], areSettingsUnmodified: true, ...local };
  return planImport(localData, createExportData(imported));
}

const createNotes = (...bodies: string[]) => ({ notes: bodies.map((body) => createNote({ body })) });

it('adds only the bookmarks whose target has none', () => {
  const newBookmark = createBookmark({ targetId: 'catechism.2' });

  const plan = createPlan({ bookmarks: [createBookmark()] }, { bookmarks: [createBookmark(), newBookmark] });

  expect(plan.newBookmarks).toEqual([newBookmark]);
});

it('appends reading list items after the local ones, in the order of their positions', () => {
  const readingList = [
    createReadingListItem({ passageId: 'c', position: 1 }),
    createReadingListItem({ passageId: 'b', position: 0 }),
  ];

  const plan = createPlan({ readingList: [createReadingListItem({ position: 4 })] }, { readingList });

  expect(plan.newReadingListItems).toMatchObject([
    { passageId: 'b', position: 5 },
    { passageId: 'c', position: 6 },
  ]);
});

describe('notes', () => {
  it('appends the imported text under a separator', () => {
    const plan = createPlan(createNotes('Mine'), createNotes('Theirs'));

    expect(plan.extendedNotes).toMatchObject([{ body: 'Mine\n\n— Imported —\n\nTheirs' }]);
  });

  it('does not change a note that already contains the imported text', () => {
    expect(createPlan(createNotes('One\nTwo and more'), createNotes('One\r\nTwo\n')).extendedNotes).toEqual([]);
  });

  it('does not change a note that would exceed the limit, and reports the imported one', () => {
    const plan = createPlan(createNotes('x'.repeat(9_990)), createNotes('Theirs'));

    expect(plan).toMatchObject({ extendedNotes: [], oversizedNotes: [{ body: 'Theirs' }] });
  });

  it('joins two imported notes on one target', () => {
    expect(createPlan({}, createNotes('One', 'Two')).newNotes).toMatchObject([{ body: 'One\n\n— Imported —\n\nTwo' }]);
  });

  it('ignores a blank imported note', () => {
    expect(createPlan({}, createNotes(' \n')).newNotes).toEqual([]);
  });

  it('extends the draft of the target too', () => {
    const plan = createPlan({ noteDrafts: [createNote({ body: 'Draft' })] }, createNotes('Theirs'));

    expect(plan.extendedDrafts).toMatchObject([{ body: 'Draft\n\n— Imported —\n\nTheirs' }]);
  });
});

it.each([
  ['later', '2027-01-11T09:00:00.000Z', 1],
  ['equal', '2027-01-10T09:00:00.000Z', 0],
  ['earlier', '2027-01-09T09:00:00.000Z', 0],
  ['absent', null, 0],
])('replaces a card only for a later review: %s', (_, lastReviewedAt, expectedCount) => {
  const localState = createCardState({ lastReviewedAt: '2027-01-10T09:00:00.000Z' });

  const plan = createPlan({ cardStates: [localState] }, { cardStates: [createCardState({ lastReviewedAt })] });

  expect(plan.updatedCardStates).toHaveLength(expectedCount);
});

describe('settings', () => {
  const settings = { ...createExportData().settings, translation: 'KJV' as const };

  it('imports them while the local ones are unmodified', () => {
    expect(createPlan({ areSettingsUnmodified: true }, { settings }).newSettings).toEqual(settings);
  });

  it('ignores them once the local ones were changed', () => {
    const plan = createPlan({ areSettingsUnmodified: false }, { settings });

    expect(plan).toMatchObject({ newSettings: undefined, areSettingsIgnored: true });
  });
});
