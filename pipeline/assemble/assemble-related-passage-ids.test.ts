import { assembleSampleLibrary } from '../../test/assemble-sample-library';

function assembleParallels(rows: string) {
  return assembleSampleLibrary({ 'parallels.tsv': () => `subject\tpassages\n${rows}` }).relatedPassageIds;
}

it('lists the parallels from several rows once each, in file order', () => {
  const parallels = assembleParallels('A\tprimer.1 creed.1 catechism.1\nB\tfirst.1.1 primer.1 creed.1');

  expect(parallels.get('primer.1')).toEqual(['creed.1', 'catechism.1', 'first.1.1']);
});

it('excludes the passages of the same document', () => {
  const parallels = assembleParallels('A\tprimer.1 primer.2 creed.1');

  expect(parallels.get('primer.1')).toEqual(['creed.1']);
});

it.each([
  ['A\tprimer.1 creed.9', 'Unknown passage "creed.9" in parallels.tsv:2'],
  ['A\tprimer.1 primer.1', 'Duplicate passage "primer.1" in parallels.tsv:2'],
  ['A\tprimer.1 creed.1\nA\tprimer.2 creed.1', 'Duplicate subject "A" in parallels.tsv:3'],
  ['A\tprimer.2 canons.1.r1', 'Rejection "canons.1.r1" is listed as a parallel in parallels.tsv:2'],
])('fails on the rows %j', (rows, expectedMessage) => {
  expect(() => assembleParallels(rows)).toThrow(expectedMessage);
});
