import { availableParallelism } from 'node:os';

import { Presets, SingleBar } from 'cli-progress';
import Tinypool from 'tinypool';

import { buildAudio } from '../build-audio';
import { CONTENT_DIRECTORY, GENERATED_DIRECTORY } from '../paths';
import { readSourceFile } from '../read/source-file';
import { runCommand } from '../run-command';
import { parseLexicon } from '../synthesize/parse-lexicon';

const LOG_INTERVAL_MS = 10_000;

void runCommand(async () => {
  const lexicon = parseLexicon(readSourceFile(CONTENT_DIRECTORY, 'lexicon.tsv'));
  const workerPool = new Tinypool({
    filename: require.resolve('../synthesize/synthesis-worker.js'),
    minThreads: 0,
    maxThreads: availableParallelism(),
  });
  const progressBar = new SingleBar(
    {
      format: 'Synthesizing audio {bar} {value} of {total} questions',
      noTTYOutput: true,
      notTTYSchedule: LOG_INTERVAL_MS,
    },
    Presets.shades_classic,
  );

  try {
    const synthesizedCount = await buildAudio(GENERATED_DIRECTORY, {
      lexicon,
      synthesize: (script) => workerPool.run(script),
      onProgress: (completedCount, totalCount) =>
        completedCount === 1 ? progressBar.start(totalCount, completedCount) : progressBar.update(completedCount),
    }).finally(() => progressBar.stop());
    console.log(synthesizedCount > 0 ? 'Wrote generated/audio' : 'generated/audio is up to date');
  } finally {
    await workerPool.destroy();
  }
});
