import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const CONTENT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content');
export const SAMPLE_DIRECTORY = path.join(CONTENT_DIRECTORY, 'sample');
export const GENERATED_DIRECTORY = path.join(PROJECT_DIRECTORY, 'generated');
export const CONTENT_DATABASE_PATH = path.join(GENERATED_DIRECTORY, 'content.db');

/** Candidate directories of the source texts, in order of precedence. */
export const SOURCE_DIRECTORIES = [
  path.join(CONTENT_DIRECTORY, 'source'),
  path.resolve(PROJECT_DIRECTORY, '../shared/content/source'),
] as const;
