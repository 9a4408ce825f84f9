import { formatProofSpanExcerpt, getProofSpan } from './proof-span';

/** Returns the span of the last marker in `markedText`, in which `^` stands for a marker. */
function getLastSpan(markedText: string) {
  const text = markedText.replaceAll('^', '');
  const offsets = [...markedText.matchAll(/\^/g)].map((match, index) => match.index - index);
  const markerOffset = offsets.at(-1)!;
  const span = getProofSpan(text, markerOffset, offsets.at(-2) ?? 0);
  return { text: text.slice(span.start, span.end), excerpt: formatProofSpanExcerpt(text, span, markerOffset) };
}

describe('getProofSpan', () => {
  it('starts after the previous marker', () => {
    expect(getLastSpan('He made us,^ and he keeps us,^ always.').text).toBe('and he keeps us,');
  });

  it('starts no earlier than its paragraph', () => {
    expect(getLastSpan('An opening line.\nHe keeps us.^').text).toBe('He keeps us.');
  });

  it.each([
    'As Romans 3:19,^ says, all are guilty.',
    'All are guilty (Rom. iii. 19),^ as St. Paul says.',
    'It is foretold (Luke xxi.),^ and will come.',
    'The heart is renewed. Psalm 51:10, 17; Matthew 5:6.^',
    'The sower shows this. Matthew 13.^',
    'God loved the world. 1 John 4:9. John 3:16.^',
  ])('is the enclosing sentence of the inline citation in "%s"', (sentence) => {
    expect(getLastSpan(`Before it. ${sentence} After it.`).text).toBe(sentence.replace('^', ''));
  });
});

describe('formatProofSpanExcerpt', () => {
  it('marks a span that starts mid-sentence', () => {
    expect(getLastSpan('He made us,^ and he keeps us,^ always.').excerpt).toBe('…and he keeps us');
  });

  it('keeps the words nearest the marker of a long span', () => {
    expect(getLastSpan(`${'word '.repeat(100)}last words.^`).excerpt).toMatch(/^…(word ){30,40}last words\.$/);
  });
});
