import path from 'node:path';

import { readAudioDocuments } from './read/read-audio-documents';
import { AudioCache } from './synthesize/audio-cache';
import { createScript, type Script } from './synthesize/create-script';
import type { LexiconEntry } from './synthesize/parse-lexicon';
import type { QuestionAudio } from './synthesize/synthesize-script';
import { writeAssetsModule } from './write/write-assets-module';
import { writeAudioFiles } from './write/write-audio-files';

export interface AudioBuildOptions {
  lexicon: LexiconEntry[];
  /** Called at once for every question that is not cached, so it limits its own concurrency. */
  synthesize: (script: Script) => Promise<QuestionAudio>;
  onProgress: (completedCount: number, totalCount: number) => void;
}

/**
 * Writes `audio/` and `assets.js` for the content database in `outputDirectory`, and returns the number of questions
 * that it synthesized. Each is cached as soon as it is complete, so an interrupted build resumes.
 */
export async function buildAudio(outputDirectory: string, options: AudioBuildOptions): Promise<number> {
  const audioDirectory = path.join(outputDirectory, 'audio');
  const cache = new AudioCache(path.join(audioDirectory, 'cache'));
  const documents = readAudioDocuments(outputDirectory).map(({ documentId, questions }) => ({
    documentId,
    jobs: questions.map((question) => ({ passageId: question.id, script: createScript(question, options.lexicon) })),
  }));

  const pendingJobs = documents.flatMap(({ jobs }) => jobs).filter(({ script }) => !cache.has(script));
  let completedCount = 0;
  await Promise.all(
    pendingJobs.map(async ({ passageId, script }) => {
      const audio = await options.synthesize(script).catch((cause: unknown) => {
        throw new Error(`Speech synthesis failed for question "${passageId}"`, { cause });
      });
      cache.write(script, audio);
      options.onProgress(++completedCount, pendingJobs.length);
    }),
  );

  for (const { documentId, jobs } of documents) {
    const questions = jobs.map(({ passageId, script }) => ({ passageId, ...cache.read(script) }));
    writeAudioFiles(audioDirectory, documentId, questions);
  }
  writeAssetsModule(outputDirectory);
  return pendingJobs.length;
}
