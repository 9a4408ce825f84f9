import { normalizeSpeechText } from './normalize-speech-text';

it.each([
  ['a verse', 'See John 3:16.', 'see john, chapter 3, verse 16.'],
  ['a verse range', 'Matt. 22:37–40,', 'matthew, chapter 22, verses 37 to 40,'],
  ['a numbered book and a verse list', '1 Cor.10:16,17.', 'first corinthians, chapter 10, verses 16 and 17.'],
  ['a list number', '2. Keep watch.', '2, keep watch.'],
  ['viz.', 'one thing, viz., faith', 'one thing, namely, faith'],
  ['parentheses as pauses', 'the first (which is short,) ends', 'the first, which is short, ends'],
  ['an apostrophe but no quotation marks', '“the Lord’s ‘day’”', "the lord's day"],
  ['capitals as a word', 'the LORD', 'the lord'],
])('reads %s', (_description, text, expected) => {
  expect(normalizeSpeechText(text)).toBe(expected);
});

it('rejects a reference to an unknown book', () => {
  expect(() => normalizeSpeechText('Enoch 1:9')).toThrow('Unknown book "Enoch" in the reference "Enoch 1:9"');
});
