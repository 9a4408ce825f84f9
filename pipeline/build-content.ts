import fs from 'node:fs';
import path from 'node:path';

import { assembleLibrary } from './assemble/assemble-library';
import { hashFiles } from './hash-files';
import { PROJECT_DIRECTORY } from './paths';
import { FileTextSource } from './read/file-text-source';
import { readSourceFile } from './read/source-file';
import { writeAssetsModule } from './write/write-assets-module';
import { writeDatabase } from './write/write-database';

const CODE_PATHS = ['pipeline', 'src/domain', 'package-lock.json'].map((name) => path.join(PROJECT_DIRECTORY, name));

export interface InputDirectories {
  sourceDirectory: string;
  editorialDirectory: string;
}

/** Writes `content.db` to `outputDirectory`, unless no input changed since the last build, and `assets.js`. */
export function buildContent(inputDirectories: InputDirectories, outputDirectory: string): 'built' | 'skipped' {
  const result = buildDatabase(inputDirectories, outputDirectory);
  writeAssetsModule(outputDirectory);
  return result;
}

function buildDatabase(
  { sourceDirectory, editorialDirectory }: InputDirectories,
  outputDirectory: string,
): 'built' | 'skipped' {
  const databasePath = path.join(outputDirectory, 'content.db');
  const stampPath = path.join(outputDirectory, 'content.stamp');
  // The stamp covers the output too, so a deleted or partly written database is rebuilt.
  const computeStamp = () => hashFiles([sourceDirectory, editorialDirectory, ...CODE_PATHS, databasePath]);
  if (fs.existsSync(stampPath) && fs.readFileSync(stampPath, 'utf8') === computeStamp()) return 'skipped';

  const library = assembleLibrary({
    textSource: new FileTextSource(sourceDirectory),
    readEditorialFile: (fileName) => readSourceFile(editorialDirectory, fileName),
  });
  fs.mkdirSync(outputDirectory, { recursive: true });
  fs.writeFileSync(databasePath, writeDatabase(library));
  fs.writeFileSync(stampPath, computeStamp());
  return 'built';
}
