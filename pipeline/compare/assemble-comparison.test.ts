import { assembleSampleLibrary } from '../../test/assemble-sample-library';

it('classifies each chapter pair', () => {
  const { chapterPairs } = assembleSampleLibrary();

  expect(chapterPairs.map(({ status }) => status)).toEqual(['unchanged', 'revised', 'added', 'revised', 'omitted']);
});

it('counts a new title as a change of the chapter', () => {
  const { chapterPairs } = assembleSampleLibrary({
    'revised-sample-confession.md': (text) => text.replace('Of Scripture', 'Of Holy Scripture'),
  });

  expect(chapterPairs[0]).toMatchObject({
    status: 'revised',
    titleDiff: expect.arrayContaining([{ op: 'ins', text: 'Holy ' }]),
  });
});

it('diffs merged paragraphs as one text', () => {
  const { comparePairs } = assembleSampleLibrary({
    'alignment.tsv': (text) =>
      text.replace('first.2.1\trevised.2.1\nfirst.2.2\t', 'first.2.1 first.2.2\trevised.2.1\n\t'),
  });

  expect(comparePairs[1]?.diff.at(-1)).toEqual({ op: 'del', text: 'He is never the author of sin.' });
});

it('has no comparison when the manifest pairs no documents', () => {
  const library = assembleSampleLibrary({ 'manifest.yaml': (text) => text.replace('baseDocumentId: first', '') });

  expect(library).toMatchObject({ chapterPairs: [], comparePairs: [] });
});

it.each([
  ['first.2.2', 'first.2.9', 'Unknown passage "first.2.9" in alignment.tsv:6'],
  ['first.2.2', 'first.2.1', 'Duplicate base entry "first.2.1" in alignment.tsv:6'],
  ['first.2.2', '', 'Missing row for passage "first.2.2" in alignment.tsv'],
  ['first.2.2', 'first.3.2', 'Passage "first.3.2" is not in the base chapter above it in alignment.tsv:6'],
  ['first.2.2', 'revised.2.2', 'Passage "revised.2.2" is not in the base chapter above it in alignment.tsv:6'],
  ['#2\t#2', '#2\t#9', 'Unknown chapter "#9" of "revised" in alignment.tsv:4'],
  ['#1\t#1\n', '', 'Passages precede the first chapter row in alignment.tsv:2'],
  ['first.2.2\trevised.2.2', '\t', 'Empty row in alignment.tsv:6'],
])('fails when %j becomes %j in the alignment', (original, replacement, expectedMessage) => {
  const edits = { 'alignment.tsv': (text: string) => text.replace(original, replacement) };

  expect(() => assembleSampleLibrary(edits)).toThrow(expectedMessage);
});

it.each([
  ['baseDocumentId: first', 'baseDocumentId: second', 'baseDocumentId "second" of "revised" is no other document'],
  ['baseDocumentId: first', 'baseDocumentId: revised', 'baseDocumentId "revised" of "revised" is no other document'],
  ['credit: © The sample authors', 'baseDocumentId: first', 'Only one document may have a baseDocumentId'],
])('fails when %j becomes %j in the manifest', (original, replacement, expectedMessage) => {
  const edits = { 'manifest.yaml': (text: string) => text.replace(original, replacement) };

  expect(() => assembleSampleLibrary(edits)).toThrow(expectedMessage);
});
