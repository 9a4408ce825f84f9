import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import v8 from 'node:v8';

import { writeChangedFile } from '../write/write-changed-file';
import type { Script } from './create-script';
import type { QuestionAudio } from './synthesize-script';
import { VOICE_SETTINGS } from './voice-settings';

/** One file for each question, named by a hash of its script and the voice settings. */
export class AudioCache {
  constructor(private readonly directory: string) {
    fs.mkdirSync(directory, { recursive: true });
  }

  has(script: Script): boolean {
    return fs.existsSync(this.getFilePath(script));
  }

  read(script: Script): QuestionAudio {
    return v8.deserialize(fs.readFileSync(this.getFilePath(script))) as QuestionAudio;
  }

  write(script: Script, audio: QuestionAudio): void {
    writeChangedFile(this.getFilePath(script), v8.serialize(audio));
  }

  private getFilePath(script: Script): string {
    const key = createHash('sha256').update(JSON.stringify([script, VOICE_SETTINGS]));
    return path.join(this.directory, key.digest('hex'));
  }
}
