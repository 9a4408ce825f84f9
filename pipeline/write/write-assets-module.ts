import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { readAudioDocuments } from '../read/read-audio-documents';
import { hasAudioFiles } from './write-audio-files';
import { writeChangedFile } from './write-changed-file';

const CONTENT_HASH_LENGTH = 16;

/**
 * Writes `assets.js`, the static `require` calls through which Metro bundles the files in `outputDirectory`.
 * Audio that has not been built is left out, so the module is valid after the content build alone.
 */
export function writeAssetsModule(outputDirectory: string): void {
  const databaseBytes = fs.readFileSync(path.join(outputDirectory, 'content.db'));
  const contentHash = createHash('sha256').update(databaseBytes).digest('hex').slice(0, CONTENT_HASH_LENGTH);
  const recordingLines = readAudioDocuments(outputDirectory)
    .filter(({ documentId }) => hasAudioFiles(path.join(outputDirectory, 'audio'), documentId))
    .map(
      ({ documentId: id }) =>
        `  '${id}': { assetId: require('./audio/${id}.mp3'), loadTracks: () => require('./audio/${id}.json') },`,
    );
  const lines = [
    `export const contentHash = '${contentHash}';`,
    `export const contentDatabaseAssetId = require('./content.db');`,
    'export const audioRecordings = {',
    ...recordingLines,
    '};',
  ];
  writeChangedFile(path.join(outputDirectory, 'assets.js'), `${lines.join('\n')}\n`);
}
