import fc from 'fast-check';

import { openSqlDatabase } from '../../../test/open-sql-database';
import { formatReferenceId } from '../../domain/scripture/reference';
import { createSnippet } from '../../domain/search/create-snippet';
import { loadContent } from '../content';
import { searchLibrary } from './search-library';

const content = loadContent(openSqlDatabase());
const search = (text: string, documentId: string | null = null) => searchLibrary(content, text, documentId);
const listShortcutIds = (text: string, documentId?: string) =>
  search(text, documentId).shortcuts.map((shortcut) => {
    if (shortcut.type === 'verse') return formatReferenceId(shortcut.reference);
    if (shortcut.type === 'passage') return shortcut.passage.id;
    if (shortcut.type === 'book') return shortcut.book.code;
    return shortcut.type === 'document' ? shortcut.document.id : shortcut.topic.id;
  });

describe('verses', () => {
  it.each([
    ['Rom 8:28', ['ROM.8.28']],
    ['rom 8 v 28', ['ROM.8.28']],
    ['Rom 8:', ['ROM.8']],
    ['Rom. 8:28–30', ['ROM.8.28-ROM.8.30']],
    ['John 3:16, 18', ['JHN.3.16', 'JHN.3.18']],
    ['Psalm xxiii', ['PSA.23']],
    ['Jn iii 16', ['JHN.3.16']],
    ['Rom. iii. 23; vi. 23', ['ROM.3.23', 'ROM.6.23']],
    ['I Cor. x. 31; II Tim. iii. 16', ['1CO.10.31', '2TI.3.16']],
    ['Apoc. 1:5', ['REV.1.5']],
    ['Rom 8:28, 28', ['ROM.8.28']],
    ['Jude 20', ['JUD.1.20']],
  ])('opens "%s"', (text, expectedIds) => {
    expect(listShortcutIds(text)).toEqual(expectedIds);
  });

  it.each(['am I', 'mark of the beast', 'what is 1 faith'])('searches the words of "%s"', (text) => {
    expect(search(text).kind).toBe('words');
  });

  it.each([
    ['Rom 17:1', 'Romans has 16 chapters'],
    ['John 3:37', 'John 3 has 36 verses'],
    ['Jude 30', 'Jude has 25 verses'],
    ['Rom 16:1-Gal 1:1', 'A range must stay within one book'],
  ])('explains why "%s" cannot be opened', (text, expectedProblem) => {
    expect(search(text)).toMatchObject({ shortcuts: [], problems: [expectedProblem] });
  });

  it.each([
    ['Romans', 'ROM'],
    ['job ', 'JOB'],
    ['1 John', '1JN'],
  ])('offers the book "%s"', (text, expectedCode) => {
    expect(listShortcutIds(text)).toEqual([expectedCode]);
  });

  it('lists the passages of the filtered document that cite the verse', () => {
    expect(search('Rom 8:28', 'first').passageIds).toEqual(['first.2.1']);
  });
});

