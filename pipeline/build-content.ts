import fs from 'node:fs';
import path from 'node:path';

import { assembleLibrary } from './assemble/assemble-library';
import { hashFiles } from './hash-files';
import { PROJECT_DIRECTORY } from './paths';
import { FileTextSource } from './read/file-text-source';
import { readTextFile } from './read/text-file';
import { writeAssetsModule } from './write/write-assets-module';
import { writeDatabase } from './write/write-database';

const CODE_PATHS = ['pipeline', 'src/domain', 'package-lock.json'].map((name) => path.join(PROJECT_DIRECTORY, name));

export interface InputDirectories {
  sourceDirectory: string;
  editorialDirectory: string;
}

/** Writes `content.db` and `assets.js` to `outputDirectory`, unless no input changed since the last build. */
export function buildContent(
  { sourceDirectory, editorialDirectory }: InputDirectories,
  outputDirectory: string,
): 'built' | 'skipped' {
  const databasePath = path.join(outputDirectory, 'content.db');
  const stampPath = path.join(outputDirectory, 'content.stamp');
  // The stamp covers the outputs too, so a deleted or partly written output is rebuilt.
  const outputPaths = [databasePath, path.join(outputDirectory, 'assets.js')];
  const computeStamp = () => hashFiles([sourceDirectory, editorialDirectory, ...CODE_PATHS, ...outputPaths]);
  if (fs.existsSync(stampPath) && fs.readFileSync(stampPath, 'utf8') === computeStamp()) return 'skipped';

  const library = assembleLibrary({
    textSource: new FileTextSource(sourceDirectory),
    readEditorialFile: (fileName) => readTextFile(editorialDirectory, fileName),
  });
  fs.mkdirSync(outputDirectory, { recursive: true });
  fs.writeFileSync(databasePath, writeDatabase(library));
  writeAssetsModule(outputDirectory);
  fs.writeFileSync(stampPath, computeStamp());
  return 'built';
}
