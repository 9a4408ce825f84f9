import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { SAMPLE_DATABASE_PATH } from '../test/paths';
import { buildContent } from './build-content';
import { SAMPLE_DIRECTORY } from './paths';

let temporaryDirectory: string;
let sourceDirectory: string;
let databasePath: string;

const runBuild = () =>
  buildContent({ sourceDirectory, editorialDirectory: SAMPLE_DIRECTORY }, path.dirname(databasePath));

beforeEach(() => {
  temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'build-content-'));
  sourceDirectory = path.join(temporaryDirectory, 'source');
  databasePath = path.join(temporaryDirectory, 'output', 'content.db');
  fs.cpSync(path.join(SAMPLE_DIRECTORY, 'source'), sourceDirectory, { recursive: true });
});

afterEach(() => fs.rmSync(temporaryDirectory, { recursive: true }));

it('writes the same bytes from sources with CRLF line endings and a byte order mark', () => {
  for (const fileName of fs.readdirSync(sourceDirectory)) {
    const filePath = path.join(sourceDirectory, fileName);
    fs.writeFileSync(filePath, `\uFEFF${fs.readFileSync(filePath, 'utf8').replaceAll('\n', '\r\n')}`);
  }

  runBuild();

  expect(fs.readFileSync(databasePath).equals(fs.readFileSync(SAMPLE_DATABASE_PATH))).toBe(true);
});

it('skips the build when no input changed', () => {
  runBuild();

  expect(runBuild()).toBe('skipped');
});

it('rebuilds when a source text changed', () => {
  runBuild();
  fs.appendFileSync(path.join(sourceDirectory, 'sample-creed.md'), '\nAmen.\n');

  expect(runBuild()).toBe('built');
});

it('rebuilds a truncated database', () => {
  runBuild();
  fs.truncateSync(databasePath, 100);

  expect(runBuild()).toBe('built');
});

it('names a missing source file', () => {
  fs.rmSync(path.join(sourceDirectory, 'sample-creed.md'));

  expect(runBuild).toThrow(`Missing file "sample-creed.md" in ${sourceDirectory}`);
});