describe('citations', () => {
  it.each([
    ['SCA 7', 'catechism.7'],
    ['sca q7', 'catechism.7'],
    ['question 7 of the Sample Catechism', 'catechism.7'],
    ['FSC III.2', 'first.3.2'],
    ['old confession ch. 3, para 2', 'first.3.2'],
    ['FSC 2', 'first.2.1'],
    ['Canons 1 rejection 1', 'canons.1.r1'],
    ['Canons conclusion', 'canons.conclusion'],
    ['Lord’s Day 2', 'catechism.4'],
    ['LD2', 'catechism.4'],
  ])('opens "%s"', (text, expectedId) => {
    expect(listShortcutIds(text)).toEqual([expectedId]);
  });

  it('lists every passage of a cited Lord’s Day', () => {
    expect(search('LD 2').passageIds).toEqual(['catechism.4', 'catechism.5', 'catechism.6']);
  });

  it.each([
    ['SCA 1-3', ['catechism.1', 'catechism.2', 'catechism.3']],
    ['SCA Q1–Q2', ['catechism.1', 'catechism.2']],
    ['SCA 4 and 5', ['catechism.4', 'catechism.5']],
    ['SCA 4, 7, and 9', ['catechism.4', 'catechism.7', 'catechism.9']],
    ['SCA 1 to 2, 2, 7', ['catechism.1', 'catechism.2', 'catechism.7']],
    ['FSC 2.1-2', ['first.2.1', 'first.2.2']],
    ['FSC 2.2-3.1', ['first.2.2', 'first.3.1']],
    ['FSC 2.2, 3.2', ['first.2.2', 'first.3.2']],
    ['FSC III, 2', ['first.3.2']],
    ['LD 1-2', [1, 2, 3, 4, 5, 6].map((number) => `catechism.${number}`)],
  ])('lists every passage of "%s"', (text, expectedIds) => {
    expect(search(text).passageIds).toEqual(expectedIds);
  });

  it.each([
    ['SCA 1-3, 7', 'Sample Catechism 1–3, 7'],
    ['LD 2', 'Lord’s Day 2 · Q. 4–6'],
  ])('titles "%s" with all of its passages', (text, expectedTitle) => {
    expect(search(text).shortcuts).toMatchObject([{ title: expectedTitle }]);
  });

  it('explains the nonexistent part of a list beside the rest', () => {
    expect(search('SCA 4, 13')).toMatchObject({
      passageIds: ['catechism.4'],
      problems: ['Sample Catechism has 12 questions'],
    });
  });

  it.each(['Q1', 'Q 1', 'question 1'])('offers "%s" in every catechism', (text) => {
    expect(listShortcutIds(text)).toEqual(['catechism.1', 'primer.1']);
  });

  it('reads a number alone as a citation of the filtered document', () => {
    expect(listShortcutIds('3.2', 'first')).toEqual(['first.3.2']);
  });

  it('offers a document that is named without a number', () => {
    expect(listShortcutIds('sample primer')).toEqual(['primer']);
  });

  it.each([
    ['SCA 13', 'Sample Catechism has 12 questions'],
    ['SCA 10-13', 'Sample Catechism has 12 questions'],
    ['SCA 5-2', 'A range must start with its lower number'],
    ['LD 5', 'Sample Catechism has 4 Lord’s Days'],
    ['FSC 2.3', 'First Sample Confession 2 ends at 2.2'],
    ['FSC preface', 'First Sample Confession has no preface'],
    ['SCR 2', 'Sample Creed has no numbered parts'],
  ])('explains why "%s" cannot be opened', (text, expectedProblem) => {
    expect(search(text)).toMatchObject({ shortcuts: [], problems: [expectedProblem] });
  });
});

describe('bad input', () => {
  it.each(['birds*', '(birds)', '^birds', '-birds', 'birds 🙏', "birds'; --", '""birds'])(
    'reads %s as a word',
    (text) => {
      expect(search(text).passageIds).toEqual(['catechism.2']);
    },
  );

  it('reads NOT as a word instead of an operator', () => {
    expect(search('birds NOT hairs').passageIds[0]).toBe('catechism.2');
  });

  it('ignores the text past 200 characters', () => {
    expect(search(`birds${' '.repeat(200)}households`).passageIds).toEqual(['catechism.2']);
  });

  it('answers any text without an error', () => {
    const fragments = `" “ ” * ( ) : ; ^ + - . , / ' AND OR NOT NEAR NEAR( title: 🙏 \\ % \0 constructor __proto__
      god sin the Rom Jude ii 0 1 8:28 999999999999 ff SCA LD r`.split(/\s+/);
    const fragment = fc.oneof(
      fc.constantFrom(' ', ' ', '\n', ...fragments),
      fc.constantFrom(' '),
      fc.string({ unit: 'binary' }),
    );
    const text = fc
      .oneof(
        fc.array(fragment, { maxLength: 8 }),
        fc.array(fc.constantFrom(' ', ...fragments), { maxLength: 6 }),
        fc.array(fragment, { minLength: 300, maxLength: 400 }),
      )
      .map((parts) => parts.join(''));

    fc.assert(
      fc.property(text, fc.constantFrom(null, 'first'), (typedText, documentId) => {
        const { passageIds, matchPattern } = search(typedText, documentId);
        createSnippet('Sin is the breaking of God’s law.', matchPattern, 20);
        expect(new Set(passageIds).size).toBe(passageIds.length);
      }),
      { seed: 1647, numRuns: 2000 },
    );
  });
});
