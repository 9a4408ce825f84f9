import { openSqlDatabase } from '../../../test/open-sql-database';
import { loadContent } from '../content';
import { searchPassages } from './search-passages';

const content = loadContent(openSqlDatabase());
const search = (text: string, documentId: string | null = null) => searchPassages(content, text, documentId);

describe('matching', () => {
  it('ignores case and diacritics', () => {
    expect(search('BÍRDS').passageIds).toEqual(['catechism.2']);
  });

  it('matches the last word as a prefix', () => {
    expect(search('househ').passageIds).toContain('first.3.1');
  });

  it('does not match a finished word as a prefix', () => {
    expect(search('hou ').passageIds).toEqual([]);
  });

  it('finds old words by modern ones', () => {
    expect(search('what does the Holy Spirit do for you').passageIds[0]).toBe('catechism.9');
  });

  it('finds a synonym', () => {
    expect(search('forgive').passageIds).toContain('catechism.7');
  });

  it('requires a quoted phrase in its order', () => {
    expect(search('"whole heart"').passageIds).toEqual(['catechism.8']);
    expect(search('"heart whole"').passageIds).toEqual([]);
  });

  it('shows partial matches when no passage has every word', () => {
    expect(search('birds tear').passageIds).toEqual(expect.arrayContaining(['catechism.2', 'catechism.12']));
  });

  it('searches a query that has only stop words', () => {
    expect(search('"it is the"').passageIds).toEqual(['catechism.8']);
  });

  it.each(content.documents.map((document) => document.id))('keeps exactly the results of the document %s', (id) => {
    const expectedIds = search('the ').passageIds.filter((passageId) => passageId.startsWith(`${id}.`));

    expect(search('the ', id).passageIds).toEqual(expectedIds);
  });
});

describe('ranking', () => {
  it('ranks an exact question above other passages with its words', () => {
    expect(search('what is sin').passageIds[0]).toBe('catechism.4');
  });

  it('ranks a title match above a body match', () => {
    expect(search('church', 'catechism').passageIds[0]).toBe('catechism.10');
  });

  it('ranks a phrase above the same words scattered', () => {
    expect(search('gift of God').passageIds[0]).toBe('catechism.8');
  });

  it('ranks a partly remembered quotation first', () => {
    expect(search('God turns all things to the good').passageIds[0]).toBe('catechism.2');
  });

  it('ranks a rejection below the teaching', () => {
    expect(search('freely').passageIds).toEqual(['catechism.7', 'canons.1.r1']);
  });

  it('ranks the passages of a document that the query names first', () => {
    expect(search('RSC church').passageIds[0]).toMatch(/^revised\./);
  });

  it('answers a question that resembles a paraphrase', () => {
    expect(search('can councils make a mistake').passageIds[0]).toBe('first.4.1');
  });
});

describe('doctrine names', () => {
  it('offers the topic of an alias that no passage contains, and ranks its key passage first', () => {
    const { topicIds, passageIds } = search('sola fide');

    expect([topicIds, passageIds[0]]).toEqual([['justification'], 'catechism.7']);
  });

  it('ranks the key passages of a narrower name first', () => {
    expect(search('problem of evil').passageIds[0]).toBe('first.2.2');
  });

  it('offers the topic while its name is being typed', () => {
    expect(search('radical corr').topicIds).toEqual(['total-depravity']);
  });

  it('offers no topic that the query only mentions', () => {
    expect(search('birds hairs households church').topicIds).toEqual([]);
  });
});

describe('misspellings', () => {
  it('searches the nearest word and reports it', () => {
    const { correctedText, passageIds } = search('What is justifcation?');

    expect([correctedText, passageIds[0]]).toEqual(['What is justification?', 'catechism.7']);
  });

  it('corrects the first letter', () => {
    expect(search('kouncils').correctedText).toBe('councils');
  });

  it('leaves another form of a known word uncorrected', () => {
    expect(search('pardons').correctedText).toBeNull();
  });

  it('leaves a short unknown word of a sentence uncorrected', () => {
    expect(search('does God talk to us').correctedText).toBeNull();
  });

  it('finds nothing for a word that resembles none', () => {
    expect(search('xylophone')).toMatchObject({ correctedText: null, passageIds: [] });
  });
});
