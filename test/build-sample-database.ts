import fs from 'node:fs';
import path from 'node:path';

import { writeDatabase } from '../pipeline/write/write-database';
import { assembleSampleLibrary } from './assemble-sample-library';
import { SAMPLE_DATABASE_PATH } from './paths';

/** Jest's global setup. */
export default function buildSampleDatabase() {
  fs.mkdirSync(path.dirname(SAMPLE_DATABASE_PATH), { recursive: true });
  fs.writeFileSync(SAMPLE_DATABASE_PATH, writeDatabase(assembleSampleLibrary()));
}
