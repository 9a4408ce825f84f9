import { assembleSampleLibrary } from '../../test/assemble-sample-library';

function assembleWithEdit(fileName: string, searchText: string | RegExp, replacement: string) {
  return assembleSampleLibrary({ [fileName]: (text) => text.replace(searchText, replacement) });
}

describe('valid input', () => {
  const { passagesById, bible } = assembleSampleLibrary();

  it('records the offset of each proof marker', () => {
    const { body, proofs } = passagesById.get('catechism.1')!;

    expect(body.slice(0, proofs[0]!.markerOffset)).toBe('God made the heavens and the earth,');
  });

  it('numbers the proofs of a question before those of its answer', () => {
    expect(passagesById.get('catechism.6')!.proofs.map((proof) => proof.field)).toEqual(['title', 'body']);
  });

  it('keeps a range as written', () => {
    expect(passagesById.get('catechism.2')!.proofs[0]!.references[1]).toMatchObject({ startVerse: 29, endVerse: 31 });
  });

  it('strips the markup of the KJV', () => {
    expect([...bible.values()].filter((verse) => /[#[\]]/.test(verse.kjvText))).toEqual([]);
  });

  it('keeps a leading number and square brackets as text', () => {
    const library = assembleWithEdit('sample-creed.md', 'We trust', '1. We [all] trust');

    expect(library.passagesById.get('creed.1')!.body).toMatch(/^1\. We \[all\] trust/);
  });
});

describe('an invalid source text', () => {
  it.each([
    ['[^a]: Rom.3.24\n', '', 'Proof marker "a" has no definition in sample-primer.md:16'],
    ['Jesus.[^a]', 'Jesus.', 'Proof definition "a" has no marker in sample-primer.md:18'],
    ['forgives us,', 'forgives us,[^a]', 'Duplicate proof marker "a" in sample-primer.md:16'],
    ['## 2 ', '## 1 ', 'Duplicate locator "1" in sample-primer.md:14'],
    ['## 2 ', '## 2: ', 'Invalid locator "2:" in sample-primer.md:14'],
    ['## 2 Who forgives us?', '## 2', 'Passage "2" has no question in sample-primer.md:14'],
    ['Rom.3.24', 'Rom.3.32', 'Unknown verse "Rom.3.32" in sample-primer.md:18'],
    ['Rom.3.24', 'Rom.3.24-Rom.3.32', 'Unknown verse "Rom.3.24-Rom.3.32" in sample-primer.md:18'],
    ['Rom.3.24', 'Rom.17', 'Unknown verse "Rom.17" in sample-primer.md:18'],
    ['Rom.3.24', 'Romans 3:24', 'Invalid reference "Romans 3:24" in sample-primer.md:18'],
    ['## 1 ', 'Stray text\n\n## 1 ', 'Text outside a passage in sample-primer.md:8'],
    ['year: 2027', 'year: soon', /year must be a `number`.* in sample-primer.md:3$/s],
  ])('fails when "%s" becomes "%s"', (searchText, replacement, expectedMessage) => {
    expect(() => assembleWithEdit('sample-primer.md', searchText, replacement)).toThrow(expectedMessage);
  });

  it.each([
    ['JHN.3.16', 'JHN.3.99', 'Unknown verse "JHN.3.99" in sample-bible.tsv:2'],
    ['JHN.3.16', 'GEN.1.1', 'Duplicate verse "GEN.1.1" in sample-bible.tsv:2'],
    ['JHN.3.16\t', 'JHN.3.16 ', 'Expected 2 tab-separated values in sample-bible.tsv:2'],
  ])('fails when the Bible row "%s" becomes "%s"', (searchText, replacement, expectedMessage) => {
    expect(() => assembleWithEdit('sample-bible.tsv', searchText, replacement)).toThrow(expectedMessage);
  });
});

it('fails when a suspected misprint is not among the proofs', () => {
  expect(() => assembleWithEdit('suspected-misprints.tsv', 'LUK.18.31', 'LUK.18.30')).toThrow(
    'Proof 3 of "catechism.11" does not cite "LUK.18.30" in suspected-misprints.tsv:2',
  );
});
