import fs from 'node:fs';
import path from 'node:path';

import type { AudioTrack } from '../../src/domain/audio/audio-track';
import type { QuestionAudio } from '../synthesize/synthesize-script';
import { VOICE_SETTINGS } from '../synthesize/voice-settings';
import { writeChangedFile } from './write-changed-file';

const BYTES_PER_MS = VOICE_SETTINGS.bitrateKbps / 8;

/** Writes a document's questions as one MP3 file, `<documentId>.mp3`, and their tracks as `<documentId>.json`. */
export function writeAudioFiles(
  audioDirectory: string,
  documentId: string,
  questions: (QuestionAudio & { passageId: string })[],
): void {
  let endMs = 0;
  const tracks = questions.map(({ mp3, ...timings }): AudioTrack => {
    const startMs = endMs;
    endMs += mp3.length / BYTES_PER_MS;
    return { ...timings, startMs, durationMs: endMs - startMs };
  });
  writeChangedFile(path.join(audioDirectory, `${documentId}.mp3`), Buffer.concat(questions.map(({ mp3 }) => mp3)));
  writeChangedFile(path.join(audioDirectory, `${documentId}.json`), JSON.stringify(tracks));
}

/** Tells whether both files of `documentId` exist. The tracks are written last. */
export function hasAudioFiles(audioDirectory: string, documentId: string): boolean {
  return fs.existsSync(path.join(audioDirectory, `${documentId}.json`));
}
