import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { SAMPLE_DATABASE_PATH } from '../test/paths';
import { type AudioBuildOptions, buildAudio } from './build-audio';
import type { Script } from './synthesize/create-script';
import { writeAssetsModule } from './write/write-assets-module';

const SAMPLE_QUESTION_COUNT = 15;
/** 3.6 seconds at 32 kbit/s. */
const QUESTION_AUDIO = { mp3: new Uint8Array(14_400), answerOffsetMs: 2_000, clauseOffsetsMs: [500, 2_000] };

let outputDirectory: string;

const readOutput = (fileName: string) => fs.readFileSync(path.join(outputDirectory, fileName), 'utf8');
const runBuild = (options: Partial<AudioBuildOptions> = {}) =>
  buildAudio(outputDirectory, { lexicon: [], synthesize: async () => QUESTION_AUDIO, onProgress() {}, ...options });

async function failOnQuestion12({ announcement }: Script) {
  if (announcement === 'question 12.') throw new Error('Engine trap');
  return QUESTION_AUDIO;
}

beforeEach(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'build-audio-'));
  fs.copyFileSync(SAMPLE_DATABASE_PATH, path.join(outputDirectory, 'content.db'));
});

afterEach(() => fs.rmSync(outputDirectory, { recursive: true }));

it('writes contiguous tracks for each catechism', async () => {
  await runBuild();

  expect(JSON.parse(readOutput('audio/primer.json'))).toMatchObject([
    { passageId: 'primer.1', startMs: 0, durationMs: 3_600 },
    { passageId: 'primer.2', startMs: 3_600, durationMs: 3_600 },
    { passageId: 'primer.3', startMs: 7_200, durationMs: 3_600 },
  ]);
});

it('adds the audio files to the assets module', async () => {
  await runBuild();

  expect(readOutput('assets.js').match(/\w+\.mp3/g)).toEqual(['catechism.mp3', 'primer.mp3']);
});

it('omits audio that has not been built from the assets module', () => {
  writeAssetsModule(outputDirectory);

  expect(readOutput('assets.js')).toContain('audioRecordings = {\n};');
});

it('reports progress up to the number of questions', async () => {
  const onProgress = jest.fn();

  await runBuild({ onProgress });

  expect(onProgress).toHaveBeenLastCalledWith(SAMPLE_QUESTION_COUNT, SAMPLE_QUESTION_COUNT);
});

it('synthesizes nothing when nothing changed', async () => {
  await runBuild();

  expect(await runBuild()).toBe(0);
});

it('synthesizes only the questions with a word whose pronunciation changed', async () => {
  await runBuild();

  expect(await runBuild({ lexicon: [{ word: 'hairs', phonemes: 'hh eh1 r z', phrase: '' }] })).toBe(1);
});

it('names the question on which the engine failed', async () => {
  await expect(runBuild({ synthesize: failOnQuestion12 })).rejects.toThrow('failed for question "catechism.12"');
});

it('resumes after a failure', async () => {
  await runBuild({ synthesize: failOnQuestion12 }).catch(() => {});

  expect(await runBuild()).toBe(1);
});

it('asks for the content build when the database is missing', async () => {
  fs.rmSync(path.join(outputDirectory, 'content.db'));

  await expect(runBuild()).rejects.toThrow('Run "npm run build:content" first');
});
