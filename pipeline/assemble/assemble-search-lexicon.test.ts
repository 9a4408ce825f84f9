import { assembleSampleLibrary } from '../../test/assemble-sample-library';

it.each([
  ['key-passages.tsv', 'grace\t\tcatechism.7', 'Unknown topic "grace"'],
  ['key-passages.tsv', 'prayer\t\tcatechism.99', 'Unknown passage "catechism.99"'],
  ['key-passages.tsv', 'prayer\tevil problem\tcatechism.11', 'Duplicate name "evil problem"'],
  ['questions.tsv', 'Can we earn pardon?\tcanons.1.r1', 'Rejection "canons.1.r1" is listed as a search answer'],
  ['citation-names.tsv', 'second\tnew confession', 'Unknown document "second"'],
])('rejects the row of %s "%s"', (fileName, row, expectedMessage) => {
  const edits = { [`search/${fileName}`]: (text: string) => `${text}${row}\n` };

  expect(() => assembleSampleLibrary(edits)).toThrow(new RegExp(`^${expectedMessage} in .*${fileName}:\\d+$`));
});
