import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { buildContent, type InputDirectories } from '../build-content';
import { CONTENT_DIRECTORY, GENERATED_DIRECTORY, SAMPLE_DIRECTORY, SOURCE_DIRECTORIES } from '../paths';
import { runCommand } from '../run-command';

function selectInputDirectories(isSampleAllowed: boolean): InputDirectories {
  const sourceDirectory = SOURCE_DIRECTORIES.find((directory) => fs.existsSync(directory));
  if (sourceDirectory || !isSampleAllowed) {
    return { sourceDirectory: sourceDirectory ?? SOURCE_DIRECTORIES[0], editorialDirectory: CONTENT_DIRECTORY };
  }
  console.warn(`The source directory ${SOURCE_DIRECTORIES[0]} is missing. Using the sample library.`);
  return { sourceDirectory: path.join(SAMPLE_DIRECTORY, 'source'), editorialDirectory: SAMPLE_DIRECTORY };
}

void runCommand(() => {
  const { values } = parseArgs({ options: { 'allow-sample': { type: 'boolean', default: false } } });
  const result = buildContent(selectInputDirectories(values['allow-sample']), GENERATED_DIRECTORY);
  console.log(result === 'built' ? 'Wrote generated/content.db' : 'generated/content.db is up to date');
});
