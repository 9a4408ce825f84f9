import path from 'node:path';

import { GENERATED_DIRECTORY } from '../pipeline/paths';

export const SAMPLE_DATABASE_PATH = path.join(GENERATED_DIRECTORY, 'test', 'sample.db');
