import { writeDatabase } from '../../pipeline/write/write-database';
import { assembleSampleLibrary } from '../../test/assemble-sample-library';
import type { FileEdits } from '../../test/fakes/fake-text-source';
import { openSqlDatabase } from '../../test/open-sql-database';
import { createVerseReference, formatReferenceId } from '../domain/scripture/reference';
import {
  listPassageTopics,
  listRelatedPassages,
  listTopicPassages,
  listTopics,
  listTopicVerses,
} from './topic-queries';

const database = openSqlDatabase();

function openEditedDatabase(edits: FileEdits) {
  return openSqlDatabase(writeDatabase(assembleSampleLibrary(edits)));
}

function listIds(items: { id: string }[]): string[] {
  return items.map((item) => item.id);
}

function listVerseIds(topicId: string, edits?: FileEdits): string[] {
  const source = edits ? openEditedDatabase(edits) : database;
  return listTopicVerses(source, topicId, 100).map((verse) => formatReferenceId(createVerseReference(verse)));
}

it('lists the topics alphabetically', () => {
  expect(listIds(listTopics(database)).slice(0, 3)).toEqual(['atonement', 'authority-of-scripture', 'church']);
});

it('lists the primary topic of a passage first', () => {
  expect(listIds(listPassageTopics(database, 'catechism.8'))).toEqual(['saving-faith', 'justification']);
});

it('lists the primary passages of a topic before earlier ones', () => {
  const passageIds = listIds(listTopicPassages(database, 'total-depravity'));

  expect(passageIds).toEqual(['catechism.5', 'canons.1.1', 'catechism.4']);
});

it('lists the passages of a topic in one document', () => {
  expect(listIds(listTopicPassages(database, 'total-depravity', 'catechism'))).toEqual(['catechism.5', 'catechism.4']);
});

it('lists the lead passage of a topic before an earlier primary one', () => {
  const edits = {
    'passages/catechism.tsv': (text: string) => text.replace('\ttotal-depravity\n', 'total-depravity\t\n'),
  };
  const editedDatabase = openEditedDatabase(edits);

  const passages = listTopicPassages(editedDatabase, 'total-depravity');

  expect(passages.slice(0, 2)).toMatchObject([
    { id: 'catechism.5', isPrimary: true },
    { id: 'catechism.4', isPrimary: true },
  ]);
});

it('lists the parallels of a passage closest first', () => {
  expect(listIds(listRelatedPassages(database, 'catechism.7'))).toEqual(['revised.3.1', 'primer.2']);
});

describe('listTopicVerses', () => {
  it('starts with the verse that the most documents cite', () => {
    const [firstVerse] = listTopicVerses(database, 'authority-of-scripture', 1);

    expect(firstVerse).toMatchObject({ bookCode: '2TI', chapter: 3, verse: 16, documentCount: 3 });
  });

  it('counts a document once for a verse that it cites twice', () => {
    const edits = { 'first-sample-confession.md': (text: string) => text.replace('Jas.1.13', 'Rom.8.30') };
    const editedDatabase = openEditedDatabase(edits);

    const verses = listTopicVerses(editedDatabase, 'providence', 100);

    expect(verses.find(({ bookCode, verse }) => bookCode === 'ROM' && verse === 30)?.documentCount).toBe(1);
  });

  it('excludes whole-chapter references', () => {
    expect(listVerseIds('providence')).not.toContain('ROM.8.1');
  });

  it('excludes suspected misprints', () => {
    expect(listVerseIds('prayer')).not.toContain('LUK.18.31');
  });

  it('excludes the proofs of rejections', () => {
    const edits = { 'sample-canons.md': (text: string) => text.replace(/(## 1\.r1.*?\[\^a\]: )\S+/s, '$1Ruth.1.1') };

    expect(assembleSampleLibrary(edits).passagesById.get('canons.1.r1')?.proofs[0]?.references[0]?.bookCode).toBe(
      'RUT',
    );
    expect(listVerseIds('justification', edits)).not.toContain('RUT.1.1');
  });
});
