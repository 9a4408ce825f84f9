import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

const CONTENT_HASH_LENGTH = 16;

/** Writes `assets.js`, the static `require` calls through which Metro bundles the files in `outputDirectory`. */
export function writeAssetsModule(outputDirectory: string): void {
  const databaseBytes = fs.readFileSync(path.join(outputDirectory, 'content.db'));
  const contentHash = createHash('sha256').update(databaseBytes).digest('hex').slice(0, CONTENT_HASH_LENGTH);
  const lines = [
    `export const contentHash = '${contentHash}';`,
    `export const contentDatabaseAssetId = require('./content.db');`,
  ];
  fs.writeFileSync(path.join(outputDirectory, 'assets.js'), `${lines.join('\n')}\n`);
}
