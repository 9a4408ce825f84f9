import { parseLexicon } from './parse-lexicon';

it.each([
  ['Doth\td ah1 th\t', 'Expected a lowercase word, found "Doth"'],
  ['doth\td uh th\t', 'Unknown phoneme "uh"'],
  ['doth\t\t', 'Unknown phoneme ""'],
  ['use\ty uw1 z\tto keep', 'Expected lowercase words that include "use", found "to keep"'],
])('rejects the row %j and names its line', (row, message) => {
  const file = { filePath: 'lexicon.tsv', rawText: `word\tphonemes\tphrase\n${row}\n` };

  expect(() => parseLexicon(file)).toThrow(`${message} in lexicon.tsv:2`);
});
