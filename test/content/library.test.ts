import fs from 'node:fs';

import { parseManifest } from '../../pipeline/parse/parse-manifest';
import { CONTENT_DATABASE_PATH, CONTENT_DIRECTORY, SOURCE_DIRECTORIES } from '../../pipeline/paths';
import { readSourceFile } from '../../pipeline/read/source-file';
import { loadContent } from '../../src/content/content';
import { listPassages, listProofs } from '../../src/content/passage-queries';
import { getCitationCountsByBook } from '../../src/content/scripture-queries';
import { openSqlDatabase } from '../open-sql-database';

const database = openSqlDatabase(CONTENT_DATABASE_PATH);
const { documents } = loadContent(database);
const passages = documents.flatMap((document) => listPassages(database, document.id));
const sourceDirectory = SOURCE_DIRECTORIES.find((directory) => fs.existsSync(directory))!;
const manifest = parseManifest(readSourceFile(CONTENT_DIRECTORY, 'manifest.yaml'));

const countRows = (sql: string) => database.getAll(sql).length;
const splitTokens = (text: string) =>
  text.replace(/[“”]/g, '"').replace(/[‘’]/g, "'").replaceAll('–', '-').split(/\s+/).filter(Boolean);

it('has 14 documents with 1,208 passages', () => {
  expect([documents.length, passages.length]).toEqual([14, 1208]);
});

it('has 432 questions in decks', () => {
  const decks = documents.filter((document) => document.hasDeck);

  expect(decks.reduce((sum, deck) => sum + deck.passageCount, 0)).toBe(432);
});

// The source is split here without the pipeline's parser, so that a fault in the parser cannot hide itself.
it.each(manifest.groups.flatMap((group) => group.documents))('contains every word of $file', ({ id, file }) => {
  const sourcePassages = readSourceFile(sourceDirectory, file).rawText.split(/^## /m).slice(1);
  const expectedTokens = sourcePassages.map((text) =>
    splitTokens(text.replace(/^(# |\[\^\w+\]:).*$/gm, '').replace(/\[\^\w+\]/g, '')),
  );

  const storedTokens = listPassages(database, id).map((passage) => [
    passage.id.slice(id.length + 1),
    ...splitTokens(`${passage.title ?? ''} ${passage.body}`),
  ]);

  expect(storedTokens).toEqual(expectedTokens);
});

it('contains every verse of the KJV', () => {
  expect(countRows("SELECT key FROM verses WHERE kjvText != ''")).toBe(31_102);
});

it('contains every verse of the BLB unaltered', () => {
  const sourceLines = readSourceFile(sourceDirectory, manifest.bibleFile).rawText.trimEnd().split(/\r?\n/);

  const rows = database.getAll<{ blbText: string }>('SELECT blbText FROM verses WHERE blbText NOTNULL ORDER BY key');

  expect(rows.map((row) => row.blbText)).toEqual(sourceLines.map((line) => line.split('\t')[1]));
});

it('counts 12,695 citations of 4,909 verses', () => {
  const counts = [...getCitationCountsByBook(database).values()];

  expect(counts.reduce((sum, count) => sum + count.citationCount, 0)).toBe(12_695);
  expect(counts.reduce((sum, count) => sum + count.citedVerseCount, 0)).toBe(4_909);
});

it('counts 15,345 citations with whole chapters expanded', () => {
  expect(countRows('SELECT DISTINCT passageId, verseKey FROM citations')).toBe(15_345);
});

it('marks the 34 rejections', () => {
  expect(passages.filter((passage) => passage.isRejection)).toHaveLength(34);
});

it('gives every proof a span with words in it', () => {
  const proofs = passages.flatMap(({ id }) => listProofs(database, id).map((proof) => ({ id, ...proof })));

  expect(proofs.filter((proof) => !/\p{L}{2}/u.test(proof.proofSpanExcerpt))).toEqual([]);
});

it('is at most 16 MB', () => {
  expect(fs.statSync(CONTENT_DATABASE_PATH).size).toBeLessThanOrEqual(16_000_000);
});
